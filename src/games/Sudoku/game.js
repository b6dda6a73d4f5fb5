import { createPuzzleGame } from "../../engine/numberPuzzle/game";
import { createGenerator, shuffleItems } from "../../engine/random";
import { selectSymmetryMapping, transformCells } from "../../engine/symmetry";

import LEVELS from "./levels.json";
import { CONSTRAINTS, DIGITS, GRADE_TECHNIQUES, GRID } from "./solver";

/** Returns `level`, rotated or reflected and with its digits permuted by `seed`. */
export const createPuzzle = ({ level, seed }) => {
  const { grade, givens, solution } = LEVELS[level - 1];
  const mapping = selectSymmetryMapping(GRID, seed);
  const digits = [0, ...shuffleItems(createGenerator(seed), DIGITS)];
  const parseCells = (text) =>
    transformCells(
      [...text].map((character) => digits[Number(character)]),
      mapping
    );
  return {
    ...CONSTRAINTS,
    grade,
    givens: parseCells(givens),
    solution: parseCells(solution),
    techniques: GRADE_TECHNIQUES.flat(),
  };
};

export const createGame = (options) => createPuzzleGame(createPuzzle(options));
