import { getColumn, getRow } from "../../engine/grid";

/** The width of a cell in the coordinates of the paths. */
export const CELL_UNITS = 20;

// Each shape is relative to the top left corner of its cell.
const COVER = "m4.7 .7h10.6q4 0 4 4v10.6q0 4-4 4h-10.6q-4 0-4-4v-10.6q0-4 4-4z";
const BEVEL = "m3.4 17.7h13.2";
const SHINE = "m4.2 4h3.4";
const TUFTS = [
  "m11 13.5l-1-2m3 2v-3m2 3l1-2",
  "m5.5 13l-.8-1.8m2.4 1.8v-2.6m1.6 2.6l.8-1.8",
];
const GLOW =
  "m10 .3l2.3 2.3h5.1v5.1l2.3 2.3l-2.3 2.3v5.1h-5.1l-2.3 2.3l-2.3-2.3h-5.1v-5.1l-2.3-2.3l2.3-2.3v-5.1h5.1z";
const DIAMOND = "m10 0l10 10l-10 10l-10-10z";
const DIGITS = [
  "m7.6 7.2l3-2v9.6",
  "m6.9 7.6c.4-3.4 6.2-3.3 6.1 .3c0 2.4-3.6 4.2-6 6.9h6.4",
  "m7.1 6.3c1.8-2.2 5.7-1.4 5.6 1c0 1.6-1.5 2.4-3 2.4c2 0 3.5 .9 3.4 2.7c-.1 3-4.6 3.3-6.3 1.2",
  "m11.8 14.8v-9.6l-5.6 7h7.6",
  "m12.7 5.2h-4.9l-.5 4.2c2.5-1.1 5.9-.3 5.8 2.6c-.1 3.2-4.4 3.6-6.2 1.7",
  "m12.1 5.3c-3.3-.5-5.3 2.5-5.3 6.4c0 4.3 6.4 4.3 6.4 .1c0-3.7-5.4-3.7-6.4-.1",
  "m6.8 5.2h6.4l-4 9.6",
  "m10 9.6c-3.6 0-3.6-4.5 0-4.5s3.6 4.5 0 4.5c-4.3 0-4.3 5.3 0 5.3s4.3-5.3 0-5.3",
];
// A prime that no column count shares, so that the tufts form no columns.
const TUFT_PERIOD = 11;

/** Returns the shapes of one cell, keyed by layer name. */
const getCellShapes = (board, cell, kind) => {
  const value = board.values?.[cell];
  const digit = DIGITS[value - 1];
  switch (kind) {
    case "empty":
      return {};
    case "number":
      return { [`number${value}`]: digit };
    case "satisfied":
      return { glow: GLOW, [`number${value}`]: digit };
    case "finished":
      return { finished: digit };
    case "overflagged":
      return { diamond: DIAMOND, overflagged: digit };
    case "covered":
      return {
        [`cover${(getColumn(board, cell) + getRow(board, cell)) % 2}`]: COVER,
        bevel: BEVEL,
        shine: SHINE,
        tuft: TUFTS[(cell * 3) % TUFT_PERIOD],
      };
    default:
      return { [kind]: COVER, bevel: BEVEL };
  }
};

/** Merges the shapes of all cells into one SVG path a layer, keyed by layer name. */
export const getLawnPaths = (board, kinds) => {
  const paths = {};
  kinds.forEach((kind, cell) => {
    const origin = `M${getColumn(board, cell) * CELL_UNITS} ${getRow(board, cell) * CELL_UNITS}`;
    const shapes = getCellShapes(board, cell, kind);
    for (const name in shapes) {
      if (shapes[name]) {
        paths[name] = (paths[name] ?? "") + origin + shapes[name];
      }
    }
  });
  return paths;
};
