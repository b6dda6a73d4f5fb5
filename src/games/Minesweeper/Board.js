import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { COVER_RADIUS, getPalette } from "./appearance";
import Cell from "./Cell";
import HintMark from "./HintMark";
import { getCellKind, listCells, OPEN } from "./minefield";
import Ripple from "./Ripple";
import { useCellGesture } from "./useCellGesture";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import {
  getCellCenter,
  getCellFrame,
  getCheckerPath,
} from "../../engine/cellGeometry";
import { useTheme } from "../../hooks/useTheme";

const PADDING = 3;
const FRAME_WIDTH = 2 * (PADDING + OUTLINE_WIDTH);
const RIPPLE_MS_PER_CELL = 45;
const REVEALED_KINDS = ["mine", "sleepingMine", "wrongFlag"];

const getRippleDelay = (grid, originCell, cell) => {
  const origin = getCellCenter(grid, originCell);
  const { x, y } = getCellCenter(grid, cell);
  return Math.hypot(x - origin.x, y - origin.y) * RIPPLE_MS_PER_CELL;
};

/** `lastDig` is `{ moveCount, cell, openedCells }`, or null before a dig is seen. */
const Board = ({ board, result, marks, lastDig, layout, onTap, onHold }) => {
  const { groundColors } = getPalette(useTheme());
  const { columnCount, rowCount } = board;
  const grid = useMemo(
    () => ({ columnCount, rowCount }),
    [columnCount, rowCount]
  );
  const cellSize = Math.min(
    (layout.boardWidth - FRAME_WIDTH) / columnCount,
    (layout.boardHeight - FRAME_WIDTH) / rowCount
  );
  const size = { width: columnCount * cellSize, height: rowCount * cellSize };
  const { gesture, pressedCell } = useCellGesture(
    grid,
    cellSize,
    onTap,
    onHold
  );

  const pressStyle = useAnimatedStyle(() => {
    const { left, top } = getCellFrame(grid, pressedCell.get(), cellSize);
    return {
      opacity: pressedCell.get() === -1 ? 0 : 0.25,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });

  const covers = useMemo(
    () =>
      lastDig?.openedCells.map((cell) => ({
        ...getCellCenter(grid, cell),
        delayMs: getRippleDelay(grid, lastDig.cell, cell),
      })),
    [grid, lastDig]
  );

  const renderCell = (cell) => {
    const kind = getCellKind(board, cell, result);
    const isRevealed = lastDig && REVEALED_KINDS.includes(kind);
    return (
      <Cell
        key={cell}
        cell={cell}
        columnCount={columnCount}
        cellSize={cellSize}
        kind={kind}
        value={board.statuses[cell] === OPEN ? board.values[cell] : 0}
        mark={marks[cell]}
        pieceDelayMs={isRevealed ? getRippleDelay(grid, lastDig.cell, cell) : 0}
        onTap={onTap}
        onHold={onHold}
      />
    );
  };

  return (
    <Panel color={groundColors[0]} style={styles.panel}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={size}>
          <Svg aria-hidden {...size} viewBox={`0 0 ${columnCount} ${rowCount}`}>
            <Path d={getCheckerPath(grid)} fill={groundColors[1]} />
          </Svg>
          {listCells(grid).map(renderCell)}
          <View aria-hidden style={styles.overlay}>
            {covers && (
              <Ripple
                key={`ripple-${lastDig.moveCount}`}
                covers={covers}
                {...grid}
                cellSize={cellSize}
              />
            )}
            {Object.entries(marks).map(([cell, mark]) => (
              <HintMark
                key={`${cell}-${mark}`}
                mark={mark}
                cell={Number(cell)}
                columnCount={columnCount}
                cellSize={cellSize}
              />
            ))}
            <Animated.View
              style={[
                styles.press,
                getCellFrame(grid, 0, cellSize),
                { borderRadius: cellSize * COVER_RADIUS },
                pressStyle,
              ]}
            />
          </View>
        </View>
      </GestureDetector>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: 14, padding: PADDING },
  overlay: { inset: 0, pointerEvents: "none", position: "absolute" },
  press: { backgroundColor: COLORS.outline },
});

export default Board;
