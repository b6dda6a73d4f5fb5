import fc from "fast-check";

import { createGameClient } from "../../../src/engine/gameClient";
import { createGame, DEFINITION } from "../../../src/games/TicTacToe/game";
import * as rules from "../../../src/games/TicTacToe/rules";
import { playMoves, startScriptedGame } from "../../support/lineGames";

const STARTER_WIN = [0, 3, 1, 4, 2];
const SECOND_WIN = [0, 3, 1, 4, 8, 5];
const DRAW = [0, 1, 2, 4, 3, 5, 7, 6, 8];

const startSolo = (difficulty = "easy") =>
  startScriptedGame(DEFINITION, { mode: "solo", difficulty });

test("the rules give the published 255,168 games", () => {
  const countsByBoard = new Map();
  const countGames = (board, playerNumber) => {
    const key = board.join("");
    if (!countsByBoard.has(key)) {
      const counts = [0, 0, 0];
      const outcome = rules.getOutcome(board);
      if (outcome) {
        counts[outcome.winnerNumber] = 1;
      }
      for (const cell of rules.listLegalMoves(board)) {
        countGames(
          rules.applyMove(board, cell, playerNumber),
          3 - playerNumber
        ).forEach((count, index) => (counts[index] += count));
      }
      countsByBoard.set(key, counts);
    }
    return countsByBoard.get(key);
  };
  expect(countGames(rules.createBoard(), 1)).toEqual([46_080, 131_184, 77_904]);
});

test("a win on the ninth move is a win", () => {
  const board = playMoves(rules, [0, 1, 2, 3, 4, 5, 7, 6, 8]);
  expect(rules.getOutcome(board)).toEqual({
    winnerNumber: 1,
    winningCells: [0, 4, 8],
  });
});

test.each([
  ["easy", 100, 40],
  ["medium", 200, 80],
  ["hard", 300, 120],
])("on %s a win scores %i and a draw %i", (difficulty, win, draw) => {
  expect(startSolo(difficulty).playRound(STARTER_WIN).G.score).toBe(win);
  expect(startSolo(difficulty).playRound(DRAW).G.score).toBe(draw);
});

test("the starter alternates, whoever moved last", () => {
  const game = startSolo();
  const starters = [STARTER_WIN, SECOND_WIN, DRAW].map((round) => {
    game.playRound(round);
    game.moves.startNextRound();
    return game.getState().ctx.currentPlayer;
  });
  expect(starters).toEqual(["1", "0", "1"]);
});

test("a run keeps the winners of its last five rounds", () => {
  const game = startScriptedGame(DEFINITION, { mode: "local2p" });
  for (const round of [
    DRAW,
    STARTER_WIN,
    STARTER_WIN,
    DRAW,
    SECOND_WIN,
    SECOND_WIN,
  ]) {
    game.playRound(round);
    game.moves.startNextRound();
  }
  expect(game.getState().G.recentWinnerNumbers).toEqual([2, 1, 0, 2, 1]);
});

test("the first loss ends a solo run and keeps its points", () => {
  const game = startSolo();
  expect(game.playRound(STARTER_WIN).ctx.gameover).toBeUndefined();
  game.moves.startNextRound();
  expect(game.playRound(STARTER_WIN).ctx.gameover).toMatchObject({
    result: "lose",
    score: 100,
    summary: { values: { winCount: 1, drawCount: 0 } },
  });
});

test("Finish ends a solo run with its points", () => {
  const game = startSolo();
  game.playRound(DRAW);
  game.moves.finish();
  expect(game.getState().ctx.gameover).toMatchObject({
    result: "done",
    score: 40,
  });
});

test.each([
  [[STARTER_WIN, SECOND_WIN, DRAW], 1, [2, 0]],
  [[SECOND_WIN], 2, [0, 1]],
  [[STARTER_WIN, STARTER_WIN], 0, [1, 1]],
])("the tally decides a two-player game (%#)", (rounds, winner, scores) => {
  const game = startScriptedGame(DEFINITION, { mode: "local2p" });
  for (const round of rounds) {
    game.playRound(round);
    game.moves.startNextRound();
  }
  game.moves.finish();
  expect(game.getState().ctx.gameover).toMatchObject({
    winnerNumber: winner,
    playerScores: scores,
  });
});

test("a run resumed from its save after every move ends as an unbroken run does", () => {
  const game = createGame({ mode: "solo", difficulty: "medium" });
  const playRun = (seed, isResumed) => {
    let client = createGameClient(game, seed);
    while (!client.store.getState().ctx.gameover) {
      const { G, ctx } = client.store.getState();
      if (G.roundOutcome) {
        client.moves.startNextRound();
      } else if (ctx.currentPlayer === "1") {
        client.moves.playComputerMove();
      } else {
        client.moves.playMove(rules.listLegalMoves(G.board)[0]);
      }
      const save = JSON.parse(JSON.stringify(client.store.getState()));
      client = isResumed ? createGameClient(game, seed, save) : client;
    }
    return client.store.getState().G;
  };
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      expect(playRun(seed, true)).toEqual(playRun(seed, false));
    }),
    { numRuns: 10 }
  );
});
