import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import CoachMessage, {
  useCoachMessageHeight,
} from "../../components/CoachMessage";
import Deferred from "../../components/Deferred";
import FloatingLabels from "../../components/FloatingLabels";
import { COLORS } from "../../constants/colors";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useFeedback } from "../../hooks/useFeedback";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { useSizeClass } from "../../hooks/useSizeClass";
import { formatMessage } from "../../i18n";
import { getCellCenter } from "../cellGeometry";
import { getPlayfieldLayout } from "../layout";
import PlayfieldLayout from "../PlayfieldLayout";

import Board, { getBoardMetrics } from "./Board";
import { getCoachProps } from "./coach";
import Controls, { getControlsHeight, HintKey } from "./Controls";
import { useNumberPuzzle } from "./useNumberPuzzle";

// HintKey narrows the coach message, which then needs a fourth line.
const EXTRA_LINE_HEIGHT = 12;
// Keeps a floating label inside the board.
const LABEL_MARGIN = 60;

/**
 * The playfield of a number puzzle. `appearance` is a constant with:
 *   gameId, maxValue, completionFeedback
 *   controlMetrics                        Controls' `metrics` by size class, or `landscape`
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

  const sizeClass = useSizeClass();
  const { isLandscape } = useScreenSize();
  const controlMetrics =
    appearance.controlMetrics[
      sizeClass === "tablet" && isLandscape ? "landscape" : sizeClass
    ];
  const isHintInHeader = !controlMetrics.toolbarHeight;
  const coachHeight = useCoachMessageHeight();
  const layout = getPlayfieldLayout(playfieldProps.size, {
    aspectRatio: 1,
    headerHeight: coachHeight + (isHintInHeader ? EXTRA_LINE_HEIGHT : 0),
    controlsHeight: getControlsHeight(controlMetrics),
  });
  const metrics = useMemo(
    () => getBoardMetrics(puzzle.grid, layout.boardWidth),
    [puzzle, layout.boardWidth]
  );

  const showLabel = (cell, text, color) => {
    const { x, y } = getCellCenter(puzzle.grid, cell, metrics.cellSize);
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

  const header = (
    <View style={styles.header}>
      <View style={styles.filling}>
        <Deferred>
          <CoachMessage {...getCoachProps(appearance, puzzle, play)} />
        </Deferred>
      </View>
      {isHintInHeader && (
        <HintKey play={play} width={MIN_TARGET_SIZE} height={coachHeight} />
      )}
    </View>
  );
  const controls = (
    <Deferred isMountDeferred>
      <Controls
        {...{ appearance, puzzle, play }}
        metrics={controlMetrics}
        width={layout.controlsWidth}
      />
    </Deferred>
  );

  return (
    <PlayfieldLayout {...{ layout, header, controls }}>
      <Animated.View style={[styles.filling, shakeStyle]}>
        <Board {...{ appearance, puzzle, metrics, play }} />
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: 4 },
  filling: { flex: 1 },
});

export default NumberPuzzle;
