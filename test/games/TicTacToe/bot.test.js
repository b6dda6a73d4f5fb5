import { listIndexes } from "../../../src/engine/grid";
import { selectCell } from "../../../src/games/TicTacToe/bot";
import * as rules from "../../../src/games/TicTacToe/rules";
import { playBotGame } from "../../support/lineGames";

// Spaced closely enough to select every entry of a list of up to nine cells.
const RANDOM_NUMBERS = listIndexes(9).map((index) => (index + 0.5) / 9);

const listBotCells = (board, difficulty) => [
  ...new Set(
    RANDOM_NUMBERS.map((value) =>
      selectCell({
        board,
        playerNumber: 2,
        difficulty,
        getRandomNumber: () => value,
      })
    )
  ),
];

test.each([1, 2])(
  "Hard never loses in any line of play that player %i starts",
  (starterNumber) => {
    const visitedBoards = new Set();
    const winnerNumbers = new Set();
    const visitBoard = (board, playerNumber) => {
      const outcome = rules.getOutcome(board);
      if (outcome) {
        winnerNumbers.add(outcome.winnerNumber);
      } else if (!visitedBoards.has(board.join(""))) {
        visitedBoards.add(board.join(""));
        const cells =
          playerNumber === 2
            ? listBotCells(board, "hard")
            : rules.listLegalMoves(board);
        for (const cell of cells) {
          visitBoard(
            rules.applyMove(board, cell, playerNumber),
            3 - playerNumber
          );
        }
      }
    };
    visitBoard(rules.createBoard(), starterNumber);
    expect(winnerNumbers).toEqual(new Set([0, 2]));
  }
);

test("Medium takes a win ahead of a block", () => {
  expect(listBotCells([1, 1, 0, 2, 2, 0, 1, 0, 0], "medium")).toEqual([5]);
});

test("Medium blocks two in a row", () => {
  expect(listBotCells([1, 1, 0, 0, 2, 0, 0, 0, 0], "medium")).toEqual([2]);
});

test("Easy loses more often than Medium, and Medium can be beaten", () => {
  const [easyLossCount, mediumLossCount] = ["easy", "medium"].map(
    (difficulty) =>
      listIndexes(40).filter(
        (seed) =>
          playBotGame(
            rules,
            ["hard", difficulty].map(
              (level) => (turn) => selectCell({ ...turn, difficulty: level })
            ),
            seed
          ) === 1
      ).length
  );
  expect(easyLossCount).toBeGreaterThan(mediumLossCount);
  expect(mediumLossCount).toBeGreaterThan(0);
});
