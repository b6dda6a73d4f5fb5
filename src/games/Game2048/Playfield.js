import { useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import Board, { getBoardMetrics } from "./Board";
import {
  canSlide,
  createGame,
  getHighestValue,
  GOAL_VALUE,
  UNDO_LIMIT,
} from "./game";
import Button from "../../components/Button";
import DirectionKey from "../../components/DirectionKey";
import FinishButton from "../../components/FinishButton";
import FloatingLabels from "../../components/FloatingLabels";
import StatusMessage, {
  STATUS_MESSAGE_HEIGHT,
} from "../../components/StatusMessage";
import { getPlayfieldLayout } from "../../engine/layout";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useSwipeGesture } from "../../engine/useSwipeGesture";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import { useFeedback } from "../../hooks/useFeedback";
import { useShake } from "../../hooks/useShake";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

const CONTROLS_HEIGHT = 108;
const KEY_DIRECTIONS = ["left", "up", "down", "right"];

const getStatusMessage = (G, ctx) => {
  const value = getHighestValue(G.tiles);
  if (ctx.gameover && !G.isFinished) {
    return formatMessage("games.2048.stuck");
  }
  if (G.score === 0) {
    return formatMessage("games.2048.prompt");
  }
  return formatMessage(
    value >= GOAL_VALUE ? "games.2048.pastGoal" : "games.2048.nextGoal",
    { value, nextValue: value * 2 }
  );
};

const Playfield = (props) => {
  const { G, ctx, moves, undo, canUndo, undoCount, getState } =
    useTurnBasedGame(createGame, props);
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: 1,
    headerHeight: STATUS_MESSAGE_HEIGHT,
    controlsHeight: CONTROLS_HEIGHT,
  });
  const remainingUndoCount = UNDO_LIMIT - undoCount;

  const showPoints = (points, cell) => {
    const { cellSize, getCellOrigin } = getBoardMetrics(layout.boardWidth);
    const { left, top } = getCellOrigin(cell);
    labelsRef.current.showLabel({
      x: left + cellSize / 2,
      y: top,
      text: formatMessage("common.pointsGained", { points }),
    });
  };

  const slideBoard = useStableCallback((direction) => {
    const { tiles, score } = getState().G;
    if (!canSlide(tiles, direction)) {
      startShake();
      return;
    }
    const next = moves.slide(direction);
    if (next?.G.score > score) {
      const hasReachedGoal =
        getHighestValue(tiles) < GOAL_VALUE &&
        getHighestValue(next.G.tiles) === GOAL_VALUE;
      playFeedback(hasReachedGoal ? "bonus" : "merge");
      showPoints(next.G.score - score, next.G.absorbedTiles[0].cell);
    } else if (next) {
      playFeedback("slide");
    }
  });

  const swipeGesture = useSwipeGesture(
    useCallback(
      (direction) => {
        "worklet";
        scheduleOnRN(slideBoard, direction);
      },
      [slideBoard]
    )
  );

  const controls = (
    <View style={styles.controls}>
      <View style={styles.row}>
        {KEY_DIRECTIONS.map((direction) => (
          <DirectionKey
            key={direction}
            direction={direction}
            onSelect={slideBoard}
            style={styles.control}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          label={formatMessage("games.2048.undo", { remainingUndoCount })}
          icon="undo"
          size="small"
          feedback="undo"
          isDisabled={!canUndo || remainingUndoCount <= 0}
          onPress={undo}
          style={styles.control}
        />
        <FinishButton
          isDisabled={G.score === 0 || Boolean(ctx.gameover)}
          onPress={moves.finish}
          style={styles.control}
        />
      </View>
    </View>
  );

  return (
    <PlayfieldLayout
      layout={layout}
      header={<StatusMessage message={getStatusMessage(G, ctx)} isEmphasized />}
      controls={controls}
      gesture={swipeGesture}
    >
      <Animated.View style={[styles.board, shakeStyle]}>
        <Board
          tiles={G.tiles}
          absorbedTiles={G.absorbedTiles}
          size={layout.boardWidth}
        />
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  controls: { gap: 14 },
  row: { flexDirection: "row", gap: 12 },
  control: { flex: 1, minHeight: 47 },
});

export default Playfield;
