import { startTransition, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import CoachMessage, {
  useCoachMessageHeight,
} from "../../components/CoachMessage";
import Deferred from "../../components/Deferred";
import FloatingLabels from "../../components/FloatingLabels";
import { getCellCenter } from "../../engine/cellGeometry";
import { getPlayfieldLayout } from "../../engine/layout";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useHintPenalty } from "../../engine/useHintPenalty";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useShake } from "../../hooks/useShake";
import { useSizeClass } from "../../hooks/useSizeClass";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Board, { getCellSize } from "./Board";
import { getAdvice, getMarks, isHintPending } from "./coach";
import Controls from "./Controls";
import { createGame } from "./game";
import { formatTile } from "./labels";
import { isWinningPath } from "./maze";
import { dragThroughCells, listCrossedCells, tapCell } from "./pathInput";
import { findHint } from "./solver";
import TotalBar from "./TotalBar";

// How long the reason for a block may replace the text of a hint.
const BLOCK_OVER_HINT_MS = 2500;
const SIZES = {
  compact: { barHeight: 34, gap: 6, buttonSize: "small", controlsHeight: 46 },
  regular: { barHeight: 54, gap: 14, buttonSize: "medium", controlsHeight: 52 },
  tablet: { barHeight: 60, gap: 14, buttonSize: "medium", controlsHeight: 52 },
};

const getStepFeedback = (maze, previousPath, path) => {
  if (path.at(-1) === maze.exitCell) {
    return isWinningPath(maze, path) ? "meow" : "incorrect";
  }
  return previousPath.includes(path.at(-1)) ? "undo" : "move";
};

const Playfield = (props) => {
  const { G, ctx, moves, getState } = useTurnBasedGame(createGame, props);
  const { maze, path } = G;
  const playFeedback = useFeedback();
  const sizeClass = useSizeClass();
  const { shakeStyle, startShake } = useShake();
  const [hint, setHint] = useState(null);
  const [block, setBlock] = useState(null);

  const { barHeight, gap, buttonSize, controlsHeight } = SIZES[sizeClass];
  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: 1,
    headerHeight: useCoachMessageHeight() + gap + barHeight,
    controlsHeight,
  });
  const { labelsRef, addHintPenalty } = useHintPenalty(
    props.onTimePenalty,
    layout
  );

  const reportStep = (previousPath, nextPath) => {
    const feedback = getStepFeedback(maze, previousPath, nextPath);
    playFeedback(feedback);
    if (feedback === "incorrect") {
      startShake();
    } else if (feedback === "move") {
      const cell = nextPath.at(-1);
      const cellSize = getCellSize(maze, layout.boardWidth);
      const { x, y } = getCellCenter(maze, cell, cellSize);
      const text = formatTile(maze.tiles[cell]);
      startTransition(() =>
        labelsRef.current.showLabel({ x, y: y - cellSize * 0.3, text })
      );
    }
  };

  /** `resolveInput(path)` returns an input result of pathInput.js. */
  const applyInput = (resolveInput) => {
    const previous = getState();
    if (props.isPaused || previous.ctx.gameover) {
      return;
    }
    const next = resolveInput(previous.G.path);
    if (next.path.join() !== previous.G.path.join()) {
      moves.setPath(next.path);
      reportStep(previous.G.path, next.path);
      setHint((shownHint) =>
        shownHint && isHintPending(shownHint, next.path) ? shownHint : null
      );
      setBlock(next.block);
    } else if (next.block) {
      playFeedback("invalid");
      setBlock(next.block);
    }
  };

  const handleTouch = useStableCallback((cell) =>
    applyInput((currentPath) => tapCell(maze, currentPath, cell))
  );
  const handleDrag = useStableCallback((from, to) =>
    applyInput((currentPath) =>
      dragThroughCells(maze, currentPath, listCrossedCells(maze, from, to))
    )
  );
  const undoStep = useStableCallback(() =>
    handleTouch(getState().G.path.at(-2) ?? maze.startCell)
  );
  const clearPath = useStableCallback(() => handleTouch(maze.startCell));

  const isHintDisabled = Boolean(hint || ctx.gameover);
  // The controls render late, so Hint can be tapped again before it is disabled.
  const showHint = useStableCallback(() => {
    if (isHintDisabled) {
      return;
    }
    setBlock(null);
    setHint(findHint(maze, path));
    addHintPenalty();
  });

  usePausableTimeout(
    () => setBlock(null),
    block && hint ? BLOCK_OVER_HINT_MS : null,
    { restartKey: block }
  );

  const advice = getAdvice(G, { level: props.options.level, block, hint });

  const header = (
    <Deferred isMountDeferred>
      <View style={{ gap }}>
        <CoachMessage
          message={formatMessage(advice.key, advice.values)}
          expression={advice.expression}
          isHighlighted={Boolean(hint && !block)}
        />
        <TotalBar maze={maze} path={path} height={barHeight} />
      </View>
    </Deferred>
  );
  const controls = (
    <Deferred isMountDeferred>
      <Controls
        buttonSize={buttonSize}
        canGoBack={path.length > 1 && !ctx.gameover}
        isHintDisabled={isHintDisabled}
        onUndo={undoStep}
        onClear={clearPath}
        onHint={showHint}
      />
    </Deferred>
  );

  return (
    <PlayfieldLayout layout={layout} header={header} controls={controls}>
      <Animated.View style={[styles.board, shakeStyle]}>
        <Board
          maze={maze}
          path={path}
          marks={getMarks(path, { block, hint })}
          expression={advice.expression}
          size={layout.boardWidth}
          onTouch={handleTouch}
          onDrag={handleDrag}
        />
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({ board: { flex: 1 } });

export default Playfield;
