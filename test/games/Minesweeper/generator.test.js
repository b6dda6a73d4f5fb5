import { listIndexes } from "../../../src/engine/grid";
import { generateValues } from "../../../src/games/Minesweeper/generator";
import { LEVELS } from "../../../src/games/Minesweeper/levels";
import { MINE } from "../../../src/games/Minesweeper/minefield";

import { parseBoard } from "./boards";
import { getFirstCell, isSolvableByDeduction } from "./deductionChecker";

// bench/games/minesweeper.js checks 200 boards on each level.
const SAMPLE_SIZE = 9;

test("20 levels grow in size and density up to 10 × 16", () => {
  const sizes = LEVELS.map((level) => level.columnCount * level.rowCount);
  const densities = LEVELS.map(
    (level, index) => level.mineCount / sizes[index]
  );
  const sortValues = (values) =>
    [...values].sort((first, second) => first - second);
  expect(LEVELS).toHaveLength(20);
  expect(sizes).toEqual(sortValues(sizes));
  expect(densities).toEqual(sortValues(densities));
  expect(LEVELS.at(-1)).toMatchObject({ columnCount: 10, rowCount: 16 });
});

test.each(listIndexes(LEVELS.length).map((index) => index + 1))(
  "level %i needs no guess from a corner, an edge or the centre",
  (levelNumber) => {
    const level = LEVELS[levelNumber - 1];
    for (const seed of listIndexes(SAMPLE_SIZE)) {
      const firstCell = getFirstCell(level, seed);
      const values = generateValues(level, firstCell, seed);
      expect(values[firstCell]).toBe(0);
      expect(values.filter((value) => value === MINE)).toHaveLength(
        level.mineCount
      );
      expect(isSolvableByDeduction(level, values, firstCell)).toBe(true);
    }
  }
);

test("the deduction checker rejects a board that needs a guess", () => {
  const board = parseBoard(["...*", "...."]);
  expect(isSolvableByDeduction(board, board.values, 0)).toBe(false);
});

test("the seed determines the board", () => {
  const generateBoard = (seed) => generateValues(LEVELS[9], 0, seed);
  expect(generateBoard(1)).toEqual(generateBoard(1));
  expect(generateBoard(1)).not.toEqual(generateBoard(2));
});
