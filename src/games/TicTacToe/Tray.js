import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import {
  createFill,
  createShape,
  createStroke,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS, mixColors } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

import { formatCellShapes, formatTile, VIEW_BOX } from "./geometry";

const CELLS = listIndexes(9);
const SIDE_PATH =
  "M26 62h308q22 0 22 22v310q0 22-22 22H26q-22 0-22-22V84q0-22 22-22z";
const TOP_PATH =
  "M26 62h308q22 0 22 22v300q0 22-22 22H26q-22 0-22-22V84q0-22 22-22z";
const GRAIN_PATH =
  "M13 110q4 30 0 62M15 215q-4 22 0 44M13 300q4 26 0 56M347 105q-4 24 0 48M345 195q4 34 0 70M347 318q-3 20 0 42M50 70h46M160 70h58M84 399h52M214 399h70";
const NAILS_PATH = [181, 287]
  .map((y) => formatEllipsePair(180, y, 53.5, 4.5))
  .join("");
const TILE_SHADOWS_PATH = formatCellShapes(
  CELLS,
  (x, y) => `M${x - 44} ${y - 31}q0-13 13-13h62q13 0 13 13`
);

const formatTiles = (parity) =>
  formatCellShapes(
    CELLS.filter((cell) => cell % 2 === parity),
    formatTile
  );

const createLayers = (theme) => {
  const woodColor = theme.isDark
    ? COLORS.brown
    : mixColors(COLORS.orange, COLORS.brown, 0.25);
  const shadeColor = mixColors(woodColor, "#6B3A2A", 0.4);
  return [
    createStroke(SIDE_PATH, 8, theme.isDark ? theme.divider : COLORS.white),
    createShape(SIDE_PATH, shadeColor),
    createShape(TOP_PATH, woodColor),
    createStroke(GRAIN_PATH, 2.5, shadeColor),
    createFill(NAILS_PATH, shadeColor),
    createShape(formatTiles(0), theme.isDark ? theme.divider : theme.surface),
    createShape(formatTiles(1), theme.getTint(COLORS.teal)),
    createStroke(TILE_SHADOWS_PATH, 7, `${COLORS.outline}1A`),
  ];
};

/** The wooden tray and its nine empty tiles. */
const Tray = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox={VIEW_BOX}
    style={StyleSheet.absoluteFill}
  >
    <Drawing layers={createLayers(useTheme())} />
  </Svg>
);

export default memo(Tray);
