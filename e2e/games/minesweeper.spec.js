import { createGameClient } from "../../src/engine/gameClient";
import { createGame } from "../../src/games/Minesweeper/game";
import { COVERED, MINE } from "../../src/games/Minesweeper/minefield";
import { findHint } from "../../src/games/Minesweeper/solver";
import { getHintMove, parseBoard } from "../../test/games/Minesweeper/boards";
import {
  getBoardCell,
  getCellPoint,
  readCellLabels,
} from "../support/boardCells";
import { expect, test } from "../support/fixtures";
import { continueLevel } from "../support/savedGames";

const HOLD_DURATION_MS = 500;
const ANIMATION_MS = 1000;
const SMALL_BOARD = ["*.*..", ".o...", ".....", "....F", "....."];
const NUMBER_TWO_CELL = 6;

const getCoach = (app) => app.page.getByTestId("coach-message");

const holdCell = async (app, cell) => {
  await app.touch.pressFinger(await getCellPoint(app, cell));
  await app.advanceTime(HOLD_DURATION_MS);
  await app.touch.releaseFinger();
  await app.waitForRender();
};

const tapCell = async (app, cell) => {
  await getBoardCell(app, cell).tap();
  await app.waitForRender();
};

const continueGame = (app, fields, level) =>
  continueLevel(app, { gameId: "minesweeper", createGame }, level, fields);

const createHalfSolvedBoard = () => {
  const client = createGameClient(createGame({ level: 20, seed: 3 }), 3);
  client.moves.dig(75);
  while (client.store.getState().G.moveCount < 40) {
    const [moveName, cell] = getHintMove(findHint(client.store.getState().G));
    client.moves[moveName](cell);
  }
  return client.store.getState().G;
};

test("Minesweeper plays by touch from Game Detail to Result", async ({
  app,
}) => {
  await app.startGame("minesweeper", { hasFakeClock: true });
  await app.advanceTime(500);
  await app.captureScreen("minesweeper-start");
  await app.tapButton("Row 3, column 3: covered");
  await expect(getCoach(app)).toContainText("Hold to flag!");
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("minesweeper-lesson");

  const markedMine = app.page.getByLabel("marked as a mine").first();
  await markedMine.tap();
  await expect(getCoach(app)).toContainText("Careful, that is a mine!");

  const { columnCount, values } = await app.readSavedG("minesweeper");
  const labels = await readCellLabels(app);
  for (const [cell, value] of values.entries()) {
    if (value !== MINE && labels[cell].includes("covered")) {
      const name = `Row ${Math.floor(cell / columnCount) + 1}, column ${(cell % columnCount) + 1}:`;
      await app.page.getByRole("button", { name }).tap();
    }
  }
  await expect(getCoach(app)).toContainText("All clear!");
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("minesweeper-end");
  await app.waitForResult();
  await expect(app.getButton("Next level")).toBeVisible();
  await app.captureScreen("minesweeper-result");
});

test("an unflagged 2, a flagged cell and a slow drag change nothing", async ({
  app,
}) => {
  await continueGame(app, parseBoard(SMALL_BOARD), 2);
  const initialLabels = await readCellLabels(app);

  await tapCell(app, NUMBER_TWO_CELL);
  await expect(getCoach(app)).toContainText("This 2 needs 2 more flags");
  await holdCell(app, NUMBER_TWO_CELL);
  await tapCell(app, 19);
  await expect(getCoach(app)).toContainText("That square has a flag");

  const { x, y } = await getCellPoint(app, 21);
  await app.touch.pressFinger({ x: x - 20, y });
  for (let step = 1; step <= 10; step += 1) {
    await app.advanceTime(60);
    await app.touch.moveFinger({ x: x - 20 + 4 * step, y });
  }
  await app.touch.releaseFinger();
  await app.waitForRender();
  expect(await readCellLabels(app)).toEqual(initialLabels);
});

test("a long press and the Flag tool satisfy a number, which then digs", async ({
  app,
}) => {
  await continueGame(app, parseBoard(SMALL_BOARD), 2);
  await holdCell(app, 0);
  await app.page.getByRole("radio", { name: "Flag" }).tap();
  await tapCell(app, 2);
  await expect(app.page.getByLabel("0 mines left")).toBeVisible();
  await expect(getBoardCell(app, NUMBER_TWO_CELL)).toHaveAccessibleName(
    "Row 2, column 2: 2, ready to dig around"
  );
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("minesweeper-flag");
  await tapCell(app, NUMBER_TWO_CELL);
  await expect(getBoardCell(app, 1)).toHaveAccessibleName(
    "Row 1, column 2: 2, done"
  );
});

test("a hint costs 30 s and finds a wrong flag; a loss shows the mines", async ({
  app,
}) => {
  const board = createHalfSolvedBoard();
  const findCoveredCell = (isMine) =>
    board.statuses.findIndex(
      (status, cell) =>
        status === COVERED && (board.values[cell] === MINE) === isMine
    );
  await continueGame(app, board, 20);
  await app.tapButton("Hint, adds 30 seconds");
  await app.advanceTime(ANIMATION_MS);
  await expect(app.page.getByText(/^0:3\d$/)).toBeVisible();
  await app.captureScreen("minesweeper-play");

  const safeCell = findCoveredCell(false);
  await holdCell(app, safeCell);
  await app.tapButton("Hint, adds 30 seconds");
  await expect(getBoardCell(app, safeCell)).toHaveAccessibleName(/crossed out/);

  await tapCell(app, findCoveredCell(true));
  await expect(getBoardCell(app, safeCell)).toHaveAccessibleName(/wrong flag/);
  const labels = await readCellLabels(app);
  expect(labels.filter((label) => /mine|flagged/.test(label))).toHaveLength(32);
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("minesweeper-loss");
});
