import fc from "fast-check";

import {
  getValueMask,
  listValues,
} from "../../../src/engine/numberPuzzle/masks";
import { findFirstResult } from "../../../src/engine/numberPuzzle/techniques";
import { createPuzzle } from "../../../src/games/Sudoku/game";
import {
  CONSTRAINTS,
  GRADE_TECHNIQUES,
  solveSudoku,
} from "../../../src/games/Sudoku/solver";

const createCells = (text) => [...text.padEnd(81, "0")].map(Number);

describe("solveSudoku", () => {
  test("fills an empty grid", () => {
    const solution = solveSudoku(createCells(""));
    const unitTexts = CONSTRAINTS.units.map(({ cells }) =>
      cells
        .map((cell) => solution[cell])
        .sort()
        .join("")
    );
    expect(unitTexts).toEqual(Array(27).fill("123456789"));
  });

  test.each([
    ["a repeated given", createCells("11")],
    ["a cell with no candidate", createCells("123456780000000009")],
    ["80 cells", createCells("").slice(1)],
    ["a value of 10", [10, ...createCells("").slice(1)]],
  ])("returns null for %s", (_, cells) => {
    expect(solveSudoku(cells)).toBeNull();
  });

  test("finds the stored solution under any symmetry, without changing its input", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), fc.nat(), (level, seed) => {
        const { givens, solution } = createPuzzle({ level, seed });
        expect(solveSudoku(Object.freeze(givens))).toEqual(solution);
      }),
      { seed: 1, numRuns: 20 }
    );
  });
});

describe("techniques", () => {
  const getMask = (digits) =>
    [...digits].reduce((mask, digit) => mask | getValueMask(Number(digit)), 0);

  /** Finds the first step on an empty grid after each `[cells, digits]` of `removals`. */
  const findStep = (removals) => {
    const candidates = Array(81).fill(0b111111111);
    for (const [cells, digits] of removals) {
      cells.forEach((cell) => {
        candidates[cell] &= ~getMask(digits);
      });
    }
    const { technique, elimination } = findFirstResult(
      GRADE_TECHNIQUES.flat(),
      (find) => find(CONSTRAINTS, candidates)
    );
    const digits = listValues(elimination.mask & 0b111111111).join("");
    return [technique, digits, elimination.cells];
  };

  test.each([
    ["nakedPair", "12", [1, 2, 3, 4, 5, 6, 7], [[[0, 8], "3456789"]]],
    ["hiddenPair", "3456789", [0, 8], [[[1, 2, 3, 4, 5, 6, 7], "12"]]],
    ["pointing", "5", [3, 4, 5, 6, 7, 8], [[[9, 10, 11, 18, 19, 20], "5"]]],
    ["boxLine", "5", [9, 10, 11, 18, 19, 20], [[[3, 4, 5, 6, 7, 8], "5"]]],
    ["nakedTriple", "123", [1, 2, 3, 5, 6, 7], [[[0, 4, 8], "456789"]]],
    ["hiddenTriple", "456789", [0, 4, 8], [[[1, 2, 3, 5, 6, 7], "123"]]],
    [
      "xWing",
      "7",
      [9, 18, 27, 36, 45, 54, 63, 17, 26, 35, 44, 53, 62, 71],
      [[[1, 2, 3, 4, 5, 6, 7, 73, 74, 75, 76, 77, 78, 79], "7"]],
    ],
  ])("%s removes %s from its cells", (technique, digits, cells, removals) => {
    expect(findStep(removals)).toEqual([technique, digits, cells]);
  });
});
