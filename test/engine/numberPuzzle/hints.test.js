import fc from "fast-check";

import { createPuzzle as createCatPuzzle } from "../../../src/games/CatNumbers/game";
import { createPuzzle as createSudokuPuzzle } from "../../../src/games/Sudoku/game";
import { followHints, isHintSound } from "../../support/numberPuzzle";

test.each([
  ["Cat Numbers", createCatPuzzle],
  ["Sudoku", createSudokuPuzzle],
])("hints finish %s after correct values in any cells", (_, createPuzzle) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 30, max: 60 }),
      fc.nat(),
      fc.array(fc.nat(80), { maxLength: 6 }),
      (level, seed, filledCells) => {
        const puzzle = createPuzzle({ level, seed });
        const givens = puzzle.givens.map((value, cell) =>
          filledCells.includes(cell) ? puzzle.solution[cell] : value
        );
        return followHints({ ...puzzle, givens }).every(({ hint }) =>
          isHintSound(puzzle, hint)
        );
      }
    ),
    { seed: 1, numRuns: 30 }
  );
});
