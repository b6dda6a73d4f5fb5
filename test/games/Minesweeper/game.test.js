import { createGameClient } from "../../../src/engine/gameClient";
import {
  createGame,
  listDigTargets,
} from "../../../src/games/Minesweeper/game";
import {
  countCellsWithStatus,
  COVERED,
  FLAGGED,
  getCellKind,
  OPEN,
} from "../../../src/games/Minesweeper/minefield";

import { createBoardClient, parseBoard } from "./boards";

const playMove = (rows, moveName, cell) => {
  const client = createBoardClient(rows);
  client.moves[moveName](cell);
  return client.store.getState();
};

test("the board is made at the first dig, which opens an area", () => {
  const client = createGameClient(createGame({ level: 20, seed: 5 }), 5);
  expect(client.store.getState().G.values).toBeNull();
  client.moves.dig(55);
  const { G, ctx } = client.store.getState();
  expect(G.values[55]).toBe(0);
  expect(countCellsWithStatus(G, OPEN)).toBeGreaterThanOrEqual(9);
  expect(ctx.gameover).toBeUndefined();
});

test("digging an empty cell spreads as far as the numbers", () => {
  const { G } = playMove(["...*.", "....."], "dig", 0);
  expect(G.statuses).toEqual(parseBoard(["ooo*.", "ooo.."]).statuses);
});

test("a spreading dig leaves a flagged cell shut", () => {
  const { G } = playMove(["f..*.", "....."], "dig", 1);
  expect(G.statuses[0]).toBe(FLAGGED);
});

test("a flagged cell cannot be dug", () => {
  expect(listDigTargets(parseBoard(["f*", "oo"]), 0)).toEqual([]);
});

test("a 2 with no flags around it opens nothing", () => {
  expect(listDigTargets(parseBoard(["*.*", ".o."]), 4)).toEqual([]);
});

test("a number is satisfied by its flags, and finished once its neighbours are open", () => {
  expect(
    [["*o."], ["Fo."], ["Foo"]].map((rows) => getCellKind(parseBoard(rows), 1))
  ).toEqual(["number", "satisfied", "finished"]);
});

test("a number with too many flags opens nothing", () => {
  expect(listDigTargets(parseBoard(["Ff.", ".o."]), 4)).toEqual([]);
});

test("a satisfied number opens its unflagged neighbours", () => {
  const { G } = playMove(["F.F.", ".o.."], "dig", 5);
  expect(G.statuses).toEqual(parseBoard(["FoF.", "ooo."]).statuses);
});

test("a number satisfied by a wrong flag opens the mine and loses", () => {
  const { ctx } = playMove(["*f.", ".o."], "dig", 4);
  expect(ctx.gameover.result).toBe("lose");
});

test("a second toggle removes the flag", () => {
  const { G } = playMove(["F.", ".o"], "toggleFlag", 0);
  expect(G.statuses[0]).toBe(COVERED);
});

test("opening the last safe cell wins without any flag", () => {
  const { ctx } = playMove(["*.", "oo"], "dig", 1);
  expect(ctx.gameover.result).toBe("win");
});

test("flagging every mine does not win", () => {
  const { ctx } = playMove(["*.", "oo"], "toggleFlag", 0);
  expect(ctx.gameover).toBeUndefined();
});

test("a loss shows the mines and the wrong flags", () => {
  const { G, ctx } = playMove(["**Ff."], "dig", 0);
  expect(
    G.statuses.map((_, cell) => getCellKind(G, cell, ctx.gameover.result))
  ).toEqual(["explodedMine", "mine", "flagged", "wrongFlag", "covered"]);
});

test("mines and wrong flags stay hidden during play", () => {
  const board = parseBoard(["*f"]);
  expect([getCellKind(board, 0), getCellKind(board, 1)]).toEqual([
    "covered",
    "flagged",
  ]);
});

test("a number with too many flags is shown as an error", () => {
  expect(getCellKind(parseBoard(["Fof"]), 1)).toBe("overflagged");
});
