import { createGameClient } from "../../../src/engine/gameClient";
import { getAdvice } from "../../../src/games/MathMaze/coach";
import { createGame } from "../../../src/games/MathMaze/game";
import {
  getBlockReason,
  getTotal,
  isValidPath,
  listOpenNeighbors,
} from "../../../src/games/MathMaze/maze";

import { SAMPLE_MAZE } from "./sampleMaze";

const playPath = (maze, path) => {
  const game = { ...createGame(), setup: () => ({ maze, path: [0] }) };
  const client = createGameClient(game, 1);
  client.moves.setPath(path);
  return client.store.getState();
};

test("tiles apply in the order walked", () => {
  expect(getTotal(SAMPLE_MAZE, [0, 3, 6, 7, 4, 5])).toBe(11);
});

test.each([
  ["wall", [0, 3], 4],
  ["distance", [0], 4],
  ["revisit", [0, 1, 2, 5, 4], 1],
  ["division", [0, 3, 6, 7, 4, 5], 2],
  ["exit", [0, 1, 2, 5, 8], 7],
  [null, [0, 1], 2],
])("the block reason is %s for path %j and cell %i", (reason, path, cell) => {
  expect(getBlockReason(SAMPLE_MAZE, path, cell)).toBe(reason);
});

test("a path must begin at Start", () => {
  expect(isValidPath(SAMPLE_MAZE, [1, 2])).toBe(false);
});

test.each([[[0, 1, 2, 5, 8]], [[0, 3, 6, 7, 8]]])(
  "any valid path with the target total wins: %j",
  (path) => {
    const tiles = ["", "+1", "+1", "*2", "+5", "+2", "/2", "+4", ""];
    const { ctx } = playPath({ ...SAMPLE_MAZE, tiles, target: 7 }, path);
    expect(ctx.gameover.result).toBe("win");
  }
);

test("a move keeps the identity of the maze, which memoised tiles compare", () => {
  const client = createGameClient(createGame({ level: 1, seed: 1 }), 1);
  const { maze } = client.store.getState().G;
  const [cell] = listOpenNeighbors(maze, maze.startCell);
  client.moves.setPath([maze.startCell, cell]);
  expect(client.store.getState().G.maze).toBe(maze);
});

test("the target total away from Exit does not win", () => {
  expect(playPath(SAMPLE_MAZE, [0, 1, 4, 5]).ctx.gameover).toBeUndefined();
});

test.each([
  [[0, 1, 4, 7, 8], "games.mathmaze.prompts.tooHigh", 5],
  [[0, 3, 6, 7, 8], "games.mathmaze.prompts.tooLow", 1],
])(
  "a wrong total at Exit says by how much, and play goes on: %j",
  (path, key, difference) => {
    const { G, ctx } = playPath(SAMPLE_MAZE, path);
    expect(ctx.gameover).toBeUndefined();
    expect(getAdvice(G, { level: 2 })).toMatchObject({
      key,
      values: { difference },
    });
  }
);

test.each([
  [1, "games.mathmaze.lessons.start"],
  [2, "games.mathmaze.prompts.start"],
  [6, "games.mathmaze.newOperators.-"],
  [16, "games.mathmaze.newOperators.*"],
  [26, "games.mathmaze.newOperators./"],
])("level %i opens with the prompt %s", (level, key) => {
  expect(getAdvice({ maze: SAMPLE_MAZE, path: [0] }, { level }).key).toBe(key);
});
