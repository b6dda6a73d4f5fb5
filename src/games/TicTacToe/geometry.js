import { getColumn, getRow } from "../../engine/grid";

import { GRID } from "./rules";

// Lengths are in drawing units, which a board scales by `width / VIEW_WIDTH`.
export const VIEW_WIDTH = 360;
/** The room above the tray, for the round, the trophies and the cat. */
export const SHELF_HEIGHT = 60;
export const VIEW_HEIGHT = SHELF_HEIGHT + VIEW_WIDTH;
export const VIEW_BOX = `0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`;
export const TILE_SIZE = 98;
export const CELL_PITCH = 107;

const TRAY_CENTER = { x: 180, y: SHELF_HEIGHT + 174 };

export const getCellPoint = (cell) => ({
  x: TRAY_CENTER.x + (getColumn(GRID, cell) - 1) * CELL_PITCH,
  y: TRAY_CENTER.y + (getRow(GRID, cell) - 1) * CELL_PITCH,
});

/** Returns the style of a square of `size` units centred on `cell`. */
export const getCellSquare = (cell, size, scale) => {
  const { x, y } = getCellPoint(cell);
  return {
    height: size * scale,
    left: (x - size / 2) * scale,
    position: "absolute",
    top: (y - size / 2) * scale,
    width: size * scale,
  };
};

/** Joins the path that `formatShape(x, y)` gives for the centre of each of `cells`. */
export const formatCellShapes = (cells, formatShape) =>
  cells
    .map(getCellPoint)
    .map(({ x, y }) => formatShape(x, y))
    .join("");

export const formatTile = (x, y) =>
  `M${x - 33} ${y - 49}h66q16 0 16 16v66q0 16-16 16h-66q-16 0-16-16v-66q0-16 16-16z`;
