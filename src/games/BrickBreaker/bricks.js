"worklet";

import { COLORS } from "../../constants/colors";
import { createBox } from "../../engine/collision";
import { getCellIndex, getColumn, getRow } from "../../engine/grid";

import { STAGES } from "./stages";

// Lengths are in game units.
export const COURT = { width: 104, height: 150 };
export const GRID = { columnCount: 11, rowCount: 10 };
export const BRICK_WIDTH = 9;
export const BRICK_HEIGHT = 7.6;
export const UNBREAKABLE = -1;

const BRICK_COLORS = {
  r: COLORS.coral,
  o: COLORS.orange,
  y: COLORS.yellow,
  g: COLORS.green,
  t: COLORS.teal,
  b: COLORS.blue,
  v: COLORS.purple,
  p: COLORS.pink,
  n: COLORS.brown,
  w: COLORS.white,
  k: COLORS.cobalt,
};

const GRID_LEFT = (COURT.width - GRID.columnCount * BRICK_WIDTH) / 2;
const GRID_TOP = 14;
const FIRST_THREE_HIT_STAGE_INDEX = 12;

const getCharacter = (stageIndex, cell) =>
  STAGES[stageIndex].rows[getRow(GRID, cell)]?.[getColumn(GRID, cell)] ?? ".";

export const getBrickColor = (stageIndex, cell) =>
  BRICK_COLORS[getCharacter(stageIndex, cell).toLowerCase()];

/** Returns the hits that `cell` takes: 0 if it is empty, or UNBREAKABLE. */
export const getInitialHitPoints = (stageIndex, cell) => {
  const character = getCharacter(stageIndex, cell);
  if (character === ".") {
    return 0;
  }
  if (character === "#") {
    return UNBREAKABLE;
  }
  if (character in BRICK_COLORS) {
    return 1;
  }
  return stageIndex < FIRST_THREE_HIT_STAGE_INDEX ? 2 : 3;
};

/** Returns the hit points of every cell of a stage. */
export const createBricks = (stageIndex) =>
  Array.from({ length: GRID.columnCount * GRID.rowCount }, (_, cell) =>
    getInitialHitPoints(stageIndex, cell)
  );

export const countBricks = (bricks) =>
  bricks.filter((hitPoints) => hitPoints > 0).length;

export const getBrickCenter = (cell) => ({
  x: GRID_LEFT + (getColumn(GRID, cell) + 0.5) * BRICK_WIDTH,
  y: GRID_TOP + (getRow(GRID, cell) + 0.5) * BRICK_HEIGHT,
});

/** Appends to `shapes` a box, with its `cell`, for each brick within `distance` of `point`. */
export const appendBrickShapes = (shapes, bricks, point, distance) => {
  const x = point.x - GRID_LEFT;
  const y = point.y - GRID_TOP;
  const firstRow = Math.max(0, Math.floor((y - distance) / BRICK_HEIGHT));
  const lastRow = Math.min(GRID.rowCount - 1, (y + distance) / BRICK_HEIGHT);
  const firstColumn = Math.floor((x - distance) / BRICK_WIDTH);
  const lastColumn = (x + distance) / BRICK_WIDTH;
  for (let row = firstRow; row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      const cell = getCellIndex(GRID, column, row);
      if (cell !== -1 && bricks[cell] !== 0) {
        const left = GRID_LEFT + column * BRICK_WIDTH;
        const top = GRID_TOP + row * BRICK_HEIGHT;
        const box = createBox(left, top, BRICK_WIDTH, BRICK_HEIGHT);
        box.cell = cell;
        shapes.push(box);
      }
    }
  }
};
