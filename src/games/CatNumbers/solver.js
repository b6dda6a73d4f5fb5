import { listAllNeighbors, listIndexes } from "../../engine/grid";
import { createConstraints } from "../../engine/numberPuzzle/constraints";
import { findSolutions } from "../../engine/numberPuzzle/search";
import {
  createCommonPeerFinder,
  findHiddenPair,
  findNakedPair,
  SINGLE_TECHNIQUES,
} from "../../engine/numberPuzzle/techniques";

/** The techniques that each grade adds, easiest first. */
export const GRADE_TECHNIQUES = [
  SINGLE_TECHNIQUES,
  [createCommonPeerFinder("commonNeighbor", ["basket"])],
  [findNakedPair, findHiddenPair],
];

/** `regions` holds each cell's basket id, row-major. */
export const createBasketConstraints = ({ columnCount, rowCount, regions }) => {
  const grid = { columnCount, rowCount };
  const cells = listIndexes(regions.length);
  const baskets = [...new Set(regions)].map((region) => ({
    kind: "basket",
    cells: cells.filter((cell) => regions[cell] === region),
  }));
  return createConstraints(grid, baskets, (cell) =>
    listAllNeighbors(grid, cell)
  );
};

/** Counts the solutions of `{ columnCount, rowCount, regions, givens }`, up to `maxSolutionCount`. */
export const countSolutions = (level, maxSolutionCount = 2) =>
  findSolutions(createBasketConstraints(level), level.givens, maxSolutionCount)
    .length;
