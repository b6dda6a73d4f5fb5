"worklet";

import { listIndexes } from "../../engine/grid";

import { CLEAR_STEPS } from "./effects";
import {
  COLUMN_COUNT,
  getBoxSize,
  getLandedPiece,
  listFilledCells,
  listPieceCells,
  ROW_COUNT,
} from "./well";

/** The side of a tile in SVG units. Every path below is relative to a tile's corner. */
const TILE_UNITS = 20;
export const WELL_VIEW_BOX = `0 0 ${COLUMN_COUNT * TILE_UNITS} ${ROW_COUNT * TILE_UNITS}`;

const BODY = "m5 1h10q4 0 4 4v10q0 4-4 4h-10q-4 0-4-4v-10q0-4 4-4z";
const BEVEL = "m1 13q0 3 4 3h10q4 0 4-3v2q0 4-4 4h-10q-4 0-4-4z";
const SHINE = "m4.5 4.3h3.5";
const FACE = "m6.5 8.5v1.6m7-1.6v1.6m-6 3q2.5 2.4 5 0";
const GUIDE = "m6 2h8q4 0 4 4v8q0 4-4 4h-8q-4 0-4-4v-8q0-4 4-4z";
// An emblem tells the types apart without their colours.
const EMBLEMS = {
  I: "m10 15c-8-5-4-10 0-6.5c4-3.5 8 1.5 0 6.5z",
  O: "m10 5.5q.8 4.2 5 5q-4.2 .8-5 5q-.8-4.2-5-5q4.2-.8 5-5z",
  T: "m10 6.5l4.5 7.5h-9z",
  S: "m10 6q7 8 0 9q-7-1 0-9z",
  Z: "m6 14.5q-1-8 8-8q1 8-8 8z",
  J: "m7 7.5h6v6h-6z",
  L: "m6.5 10.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0z",
};
const FACE_CELL_INDEX = 2;
// The rows above a clear fall during this last part of the effect.
const COLLAPSE_RATIO = 0.4;
// An empty `d` is not a valid path on every platform.
const EMPTY_PATH = "M0 0";

const formatCorner = ({ x, y }) =>
  `M${Math.round(x * TILE_UNITS)} ${Math.round(y * TILE_UNITS)}`;

/** Merges `cells` into one path for each piece type, and `emblems`, `shines` and `faces`. */
export const getTilePaths = (cells) => {
  const paths = {};
  for (const name of [...Object.keys(EMBLEMS), "emblems", "shines", "faces"]) {
    paths[name] = EMPTY_PATH;
  }
  for (const cell of cells) {
    const corner = formatCorner(cell);
    paths[cell.type] += corner + BODY;
    paths.shines += corner + SHINE;
    paths.emblems += corner + BEVEL;
    if (cell.hasFace) {
      paths.faces += corner + FACE;
    } else {
      paths.emblems += corner + EMBLEMS[cell.type];
    }
  }
  return paths;
};

const listCellsWithFace = (piece) =>
  listPieceCells(piece).map((cell, index) => ({
    ...cell,
    hasFace: index === FACE_CELL_INDEX,
  }));

/** Lists the cells of the falling piece, if any, around its centre of rotation. */
export const listFallingCells = (type, rotation) => {
  if (!type) {
    return [];
  }
  const offset = -getBoxSize(type) / 2;
  return listCellsWithFace({ type, rotation, x: offset, y: offset });
};

/** Lists the cells of an unrotated piece, centred on the origin. */
export const listPreviewCells = (type) =>
  listCellsWithFace({
    type,
    rotation: 0,
    x: -getBoxSize(type) / 2,
    y: type === "I" ? -1.5 : -1,
  });

/** Returns the part of their fall that the rows above a clear have yet to make. */
export const getCollapseLag = ({ clearStepsLeft }) => {
  const remainder = Math.min(1, clearStepsLeft / CLEAR_STEPS / COLLAPSE_RATIO);
  return 1 - (1 - remainder) ** 2;
};

export const listStackCells = (rows, clearedRowIndexes, lag) => {
  const cells = listFilledCells(rows);
  if (lag === 0) {
    return cells;
  }
  const keptRowIndexes = listIndexes(ROW_COUNT).filter(
    (rowIndex) => !clearedRowIndexes.includes(rowIndex)
  );
  for (const cell of cells) {
    const previousY = keptRowIndexes[cell.y - clearedRowIndexes.length];
    cell.y += (previousY - cell.y) * lag;
  }
  return cells;
};

export const getGuidePath = ({ rows, piece }) =>
  piece
    ? listPieceCells(getLandedPiece(rows, piece))
        .map((cell) => formatCorner(cell) + GUIDE)
        .join("")
    : EMPTY_PATH;
