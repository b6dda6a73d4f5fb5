import { createGenerator, shuffleItems } from "../../engine/random";

import {
  COVERED,
  createValues,
  getNeighborTable,
  listCells,
  openCells,
} from "./minefield";
import { isSolvable } from "./solver";

// A larger opening would leave too little to solve.
const MAX_OPENING_RATIO = 0.6;

/**
 * Returns the `values` of a board of `level` that has no mine on or beside
 * `firstCell` and is solvable from there. Layouts are drawn until one is.
 */
export const generateValues = (level, firstCell, seed) => {
  const generator = createGenerator(seed);
  const cells = listCells(level);
  const reservedCells = [firstCell, ...getNeighborTable(level)[firstCell]];
  const candidateCells = cells.filter((cell) => !reservedCells.includes(cell));
  const maxOpeningSize = (cells.length - level.mineCount) * MAX_OPENING_RATIO;
  for (;;) {
    const mineCells = shuffleItems(generator, candidateCells).slice(
      0,
      level.mineCount
    );
    const board = {
      ...level,
      values: createValues(level, mineCells),
      statuses: cells.map(() => COVERED),
    };
    const openingSize = openCells(board, [firstCell]).length;
    if (openingSize <= maxOpeningSize && isSolvable(board)) {
      return board.values;
    }
  }
};
