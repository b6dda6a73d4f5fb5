import fc from "fast-check";

import { listIndexes } from "../../../src/engine/grid";
import { isUnitComplete } from "../../../src/engine/numberPuzzle/constraints";
import { createPuzzle } from "../../../src/games/CatNumbers/game";
import LEVELS from "../../../src/games/CatNumbers/levels.json";
import { countSolutions } from "../../../src/games/CatNumbers/solver";
import strings from "../../../src/locales/en/games/catNumbers";
import { followHints, isHintSound } from "../../support/numberPuzzle";

const sortNumbers = (numbers) =>
  [...numbers].sort((first, second) => first - second);

test("there are 60 levels that grow from 4×4 to 7×7", () => {
  const sizes = LEVELS.map((level) => level.columnCount);
  expect(sizes).toHaveLength(60);
  expect(sizes).toEqual(sortNumbers(sizes));
  expect([...new Set(sizes)]).toEqual([4, 5, 6, 7]);
});

test("levels are ordered by difficulty", () => {
  const difficulties = LEVELS.map((level) => level.difficulty);
  expect(difficulties).toEqual(sortNumbers(difficulties));
});

test("every level has one solution", () => {
  expect(LEVELS.map((level) => countSolutions(level, 2))).toEqual(
    Array(60).fill(1)
  );
});

test("no level needs a sixth cat", () => {
  expect(Math.max(...LEVELS.flatMap((level) => level.solution))).toBe(5);
});

test("sound hints, each with a sentence, solve every level", () => {
  for (const index of listIndexes(60)) {
    const puzzle = createPuzzle({ level: index + 1, seed: index });
    const faultyHints = followHints(puzzle).filter(
      ({ hint }) => !isHintSound(puzzle, hint) || !strings.hints[hint.technique]
    );
    expect(faultyHints).toEqual([]);
  }
});

test("a symmetry keeps the stored solution valid", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 60 }), fc.nat(), (level, seed) => {
      const puzzle = createPuzzle({ level, seed });
      const { units, givens, solution } = puzzle;
      return (
        units.every((unit) => isUnitComplete(puzzle, solution, unit)) &&
        givens.every((value, cell) => value === 0 || value === solution[cell])
      );
    }),
    { seed: 1, numRuns: 50 }
  );
});

describe("level 1", () => {
  const puzzles = listIndexes(50).map((seed) =>
    createPuzzle({ level: 1, seed })
  );

  test("appears in eight orientations", () => {
    expect(new Set(puzzles.map(({ givens }) => givens.join())).size).toBe(8);
  });

  test("uses the basket rule and then the touching rule in each", () => {
    const openings = puzzles.map((puzzle) => {
      const [first, second] = followHints(puzzle);
      return `${first.hint.technique} ${second.hint.technique}`;
    });
    expect([...new Set(openings)]).toEqual(["lastCell hiddenSingle"]);
  });
});
