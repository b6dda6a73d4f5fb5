import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import Board, { getBoardMetrics } from "./Board";
import { getCoachProps } from "./coach";
import { getCellCenter } from "./geometry";
import Toolbar from "./Toolbar";
import { useNumberPuzzle } from "./useNumberPuzzle";
import CoachMessage, {
  useCoachMessageHeight,
} from "../../components/CoachMessage";
import FloatingLabels from "../../components/FloatingLabels";
import NumberPad, { getNumberPadHeight } from "../../components/NumberPad";
import { COLORS } from "../../constants/colors";
import { useFeedback } from "../../hooks/useFeedback";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { formatMessage } from "../../i18n";
import { listIndexes } from "../grid";
import { getPlayfieldLayout } from "../layout";
import PlayfieldLayout from "../PlayfieldLayout";

const TOOLBARS = {
  compact: { height: 44, size: "small", gap: 10 },
  regular: { height: 52, size: "small", gap: 14 },
  tablet: { height: 60, size: "medium", gap: 18 },
  landscape: { height: 60, size: "medium", gap: 22 },
};
// Keeps a floating label inside the board.
const LABEL_MARGIN = 60;

const getSizeClass = ({ isTablet, isLandscape, isCompact }) => {
  if (isTablet) {
    return isLandscape ? "landscape" : "tablet";
  }
  return isCompact ? "compact" : "regular";
};

const getHintAction = ({ hint, isHintRequested }) => {
  if (!isHintRequested || hint.elimination) {
    return null;
  }
  return hint.placement ? "fill" : "fix";
};

/**
 * The playfield of a number puzzle. `appearance` is a constant with:
 *   gameId, maxValue, completionFeedback
 *   padMetrics                            NumberPad's `metrics` by size class
 *   Backdrop, Piece, KeyFace              components
 *   Underlay, Overlay                     optional layers under and over the pieces
 *   getBoardColor(theme)
 *   getPieceStatus(puzzle, values, cell)  see Cell
 *   getKeyState(puzzle, play, value)      `{ label, remainingCount, isDisabled }`
 *   getIdleMessage(puzzle, selectedCell, emptyCount)
 *   getUnitLabel(puzzle, cell)            optional; ends the cell's label
 */
const NumberPuzzle = ({ createPuzzle, appearance, playfieldProps }) => {
  const [puzzle] = useState(() => createPuzzle(playfieldProps.options));
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);

  const sizeClass = getSizeClass(useScreenSize());
  const padMetrics = appearance.padMetrics[sizeClass];
  const toolbar = TOOLBARS[sizeClass];
  const layout = getPlayfieldLayout(playfieldProps.size, {
    aspectRatio: 1,
    headerHeight: useCoachMessageHeight(),
    controlsHeight:
      getNumberPadHeight(padMetrics) + toolbar.gap + toolbar.height,
  });
  const metrics = useMemo(
    () => getBoardMetrics(puzzle.grid, layout.boardWidth),
    [puzzle, layout.boardWidth]
  );

  const showLabel = (cell, text, color) => {
    const { x, y } = getCellCenter(metrics, cell);
    const maxX = metrics.size - LABEL_MARGIN;
    labelsRef.current.showLabel({
      x: metrics.inset + Math.min(Math.max(x, LABEL_MARGIN), maxX),
      y: metrics.inset + y,
      text,
      color,
    });
  };

  const play = useNumberPuzzle(puzzle, playfieldProps, {
    onRefuse: startShake,
    onPenalty: (cell) =>
      showLabel(cell, formatMessage("puzzles.hintPenalty"), COLORS.coral),
    onComplete: (cell, [unit]) => {
      playFeedback(appearance.completionFeedback);
      showLabel(cell, formatMessage(`puzzles.completed.${unit.kind}`));
    },
  });

  const placement = play.hint?.placement;
  const keys = listIndexes(appearance.maxValue).map((index) => ({
    value: index + 1,
    isSuggested:
      placement?.cell === play.selectedCell && placement.value === index + 1,
    ...appearance.getKeyState(puzzle, play, index + 1),
  }));

  const controls = (
    <View style={{ gap: toolbar.gap }}>
      <NumberPad
        keys={keys}
        KeyFace={appearance.KeyFace}
        width={layout.controlsWidth}
        metrics={padMetrics}
        isNotesMode={play.isNotesMode}
        onSelect={play.enterValue}
        onErase={play.eraseSelectedCell}
      />
      <Toolbar
        height={toolbar.height}
        size={toolbar.size}
        canUndo={play.canUndo}
        isNotesMode={play.isNotesMode}
        hintAction={getHintAction(play)}
        onUndo={play.undoMove}
        onToggleNotesMode={play.toggleNotesMode}
        onRequestHint={play.requestHint}
        onApplyHint={play.applyHint}
      />
    </View>
  );

  return (
    <PlayfieldLayout
      layout={layout}
      header={<CoachMessage {...getCoachProps(appearance, puzzle, play)} />}
      controls={controls}
    >
      <Animated.View style={[styles.board, shakeStyle]}>
        <Board {...{ appearance, puzzle, metrics, play }} />
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({ board: { flex: 1 } });

export default NumberPuzzle;
