// Touches reach a GestureCell through a gesture or the responder system, so a
// screen reader depends on its accessibility actions. These tests use only those.
import { screen } from "@testing-library/react-native";

import { createTurnBasedSave } from "../../dev/sampleSaves";
import { getColumn, getRow } from "../../src/engine/grid";
import { createPuzzleGame } from "../../src/engine/numberPuzzle/game";
import { createPuzzle as createCatPuzzle } from "../../src/games/CatNumbers/game";
import * as fiveLetters from "../../src/games/FiveLetters/game";
import * as hangman from "../../src/games/Hangman/game";
import * as mathMaze from "../../src/games/MathMaze/game";
import * as minesweeper from "../../src/games/Minesweeper/game";
import { createPuzzle as createSudokuPuzzle } from "../../src/games/Sudoku/game";
import { SAMPLE_MAZE } from "../games/MathMaze/sampleMaze";
import { parseBoard } from "../games/Minesweeper/boards";
import {
  activateControl,
  advanceTime,
  pressControl,
  renderApp,
} from "../support/renderApp";

const OPTIONS = { level: 1, seed: 1 };
const CONTENT_CURSOR = { seed: 1, index: 0 };

/** Continues a save of the boardgame.io `game`, with `fields` replaced in its G. */
const continueGame = (gameId, game, fields, options) =>
  renderApp(`/play/${gameId}`, {
    records: {
      [`savedGame.${gameId}`]: createTurnBasedSave(game, fields, { options }),
    },
  });

const activateCell = (grid, cell, actionName) =>
  activateControl(
    new RegExp(
      `^Row ${getRow(grid, cell) + 1}, column ${getColumn(grid, cell) + 1}\\b`
    ),
    actionName
  );

const activateControls = async (labels) => {
  for (const label of labels) {
    await activateControl(label);
  }
};

const readSession = (storage) => storage.getRecord("sessions")?.[0];

test("Tic-Tac-Toe is won by activating squares", async () => {
  await renderApp("/play/tictactoe?mode=local2p");
  for (const cell of [0, 3, 1, 4, 2]) {
    await activateCell({ columnCount: 3 }, cell);
  }
  expect(screen.getByText("Player 1 wins!")).toBeOnTheScreen();
});

test("Connect Four is won by activating columns", async () => {
  await renderApp("/play/connect4?mode=local2p");
  await activateControls(
    [1, 2, 1, 2, 1, 2, 1].map((number) => new RegExp(`^Column ${number},`))
  );
  expect(screen.getByText("Player 1 wins!")).toBeOnTheScreen();
});

test.each([
  ["catnumbers", createCatPuzzle],
  ["sudoku", createSudokuPuzzle],
])("%s is solved by activating cells", async (gameId, createPuzzle) => {
  const puzzle = createPuzzle(OPTIONS);
  const emptyCells = [puzzle.givens.indexOf(0), puzzle.givens.lastIndexOf(0)];
  const values = puzzle.solution.map((value, cell) =>
    emptyCells.includes(cell) ? 0 : value
  );
  const game = createPuzzleGame(puzzle);
  const { storage } = await continueGame(gameId, game, { values }, OPTIONS);
  for (const cell of emptyCells) {
    await activateCell(puzzle.grid, cell);
    await activateControl(new RegExp(`^(Cat|Number) ${puzzle.solution[cell]}`));
  }
  expect(readSession(storage)).toMatchObject({ result: "win" });
});

test("Math Maze is solved by activating tiles", async () => {
  const { storage } = await continueGame(
    "mathmaze",
    mathMaze.createGame(OPTIONS),
    { maze: SAMPLE_MAZE, path: [0] },
    OPTIONS
  );
  for (const cell of [1, 4, 5, 8]) {
    await activateCell(SAMPLE_MAZE, cell);
  }
  expect(readSession(storage)).toMatchObject({ result: "win" });
});

test("Minesweeper is cleared by flagging a mine and activating its number", async () => {
  const board = parseBoard(["*..", ".o."]);
  const game = minesweeper.createGame(OPTIONS);
  const { storage } = await continueGame("minesweeper", game, board, OPTIONS);
  await activateCell(board, 0, "longpress");
  await activateCell(board, 4);
  expect(readSession(storage)).toMatchObject({ result: "win" });
});

test("Five Letters is finished by activating keys", async () => {
  const game = fiveLetters.createGame({}, CONTENT_CURSOR);
  const { storage } = await continueGame("fiveletters", game, {
    answer: "float",
  });
  await activateControls([..."FLOAX", "Delete", "T", "Enter"]);
  await advanceTime(1200);
  await pressControl("Finish");
  expect(readSession(storage)).toMatchObject({ score: 100 });
});

test("Hangman is finished by activating keys", async () => {
  const game = hangman.createGame({}, CONTENT_CURSOR);
  const { storage } = await continueGame("hangman", game, { answer: "banana" });
  await activateControls([..."BAN"]);
  await pressControl("Finish");
  expect(readSession(storage)).toMatchObject({ score: 70 });
});
