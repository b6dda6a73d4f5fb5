import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import {
  createFill,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { getColumn, getRow, listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

import { GRID } from "./game";

// A cell is 100 units wide.
export const GAP_UNITS = 13;
export const BOARD_UNITS = 400 + 5 * GAP_UNITS;

const LIGHT_COLORS = { edge: "#C98548", floor: "#E3A263", paw: "#EFB87E" };
const DARK_COLORS = { edge: "#2B2549", floor: "#37305C", paw: "#453D73" };

const formatCells = (formatCell) =>
  listIndexes(GRID.columnCount * GRID.rowCount)
    .map((cell) =>
      formatCell(
        GAP_UNITS + getColumn(GRID, cell) * (100 + GAP_UNITS),
        GAP_UNITS + getRow(GRID, cell) * (100 + GAP_UNITS)
      )
    )
    .join("");

const formatRecesses = (top) =>
  formatCells(
    (x, y) =>
      `M${x + 2} ${y + top + 19}q0-19 19-19h58q19 0 19 19V${y + 79}q0 19-19 19h-58q-19 0-19-19z`
  );

const EDGE_PATH = formatRecesses(4);
const FLOOR_PATH = formatRecesses(11);
const PAW_PATH = formatCells(
  (x, y) =>
    formatEllipse(x + 50, y + 64, 13, 10) +
    formatEllipsePair(x + 50, y + 43, 7, 5, 6.5) +
    formatEllipsePair(x + 50, y + 52, 19, 4.5, 6)
);

/** The 16 empty cells, filling their parent. */
const Cells = () => {
  const colors = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${BOARD_UNITS} ${BOARD_UNITS}`}
      style={StyleSheet.absoluteFill}
    >
      <Drawing
        layers={[
          createFill(EDGE_PATH, colors.edge),
          createFill(FLOOR_PATH, colors.floor),
          createFill(PAW_PATH, colors.paw),
        ]}
      />
    </Svg>
  );
};

export default memo(Cells);
