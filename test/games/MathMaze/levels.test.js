import fc from "fast-check";

import { listIndexes } from "../../../src/engine/grid";
import { createMaze } from "../../../src/games/MathMaze/game";
import LEVELS from "../../../src/games/MathMaze/levels.json";

/** Lists the running totals of each solution, by a breadth-first search with no game code. */
const searchSolutions = (maze) => {
  const { columnCount, tiles } = maze;
  const wallKeys = new Set(
    maze.walls.flatMap(([from, to]) => [`${from}-${to}`, `${to}-${from}`])
  );
  const solutions = [];
  const queue = [{ cells: [maze.startCell], totals: [maze.startTotal] }];
  for (const { cells, totals } of queue) {
    const cell = cells.at(-1);
    const total = totals.at(-1);
    const neighbors = [
      cell - columnCount,
      cell + columnCount,
      cell % columnCount > 0 ? cell - 1 : -1,
      (cell + 1) % columnCount > 0 ? cell + 1 : -1,
    ].filter(
      (next) =>
        next in tiles &&
        !cells.includes(next) &&
        !wallKeys.has(`${cell}-${next}`)
    );
    for (const next of neighbors) {
      const operand = Number(tiles[next].slice(1));
      const nextTotal = {
        "+": total + operand,
        "-": total - operand,
        "*": total * operand,
        "/": total / operand,
      }[tiles[next][0]];
      if (next === maze.exitCell && total === maze.target) {
        solutions.push(totals);
      } else if (Number.isInteger(nextTotal)) {
        queue.push({ cells: [...cells, next], totals: [...totals, nextTotal] });
      }
    }
  }
  return solutions;
};

test("there are 60 levels from 3 × 3 to 6 × 6", () => {
  expect(LEVELS).toHaveLength(60);
  expect(LEVELS[0].tiles).toHaveLength(9);
  expect(LEVELS[59].tiles).toHaveLength(36);
});

test("levels are ordered by difficulty", () => {
  const difficulties = LEVELS.map(({ difficulty }) => difficulty);
  expect(difficulties).toEqual(
    [...difficulties].sort((first, second) => first - second)
  );
});

test("an independent search finds one solution to every level", () => {
  expect(LEVELS.map((maze) => searchSolutions(maze).length)).toEqual(
    Array(60).fill(1)
  );
});

test("every total on a solution is from 1 to 60", () => {
  const totals = LEVELS.flatMap(searchSolutions).flat();
  expect(totals.filter((total) => total < 1 || total > 60)).toEqual([]);
});

test("plays of a level use all eight symmetries", () => {
  const layouts = listIndexes(100).map((seed) =>
    createMaze({ level: 30, seed }).tiles.join()
  );
  expect(new Set(layouts).size).toBe(8);
});

test("a symmetry keeps the solution", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 60 }), fc.nat(), (level, seed) => {
      expect(searchSolutions(createMaze({ level, seed }))).toEqual(
        searchSolutions(LEVELS[level - 1])
      );
    }),
    { numRuns: 30 }
  );
});
