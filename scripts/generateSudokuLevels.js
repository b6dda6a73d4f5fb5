// Writes the 60 Sudoku levels, ordered by grade and then by difficulty.
import { listIndexes } from "../src/engine/grid";
import { findSolutions } from "../src/engine/numberPuzzle/search";
import { createGenerator, shuffleItems } from "../src/engine/random";
import { CONSTRAINTS, GRADE_TECHNIQUES } from "../src/games/Sudoku/solver";

import {
  collectLevels,
  countGivens,
  createSolution,
  gradePuzzle,
  removeGivens,
  writeLevels,
} from "./numberPuzzleLevels";

const SEED = 81;
const BANDS = [
  { grade: 1, levelCount: 1, minGivenCount: 54 },
  { grade: 1, levelCount: 2, minGivenCount: 46 },
  { grade: 1, levelCount: 4, minGivenCount: 40 },
  { grade: 1, levelCount: 4, minGivenCount: 34 },
  { grade: 1, levelCount: 4, minGivenCount: 28 },
  { grade: 2, levelCount: 15, minGivenCount: 28 },
  { grade: 3, levelCount: 15, minGivenCount: 24 },
  { grade: 4, levelCount: 15, minGivenCount: 22 },
];
// Removing opposite cells together gives the givens half-turn symmetry.
const OPPOSITE_CELL_PAIRS = listIndexes(41).map((cell) => [cell, 80 - cell]);

const generator = createGenerator(SEED);

const createLevel = ({ grade, minGivenCount }) => {
  const solution = createSolution(generator, CONSTRAINTS);
  const givens = removeGivens(
    solution,
    shuffleItems(generator, OPPOSITE_CELL_PAIRS),
    (cells) =>
      countGivens(cells) >= minGivenCount &&
      findSolutions(CONSTRAINTS, cells, 2).length === 1
  );
  const rating = gradePuzzle(CONSTRAINTS, GRADE_TECHNIQUES, givens);
  return rating?.grade === grade
    ? {
        grade,
        difficulty: rating.difficulty,
        givens: givens.join(""),
        solution: solution.join(""),
      }
    : null;
};

writeLevels(
  "src/games/Sudoku/levels.json",
  collectLevels(BANDS, createLevel).sort(
    (first, second) =>
      first.grade - second.grade || first.difficulty - second.difficulty
  )
);
