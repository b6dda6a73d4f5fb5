import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import Deferred from "../../components/Deferred";
import { getPlayfieldLayout } from "../../engine/layout";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useSwipeGesture } from "../../engine/useSwipeGesture";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useShake } from "../../hooks/useShake";
import { useSizeClass } from "../../hooks/useSizeClass";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Board from "./Board";
import Controls from "./Controls";
import {
  canSlide,
  createGame,
  getHighestValue,
  GOAL_VALUE,
  UNDO_LIMIT,
} from "./game";
import GoalCelebration from "./GoalCelebration";
import GoalProgress from "./GoalProgress";
import { useDelayedValue } from "./useDelayedValue";

const CELEBRATION_MS = 2400;
// Mounting and redrawing wait until the tiles have nearly finished sliding.
const REDRAW_DELAY_MS = 70;
const SIZES = {
  compact: { headerHeight: 56, controlsHeight: 106, buttonSize: "small" },
  regular: { headerHeight: 88, controlsHeight: 186, buttonSize: "small" },
  tablet: { headerHeight: 104, controlsHeight: 232, buttonSize: "large" },
};

const getStatusMessage = (G, isStuck) => {
  const value = getHighestValue(G.tiles);
  if (isStuck) {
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
  const [isCelebrating, setIsCelebrating] = useState(false);
  const { buttonSize, ...sectionHeights } = SIZES[useSizeClass()];
  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: 1,
    sidePanelWidth: 400,
    ...sectionHeights,
  });
  const remainingUndoCount = UNDO_LIMIT - undoCount;
  const delayedG = useDelayedValue(G, REDRAW_DELAY_MS);
  const highestValue = getHighestValue(delayedG.tiles);

  usePausableTimeout(
    () => setIsCelebrating(false),
    isCelebrating ? CELEBRATION_MS : null,
    { isPaused: props.isPaused }
  );

  const slideBoard = useStableCallback((direction) => {
    const previous = getState();
    if (previous.ctx.gameover || props.isPaused) {
      return;
    }
    if (!canSlide(previous.G.tiles, direction)) {
      startShake();
      return;
    }
    const next = moves.slide(direction);
    if (!next) {
      return;
    }
    const hasReachedGoal =
      getHighestValue(previous.G.tiles) < GOAL_VALUE &&
      getHighestValue(next.G.tiles) === GOAL_VALUE;
    // The celebration covers the board, so the next move dismisses it.
    setIsCelebrating(hasReachedGoal);
    if (hasReachedGoal) {
      playFeedback("win");
    } else {
      playFeedback(next.G.score > previous.G.score ? "merge" : "slide");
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

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <GoalProgress
          highestValue={highestValue}
          message={getStatusMessage(delayedG, ctx.gameover && !G.isFinished)}
          width={layout.controlsWidth}
          height={layout.headerHeight}
        />
      }
      controls={
        <Deferred isMountDeferred>
          <Controls
            height={layout.controlsHeight}
            buttonSize={buttonSize}
            remainingUndoCount={remainingUndoCount}
            canUndo={canUndo && remainingUndoCount > 0}
            canFinish={G.score > 0 && !ctx.gameover}
            onSlide={slideBoard}
            onUndo={undo}
            onFinish={moves.finish}
          />
        </Deferred>
      }
      gesture={swipeGesture}
    >
      <Animated.View style={[styles.board, shakeStyle]}>
        <Board G={G} delayedG={delayedG} size={layout.boardWidth} />
      </Animated.View>
      {isCelebrating && highestValue >= GOAL_VALUE && (
        <GoalCelebration boardSize={layout.boardWidth} />
      )}
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({ board: { flex: 1 } });

export default Playfield;
