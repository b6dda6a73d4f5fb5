import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import Deferred from "../../components/Deferred";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { getCellFrame } from "../../engine/cellGeometry";
import { useTheme } from "../../hooks/useTheme";

import { COVER_RADIUS, getPalette } from "./appearance";
import CellButtons from "./CellButtons";
import CellPiece, { PIECE_NAMES } from "./CellPiece";
import HintMark from "./HintMark";
import Lawn from "./Lawn";
import { getCellKind } from "./minefield";
import Ripple, { getRippleDelay } from "./Ripple";
import { useCellGesture } from "./useCellGesture";

const PADDING = 4;
const FRAME_WIDTH = 2 * (PADDING + OUTLINE_WIDTH);
const REVEALED_KINDS = ["mine", "sleepingMine", "wrongFlag"];

/** The mines of a finished game appear in a ripple from `lastDig.cell`. */
const Board = ({
  board,
  result,
  marks,
  tool,
  lastDig,
  layout,
  onTap,
  onHold,
}) => {
  const [groundColor] = getPalette(useTheme()).groundColors;
  const { columnCount, rowCount } = board;
  const cellSize = Math.min(
    (layout.boardWidth - FRAME_WIDTH) / columnCount,
    (layout.boardHeight - FRAME_WIDTH) / rowCount
  );
  const geometry = { columnCount, cellSize };
  const kinds = useMemo(
    () => board.statuses.map((_, cell) => getCellKind(board, cell, result)),
    [board, result]
  );
  const { gesture, pressedCell } = useCellGesture(
    board,
    cellSize,
    onTap,
    onHold
  );

  const pressStyle = useAnimatedStyle(() => {
    const cell = pressedCell.get();
    const { left, top } = getCellFrame({ columnCount }, cell, cellSize);
    return {
      opacity: cell === -1 ? 0 : 0.25,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });

  const renderPiece = (kind, cell) =>
    PIECE_NAMES[kind] && (
      <CellPiece
        key={`${cell}-${kind}`}
        kind={kind}
        cell={cell}
        delayMs={
          REVEALED_KINDS.includes(kind)
            ? getRippleDelay(board, lastDig.cell, cell)
            : 0
        }
        {...geometry}
      />
    );

  const renderMark = ([cell, mark]) => (
    <HintMark
      key={`${cell}-${mark}`}
      mark={mark}
      cell={Number(cell)}
      {...geometry}
    />
  );

  return (
    <Panel
      color={tool === "flag" ? COLORS.coral : groundColor}
      style={styles.panel}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ backgroundColor: groundColor }}>
          <View aria-hidden style={styles.drawing}>
            <Lawn board={board} kinds={kinds} cellSize={cellSize} />
            {lastDig.openedCells.length > 0 && (
              <Ripple
                key={lastDig.openedCells[0]}
                dig={lastDig}
                {...geometry}
              />
            )}
            {kinds.map(renderPiece)}
            {Object.entries(marks).map(renderMark)}
            <Animated.View
              style={[
                styles.press,
                getCellFrame(board, 0, cellSize),
                { borderRadius: cellSize * COVER_RADIUS },
                pressStyle,
              ]}
            />
          </View>
          <Deferred isMountDeferred>
            <CellButtons
              board={board}
              kinds={kinds}
              marks={marks}
              cellSize={cellSize}
              onTap={onTap}
              onHold={onHold}
            />
          </Deferred>
        </View>
      </GestureDetector>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: 14, padding: PADDING },
  drawing: { pointerEvents: "none" },
  press: { backgroundColor: COLORS.outline },
});

export default Board;
