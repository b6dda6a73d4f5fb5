import { listIndexes } from "../../../src/engine/grid";
import { solveByDeduction } from "../../../src/engine/numberPuzzle/deduction";
import { findHint } from "../../../src/engine/numberPuzzle/hints";
import { findSolutions } from "../../../src/engine/numberPuzzle/search";
import { createPuzzle } from "../../../src/games/Sudoku/game";
import LEVELS from "../../../src/games/Sudoku/levels.json";
import {
  CONSTRAINTS,
  GRADE_TECHNIQUES,
} from "../../../src/games/Sudoku/solver";
import strings from "../../../src/locales/en/games/sudoku";
import { followHints, isHintSound } from "../../support/numberPuzzle";

const parseCells = (text) => [...text].map(Number);

test("there are 15 levels of each grade, in order", () => {
  expect(LEVELS.map((level) => level.grade)).toEqual(
    [1, 2, 3, 4].flatMap((grade) => Array(15).fill(grade))
  );
});

test("difficulty never falls within a grade", () => {
  const unorderedLevels = LEVELS.slice(1).filter(
    (level, index) =>
      level.grade === LEVELS[index].grade &&
      level.difficulty < LEVELS[index].difficulty
  );
  expect(unorderedLevels).toEqual([]);
});

test("every level has the stored solution and no other", () => {
  for (const { givens, solution } of LEVELS) {
    expect(findSolutions(CONSTRAINTS, parseCells(givens), 2)).toEqual([
      parseCells(solution),
    ]);
  }
});

test("no level is solvable with the techniques of a lower grade", () => {
  const solvableLevels = LEVELS.filter(({ grade, givens }) =>
    solveByDeduction(
      CONSTRAINTS,
      GRADE_TECHNIQUES.slice(0, grade - 1).flat(),
      parseCells(givens)
    )
  );
  expect(solvableLevels).toEqual([]);
});

describe("hints", () => {
  const plays = listIndexes(60).map((index) => {
    const puzzle = createPuzzle({ level: index + 1, seed: index });
    return { puzzle, positions: followHints(puzzle) };
  });

  test("solve every level, and each is sound and has a sentence", () => {
    const faultyHints = plays.flatMap(({ puzzle, positions }) =>
      positions.filter(
        ({ hint }) =>
          !isHintSound(puzzle, hint) || !strings.hints[hint.technique]
      )
    );
    expect(faultyHints).toEqual([]);
  });

  test("lead from each run of eliminations to a digit that uses them", () => {
    const usageFlags = plays.flatMap(({ positions }) =>
      positions
        .filter(
          ({ hint }, index) =>
            hint.placement && positions[index - 1]?.hint.elimination
        )
        .map(({ hint }) => hint.usesEliminations)
    );
    expect([...new Set(usageFlags)]).toEqual([true]);
  });

  test("show the eight digits that leave one candidate", () => {
    const { G, hint } = plays
      .flatMap(({ positions }) => positions)
      .find(
        (position) =>
          position.hint.technique === "nakedSingle" &&
          !position.hint.usesEliminations
      );
    const digits = hint.blockingCells.map((cell) => G.values[cell]);
    expect([...digits, hint.placement.value].sort().join("")).toBe("123456789");
  });

  test("point to a wrong digit first", () => {
    const [{ puzzle, positions }] = plays;
    const [{ G }] = positions;
    const cell = G.values.lastIndexOf(0);
    const values = G.values.with(cell, (puzzle.solution[cell] % 9) + 1);
    expect(findHint(puzzle, { ...G, values })).toMatchObject({
      technique: "mistake",
      targetCell: cell,
    });
  });
});
