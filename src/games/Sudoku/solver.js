import { listIndexes } from "../../engine/grid";
import { createConstraints } from "../../engine/numberPuzzle/constraints";
import { getValueMask } from "../../engine/numberPuzzle/masks";
import { findSolutions } from "../../engine/numberPuzzle/search";
import {
  createCommonPeerFinder,
  createEliminationStep,
  findFirstResult,
  findHiddenPair,
  findHiddenTriple,
  findNakedPair,
  findNakedTriple,
  listCandidateCells,
  listCombinations,
  SINGLE_TECHNIQUES,
} from "../../engine/numberPuzzle/techniques";

export const GRID = { columnCount: 9, rowCount: 9 };
export const DIGITS = listIndexes(9).map((index) => index + 1);

const createUnits = (kind, getCell) =>
  listIndexes(9).map((unitIndex) => ({
    kind,
    cells: listIndexes(9).map((offset) => getCell(unitIndex, offset)),
  }));

const ROWS = createUnits("row", (row, column) => row * 9 + column);
const COLUMNS = createUnits("column", (column, row) => row * 9 + column);
export const BOXES = createUnits("box", (box, offset) => {
  const row = Math.floor(box / 3) * 3 + Math.floor(offset / 3);
  return row * 9 + (box % 3) * 3 + (offset % 3);
});

// Boxes come first because a hint about a box is the easiest to see.
export const CONSTRAINTS = createConstraints(GRID, [
  ...BOXES,
  ...ROWS,
  ...COLUMNS,
]);

/** In two of `baseLines`, a digit fits only where the same two of `crossLines` meet them. */
const createXWingFinder = (baseLines, crossLines) => (_, candidates) =>
  findFirstResult(DIGITS.map(getValueMask), (valueMask) => {
    const listCells = (cells) =>
      listCandidateCells(candidates, cells, valueMask);
    const eligibleLines = baseLines.filter(
      (line) => listCells(line.cells).length === 2
    );
    return findFirstResult(listCombinations(eligibleLines, 2), (units) => {
      const baseCells = units.flatMap((line) => line.cells);
      const patternCells = listCells(baseCells);
      const coverLines = crossLines.filter((line) =>
        patternCells.some((cell) => line.cells.includes(cell))
      );
      if (coverLines.length !== 2) {
        return null;
      }
      const otherCells = coverLines
        .flatMap((line) => line.cells)
        .filter((cell) => !patternCells.includes(cell));
      return createEliminationStep(candidates, otherCells, valueMask, {
        technique: "xWing",
        units,
        patternCells,
        valueMask,
        premise: { cells: baseCells, mask: valueMask },
      });
    });
  });

/** The techniques that each grade adds, easiest first. */
export const GRADE_TECHNIQUES = [
  SINGLE_TECHNIQUES,
  [findNakedPair, findHiddenPair],
  [
    createCommonPeerFinder("pointing", ["box"]),
    createCommonPeerFinder("boxLine", ["row", "column"]),
  ],
  [
    findNakedTriple,
    findHiddenTriple,
    createXWingFinder(ROWS, COLUMNS),
    createXWingFinder(COLUMNS, ROWS),
  ],
];

/** Returns a solution of the 81 row-major `cells` (0 is empty), or null if there is none. */
export const solveSudoku = (cells) =>
  findSolutions(CONSTRAINTS, cells, 1)[0] ?? null;
