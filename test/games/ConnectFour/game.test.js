import { DEFINITION } from "../../../src/games/ConnectFour/game";
import * as rules from "../../../src/games/ConnectFour/rules";
import { playMoves, startScriptedGame } from "../../support/lineGames";

const parseColumns = (digits) => [...digits].map(Number);

const DRAW = parseColumns("456233052230612325505511261600016163443444");
const LAST_DISC_WIN = parseColumns(
  "116316326456625145560503244204332250114300"
);

const playSolo = (columns, difficulty = "easy") =>
  startScriptedGame(DEFINITION, { mode: "solo", difficulty }).playRound(columns)
    .ctx.gameover;

test("the position counts to ply 6 are the published ones", () => {
  let boards = [rules.createBoard()];
  const counts = [boards.length];
  for (let ply = 0; ply < 6; ply += 1) {
    const entries = boards
      .flatMap((board) =>
        rules
          .listLegalMoves(board)
          .map((column) => rules.applyMove(board, column, 1 + (ply % 2)))
      )
      .map((board) => [board.join(""), board]);
    boards = [...new Map(entries).values()];
    counts.push(boards.length);
  }
  expect(counts).toEqual([1, 7, 49, 238, 1120, 4263, 16_422]);
});

test.each([
  ["a row", [33, 34, 35, 36]],
  ["a falling diagonal", [12, 20, 28, 36]],
  ["a rising diagonal", [22, 28, 34, 40]],
])("%s does not wrap round an edge", (_, cells) => {
  const board = rules
    .createBoard()
    .map((value, cell) => (cells.includes(cell) ? 1 : value));
  expect(rules.getOutcome(board)).toBeNull();
});

test("a full column is not a legal move", () => {
  const board = playMoves(rules, [2, 2, 2, 2, 2, 2]);
  expect(rules.listLegalMoves(board)).toEqual([0, 1, 3, 4, 5, 6]);
});

test("a win with the 42nd disc is a win", () => {
  const board = playMoves(rules, LAST_DISC_WIN);
  expect(board).not.toContain(0);
  expect(rules.getOutcome(board).winnerNumber).toBe(2);
});

test("a solo win scores more the sooner it comes", () => {
  expect(playSolo(parseColumns("0101010"))).toMatchObject({
    result: "win",
    score: 440,
  });
  expect(playSolo(parseColumns("650101010")).score).toBe(420);
});

test("Hard triples the points", () => {
  expect(playSolo(parseColumns("0101010"), "hard").score).toBe(1320);
});

test("a full board without four is a draw worth 40", () => {
  expect(playSolo(DRAW)).toMatchObject({ result: "draw", score: 40 });
});

test("a loss scores nothing", () => {
  expect(playSolo(parseColumns("01010161"))).toMatchObject({
    result: "lose",
    score: 0,
  });
});

test("two players play on after a round, and keep a tally", () => {
  const game = startScriptedGame(DEFINITION, { mode: "local2p" });
  game.playRound(parseColumns("0101010"));
  game.moves.startNextRound();
  const { G, ctx } = game.playRound(parseColumns("0101010"));
  expect(G.resultCounts).toEqual([0, 1, 1]);
  expect(ctx.gameover).toBeUndefined();
});
