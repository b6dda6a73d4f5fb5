import { createGame } from "../../src/games/Hangman/game";
import { WORDS } from "../../src/games/Hangman/words";
import { expect, test } from "../support/fixtures";
import { continueWordRun, typeLetters } from "../support/wordGames";

const continueGame = (app, fields) =>
  continueWordRun(app, "hangman", createGame, fields);

test("Hangman plays by touch from Game Detail to Result", async ({ app }) => {
  await app.startGame("hangman", { hasFakeClock: true });
  await app.advanceTime(500);
  await expect(app.getButton("Finish")).toBeDisabled();
  await app.captureScreen("hangman-start");

  await typeLetters(app, "qq");
  await expect(app.getText("You already tried Q")).toBeVisible();
  await expect(app.page.getByLabel("6 balloons left")).toBeVisible();
  await typeLetters(app, new Set((await app.readSavedG("hangman")).answer));
  await app.advanceTime(1250);
  await app.captureScreen("hangman-solved");

  await app.tapButton("Next word");
  await expect(app.page.getByLabel("7 balloons left")).toBeVisible();
  await app.tapButton("Finish");
  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText("60");
  await app.captureScreen("hangman-result");
});

test("the last balloon reveals the word and keeps the points", async ({
  app,
}) => {
  await continueGame(app, {
    answer: "watermelon",
    category: "produce",
    guessedLetters: [..."eaisuw"],
    score: 110,
    solvedCount: 2,
    wordNumber: 3,
  });
  await app.captureScreen("hangman-play");

  await typeLetters(app, "bcdf");
  await app.advanceTime(1500);
  await expect(app.page.getByLabel("watermelon")).toBeVisible();
  await app.captureScreen("hangman-end");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText("110");
});

test("the longest word fits at 320 pt", async ({ app }) => {
  const [longestWord] = [...WORDS].sort(
    (first, second) => second.answer.length - first.answer.length
  );
  await continueGame(app, longestWord);
  await app.setDevice("small");

  const cells = app.page.getByLabel(/^Letter \d+: blank$/);
  await expect(cells).toHaveCount(10);
  const board = await app.page.getByTestId("board").boundingBox();
  const firstCell = await cells.first().boundingBox();
  const lastCell = await cells.last().boundingBox();
  expect(firstCell.width).toBeGreaterThan(22);
  expect(firstCell.x).toBeGreaterThan(board.x);
  expect(lastCell.x + lastCell.width).toBeLessThan(board.x + board.width);
});
