import { formatEllipse } from "../../components/Drawing/layers";
import { getColumn, getRow } from "../../engine/grid";

import { GRID } from "./rules";

// Lengths are in drawing units, which a board scales by `width / VIEW_WIDTH`.
export const CELL_SIZE = 48;
export const HOLE_RADIUS = 19;
const FRAME_MARGIN = 4;
const FRAME_PADDING = 6;
const LANE_HEIGHT = 48;
const FOOT_HEIGHT = 20;

export const FRAME = {
  x: FRAME_MARGIN,
  y: LANE_HEIGHT,
  width: GRID.columnCount * CELL_SIZE + 2 * FRAME_PADDING,
  height: GRID.rowCount * CELL_SIZE + 2 * FRAME_PADDING,
  rx: 18,
};
export const VIEW_WIDTH = FRAME.width + 2 * FRAME_MARGIN;
export const VIEW_HEIGHT = LANE_HEIGHT + FRAME.height + FOOT_HEIGHT;
export const VIEW_BOX = `0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`;

/** The centre of a disc that waits above the frame. */
export const LANE_Y = 21;

export const getColumnX = (column) =>
  FRAME.x + FRAME_PADDING + (column + 0.5) * CELL_SIZE;

export const getCellPoint = (cell) => ({
  x: getColumnX(getColumn(GRID, cell)),
  y: FRAME.y + FRAME_PADDING + (getRow(GRID, cell) + 0.5) * CELL_SIZE,
});

export const formatCircles = (points, radius) =>
  points.map(({ x, y }) => formatEllipse(x, y, radius)).join("");
