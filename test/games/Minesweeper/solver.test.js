import fc from "fast-check";

import { createGameClient } from "../../../src/engine/gameClient";
import {
  advanceHint,
  getHintAdvice,
} from "../../../src/games/Minesweeper/coach";
import { createGame } from "../../../src/games/Minesweeper/game";
import { COVERED, MINE } from "../../../src/games/Minesweeper/minefield";
import { findHint, isSolvable } from "../../../src/games/Minesweeper/solver";

import { getHintMove, parseBoard } from "./boards";

test.each([
  ["singleMine", ["*oo", "ooo"], [1], [], [0]],
  ["singleSafe", ["Fo.*"], [1], [2], []],
  ["pairSafe", ["*..*", "oooo"], [4, 5], [2], []],
  ["pairMine", ["*.*.", "oooo"], [5, 4], [], [2]],
  ["counter", ["oF."], [], [2], []],
])("finds a %s deduction", (kind, rows, clueCells, safeCells, mineCells) => {
  expect(findHint(parseBoard(rows))).toEqual({
    kind,
    clueCells,
    safeCells,
    mineCells,
  });
});

test("a hint points to a wrong flag first", () => {
  expect(findHint(parseBoard(["*oo.f"]))).toMatchObject({
    kind: "wrongFlag",
    safeCells: [4],
  });
});

test("a hint beside an empty cell does not speak of flags", () => {
  const board = parseBoard([".oo*"]);
  expect(getHintAdvice(board, findHint(board)).key).toBe(
    "games.minesweeper.hints.emptySafe"
  );
});

test("a hint stays until its last target is solved", () => {
  const boards = ["*o*", "Fo*", "FoF"].map((row) => parseBoard([row]));
  const hint = advanceHint(findHint(boards[0]), boards[0], boards[1], 0);
  expect(hint.mineCells).toEqual([2]);
  expect(advanceHint(hint, boards[1], boards[2], 2)).toBeNull();
});

test("a board that needs a guess is not solvable", () => {
  expect(isSolvable(parseBoard(["oo*", "oo."]))).toBe(false);
});

test("an early level rejects a board that needs two numbers compared", () => {
  const board = parseBoard(["*..*", "oooo"]);
  expect(isSolvable(board)).toBe(true);
  expect(isSolvable({ ...board, allowsPairs: false })).toBe(false);
});

test("hints alone win after any lucky digs and stray flags", () => {
  const strayMoves = fc.array(fc.tuple(fc.nat(), fc.boolean()));
  const level = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(
      fc.record({ level, seed: fc.nat() }),
      fc.nat(),
      strayMoves,
      (options, firstIndex, moves) => {
        const client = createGameClient(createGame(options), options.seed);
        const { getState } = client.store;
        const cellCount = getState().G.statuses.length;
        client.moves.dig(firstIndex % cellCount);
        for (const [index, isFlag] of moves) {
          const { G, ctx } = getState();
          const cell = index % cellCount;
          if (G.statuses[cell] === COVERED && !ctx.gameover) {
            const isMine = G.values[cell] === MINE;
            client.moves[isFlag || isMine ? "toggleFlag" : "dig"](cell);
          }
        }
        while (!getState().ctx.gameover) {
          const [moveName, cell] = getHintMove(findHint(getState().G));
          client.moves[moveName](cell);
        }
        expect(getState().ctx.gameover.result).toBe("win");
      }
    ),
    { numRuns: 20 }
  );
});
