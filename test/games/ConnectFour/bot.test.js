import fc from "fast-check";

import { listIndexes } from "../../../src/engine/grid";
import { selectColumn } from "../../../src/games/ConnectFour/bot";
import * as rules from "../../../src/games/ConnectFour/rules";
import {
  createRandomSource,
  playBotGame,
  playMoves,
} from "../../support/lineGames";

const createSelector = (difficulty) => (turn) =>
  selectColumn({ ...turn, difficulty });

const listWinningColumns = (board, playerNumber) =>
  rules
    .listLegalMoves(board)
    .filter(
      (column) =>
        rules.getOutcome(rules.applyMove(board, column, playerNumber))
          ?.winnerNumber === playerNumber
    );

/** Plays random moves that do not end the game, until `isComplete` or there are none. */
const createRandomTurn = (seed, isComplete) => {
  const getRandomNumber = createRandomSource(seed);
  let turn = { board: rules.createBoard(), playerNumber: 1 + (seed & 1) };
  while (!isComplete(turn)) {
    const { board, playerNumber } = turn;
    const boards = rules
      .listLegalMoves(board)
      .map((column) => rules.applyMove(board, column, playerNumber))
      .filter((nextBoard) => !rules.getOutcome(nextBoard));
    fc.pre(boards.length > 0);
    turn = {
      board: boards[Math.floor(getRandomNumber() * boards.length)],
      playerNumber: 3 - playerNumber,
    };
  }
  return { ...turn, getRandomNumber };
};

const assertForSeeds = (numRuns, checkSeed) =>
  fc.assert(fc.property(fc.integer(), checkSeed), { numRuns });

describe.each(["medium", "hard"])("%s", (difficulty) => {
  test("never misses a win in one", () =>
    assertForSeeds(25, (seed) => {
      const listWins = (turn) =>
        listWinningColumns(turn.board, turn.playerNumber);
      const turn = createRandomTurn(seed, (next) => listWins(next).length > 0);
      expect(listWins(turn)).toContain(createSelector(difficulty)(turn));
    }));

  test("never misses a block in one", () =>
    assertForSeeds(25, (seed) => {
      const listThreats = (turn) =>
        listWinningColumns(turn.board, 3 - turn.playerNumber);
      const turn = createRandomTurn(
        seed,
        (next) =>
          listThreats(next).length > 0 &&
          listWinningColumns(next.board, next.playerNumber).length === 0
      );
      expect(listThreats(turn)).toContain(createSelector(difficulty)(turn));
    }));
});

test("Hard keeps the result of an exhaustive search in the endgame", () => {
  const solveMove = (board, column, playerNumber) => {
    const nextBoard = rules.applyMove(board, column, playerNumber);
    const outcome = rules.getOutcome(nextBoard);
    return outcome
      ? Math.sign(outcome.winnerNumber)
      : 0 - solveBoard(nextBoard, 3 - playerNumber);
  };
  const solveBoard = (board, playerNumber) =>
    Math.max(
      ...rules
        .listLegalMoves(board)
        .map((column) => solveMove(board, column, playerNumber))
    );
  assertForSeeds(15, (seed) => {
    const turn = createRandomTurn(
      seed,
      ({ board }) => board.filter((value) => value === 0).length === 8
    );
    const { board, playerNumber } = turn;
    expect(solveMove(board, createSelector("hard")(turn), playerNumber)).toBe(
      solveBoard(board, playerNumber)
    );
  });
});

test("Hard stops an open three on the bottom row", () => {
  const column = selectColumn({
    board: playMoves(rules, [3, 3, 2]),
    playerNumber: 2,
    difficulty: "hard",
    getRandomNumber: () => 0.99,
  });
  expect([1, 4]).toContain(column);
});

test("Hard beats Medium from the second seat", () => {
  const selectors = ["medium", "hard"].map(createSelector);
  expect(playBotGame(rules, selectors, 1)).toBe(2);
});

test("a player who only takes wins and blocks usually beats Easy", () => {
  const selectSimpleColumn = ({ board, getRandomNumber }) => {
    const columns = rules.listLegalMoves(board);
    return (
      listWinningColumns(board, 1)[0] ??
      listWinningColumns(board, 2)[0] ??
      columns[Math.floor(getRandomNumber() * columns.length)]
    );
  };
  const selectors = [selectSimpleColumn, createSelector("easy")];
  const winCount = listIndexes(30).filter(
    (seed) => playBotGame(rules, selectors, seed) === 1
  ).length;
  expect(winCount).toBeGreaterThan(15);
});
