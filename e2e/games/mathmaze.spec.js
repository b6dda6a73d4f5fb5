import { createGame, createMaze } from "../../src/games/MathMaze/game";
import { listRoutes } from "../../src/games/MathMaze/solver";
import { SAMPLE_MAZE } from "../../test/games/MathMaze/sampleMaze";
import {
  getBoardCell,
  getCellPoint,
  readCellLabels,
  tapBoardCell,
} from "../support/boardCells";
import { expect, test } from "../support/fixtures";
import { continueLevel } from "../support/savedGames";

const ANIMATION_MS = 1000;

const getCoach = (app) => app.page.getByTestId("coach-message");

const findSolution = (maze) =>
  listRoutes(maze).find(({ total }) => total === maze.target).path;

/** Drags with one touch event for each of `cells`. */
const dragFinger = async (app, [firstCell, ...cells]) => {
  await app.touch.pressFinger(await getCellPoint(app, firstCell));
  for (const cell of cells) {
    await app.touch.moveFinger(await getCellPoint(app, cell));
    await app.advanceTime(20);
  }
  await app.touch.releaseFinger();
  await app.waitForRender();
};

const expectStatus = (app, total, target) =>
  expect(
    app.page.getByLabel(`Total ${total}. Target ${target}.`)
  ).toBeVisible();

const continueGame = (app, fields, level) =>
  continueLevel(app, { gameId: "mathmaze", createGame }, level, fields);

test("Math Maze plays by touch from Game Detail to Result", async ({ app }) => {
  await app.startGame("mathmaze", { hasFakeClock: true });
  await expect(getCoach(app)).toContainText("Drag me onto a tile");
  await app.advanceTime(500);
  await app.captureScreen("mathmaze-start");

  await app.tapButton("Hint, adds 30 seconds");
  const labels = await readCellLabels(app);
  await app.tapButton("Pause");
  await app.tapButton("Resume");
  await app.waitForRender();
  const solution = findSolution((await app.readSavedG("mathmaze")).maze);
  expect(labels[solution[1]]).toContain("marked");

  for (const cell of solution.slice(1)) {
    const [name] = labels[cell].split(":");
    await app.page.getByRole("button", { name }).tap();
  }
  await expect(getCoach(app)).toContainText("The fish is yours");
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("mathmaze-end");
  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText(/^0:3\d$/);
  await app.captureScreen("mathmaze-result");
});

test("a fast drag skips no cell, and play goes on after a wrong total", async ({
  app,
}) => {
  await continueGame(app, { maze: SAMPLE_MAZE, path: [0] }, 2);
  await dragFinger(app, [0, 6, 8]);
  await expect(getCoach(app)).toContainText("7 is 1 too few");
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("mathmaze-wrong-total");

  await dragFinger(app, [8, 6]);
  await expectStatus(app, 3, 8);
  await app.tapButton("Undo");
  await expectStatus(app, 6, 8);
});

test("an inexact division is blocked with its reason", async ({ app }) => {
  await continueGame(app, { maze: SAMPLE_MAZE, path: [0, 3, 6, 7, 4, 5] }, 2);
  await tapBoardCell(app, 2);
  await expect(getCoach(app)).toContainText("11 ÷ 2 doesn't come out even");
  await expectStatus(app, 11, 8);
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("mathmaze-division");
});

test("a path made by taps survives a relaunch", async ({ app }) => {
  const solution = findSolution(createMaze({ level: 60, seed: 1 }));
  await continueGame(app, { path: solution.slice(0, 5) }, 60);
  await tapBoardCell(app, solution[5]);
  await app.tapButton("Hint, adds 30 seconds");
  await app.advanceTime(ANIMATION_MS);
  await app.captureScreen("mathmaze-play");

  await app.relaunch("/game/mathmaze");
  await app.tapButton("Continue");
  await expect(getBoardCell(app, solution[5])).toHaveAccessibleName(
    /you are here/
  );
});
