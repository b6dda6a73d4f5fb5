import { useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import CoachMessage, {
  useCoachMessageHeight,
} from "../../components/CoachMessage";
import Deferred from "../../components/Deferred";
import FloatingLabels from "../../components/FloatingLabels";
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

import Board from "./Board";
import {
  advanceHint,
  findLessonHint,
  getHintAdvice,
  getHintMarks,
  getPromptAdvice,
  getRefusalAdvice,
} from "./coach";
import Controls from "./Controls";
import { createGame, listDigTargets } from "./game";
import {
  countCellsWithStatus,
  FLAGGED,
  listCells,
  MINE,
  OPEN,
} from "./minefield";
import { findHint } from "./solver";

const CONTROLS_HEIGHTS = { compact: 48, regular: 56, tablet: 62 };
const REFUSAL_DURATION_MS = 3000;
const MIN_LARGE_OPENING_SIZE = 6;

const formatAdvice = ({ key, values }) => formatMessage(key, values);

const getLessonAdvice = (board, hint) => ({
  key:
    hint.kind === "wrongFlag" || hint.mineCells.length > 0
      ? "games.minesweeper.lessons.flag"
      : "games.minesweeper.lessons.dig",
  values: { reason: formatAdvice(getHintAdvice(board, hint)) },
  expression: "curious",
});

const getDigFeedback = (openedCount, result) => {
  if (result === "lose") {
    return "explosion";
  }
  return openedCount >= MIN_LARGE_OPENING_SIZE ? "clear" : "pop";
};

const Playfield = (props) => {
  const { G, ctx, moves, getState } = useTurnBasedGame(createGame, props);
  const playFeedback = useFeedback();
  const sizeClass = useSizeClass();
  const { shakeStyle, startShake } = useShake();
  const [tool, setTool] = useState("dig");
  const [hint, setHint] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const [lastDig, setLastDig] = useState({ cell: 0, openedCells: [] });

  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: G.columnCount / G.rowCount,
    headerHeight: useCoachMessageHeight(),
    controlsHeight: CONTROLS_HEIGHTS[sizeClass],
  });
  const { labelsRef, addHintPenalty } = useHintPenalty(
    props.onTimePenalty,
    layout
  );
  const { level } = props.options;
  const result = ctx.gameover?.result;
  // The last dig is drawn before all the mines are mounted.
  const revealedResult = useDeferredValue(result);
  const lessonHint = result ? null : findLessonHint(G, level);
  const shownHint = result ? null : (hint ?? lessonHint);
  const isHintDisabled = Boolean(!G.values || shownHint || result);

  const digCell = (board, cell) => {
    const isMarkedMine = shownHint?.mineCells.includes(cell);
    if (isMarkedMine || listDigTargets(board, cell).length === 0) {
      const advice = getRefusalAdvice(board, cell);
      setRefusal(advice);
      if (advice) {
        playFeedback("invalid");
      }
      return;
    }
    const next = moves.dig(cell);
    const openedCells = listCells(board).filter(
      (openedCell) =>
        next.G.statuses[openedCell] !== board.statuses[openedCell] &&
        next.G.values[openedCell] !== MINE
    );
    const nextResult = next.ctx.gameover?.result;
    setLastDig({ cell, openedCells });
    playFeedback(getDigFeedback(openedCells.length, nextResult));
    if (nextResult === "lose") {
      startShake();
    }
  };

  const applyTool = (toolName, cell) => {
    const previous = getState();
    if (props.isPaused || previous.ctx.gameover) {
      return;
    }
    setRefusal(null);
    const status = previous.G.statuses[cell];
    if (toolName === "dig" || status === OPEN) {
      digCell(previous.G, cell);
    } else {
      moves.toggleFlag(cell);
      playFeedback(status === FLAGGED ? "undo" : "drop");
    }
    const board = getState().G;
    if (board !== previous.G) {
      setHint((previousHint) =>
        previousHint ? advanceHint(previousHint, previous.G, board, cell) : null
      );
    }
  };

  const handleTap = useStableCallback((cell) => applyTool(tool, cell));
  const handleHold = useStableCallback((cell) => applyTool("flag", cell));

  const selectTool = useStableCallback((toolName) => {
    playFeedback("tap");
    setRefusal(null);
    setTool(toolName);
  });

  // The controls render late, so Hint can be tapped again before it is disabled.
  const showHint = useStableCallback(() => {
    if (isHintDisabled) {
      return;
    }
    setRefusal(null);
    setHint(findHint(G));
    addHintPenalty();
  });

  usePausableTimeout(
    () => setRefusal(null),
    refusal ? REFUSAL_DURATION_MS : null,
    { restartKey: refusal }
  );

  const getAdvice = () => {
    if (!shownHint) {
      return getPromptAdvice(G, { level, tool, result });
    }
    return lessonHint && tool === "dig"
      ? getLessonAdvice(G, shownHint)
      : getHintAdvice(G, shownHint);
  };
  const advice = refusal ?? getAdvice();

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <Deferred isMountDeferred>
          <CoachMessage
            message={formatAdvice(advice)}
            expression={advice.expression}
            isHighlighted={Boolean(shownHint && !refusal)}
          />
        </Deferred>
      }
      controls={
        <Deferred isMountDeferred>
          <Controls
            height={layout.controlsHeight}
            remainingMineCount={
              result === "win"
                ? 0
                : G.mineCount - countCellsWithStatus(G, FLAGGED)
            }
            tool={tool}
            isHintDisabled={isHintDisabled}
            onSelectTool={selectTool}
            onHint={showHint}
          />
        </Deferred>
      }
    >
      <Animated.View style={[styles.board, shakeStyle]}>
        <Board
          board={G}
          result={revealedResult}
          marks={shownHint ? getHintMarks(shownHint) : {}}
          tool={tool}
          lastDig={lastDig}
          layout={layout}
          onTap={handleTap}
          onHold={handleHold}
        />
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  board: { alignItems: "center", flex: 1, justifyContent: "center" },
});

export default Playfield;
