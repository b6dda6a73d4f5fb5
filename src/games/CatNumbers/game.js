import { createPuzzleGame } from "../../engine/numberPuzzle/game";
import { selectSymmetryMapping, transformCells } from "../../engine/symmetry";

import LEVELS from "./levels.json";
import { createBasketConstraints, GRADE_TECHNIQUES } from "./solver";

/** Returns `level`, rotated or reflected by `seed`. */
export const createPuzzle = ({ level, seed }) => {
  const definition = LEVELS[level - 1];
  const mapping = selectSymmetryMapping(definition, seed);
  const regions = transformCells(definition.regions, mapping);
  return {
    ...createBasketConstraints({ ...definition, regions }),
    givens: transformCells(definition.givens, mapping),
    solution: transformCells(definition.solution, mapping),
    techniques: GRADE_TECHNIQUES.flat(),
  };
};

export const createGame = (options) => createPuzzleGame(createPuzzle(options));
