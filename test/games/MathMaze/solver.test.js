import { isHintPending } from "../../../src/games/MathMaze/coach";
import { createMaze } from "../../../src/games/MathMaze/game";
import LEVELS from "../../../src/games/MathMaze/levels.json";
import { isWinningPath } from "../../../src/games/MathMaze/maze";
import { findHint } from "../../../src/games/MathMaze/solver";

import { SAMPLE_MAZE } from "./sampleMaze";

test("a hint points to the first wrong step", () => {
  expect(findHint(SAMPLE_MAZE, [0, 1, 2, 5])).toEqual({
    kind: "wrongTurn",
    cells: [2],
    returnCell: 1,
  });
});

test.each([
  [[0], "othersMiss", [1], 4],
  [[0, 1, 4], "othersHigh", [5, 8], 8],
  [[0, 1, 4, 5], "onlyWay", [8], 8],
])("the hint after %j is %s", (path, kind, cells, total) => {
  expect(findHint(SAMPLE_MAZE, path)).toEqual({ kind, cells, total });
});

test("a hint says when every other way ends below the target", () => {
  expect(findHint({ ...SAMPLE_MAZE, target: 13 }, [0]).kind).toBe("othersLow");
});

test("a hint stays until its last cell is reached", () => {
  const hint = findHint(SAMPLE_MAZE, [0, 1, 4]);
  expect(isHintPending(hint, [0, 1, 4, 5])).toBe(true);
  expect(isHintPending(hint, [0, 1, 4, 5, 8])).toBe(false);
});

test("hints alone win every level", () => {
  LEVELS.forEach((_, index) => {
    const maze = createMaze({ level: index + 1, seed: index });
    const path = [maze.startCell];
    while (path.at(-1) !== maze.exitCell) {
      path.push(...findHint(maze, path).cells);
    }
    expect(isWinningPath(maze, path)).toBe(true);
  });
});
