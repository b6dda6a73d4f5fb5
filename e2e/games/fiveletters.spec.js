import { createGame } from "../../src/games/FiveLetters/game";
import { expect, test } from "../support/fixtures";
import {
  continueWordRun,
  getLetterKey,
  typeLetters,
} from "../support/wordGames";

const FLIP_WAIT_MS = 1100;

const submitGuess = async (app, word) => {
  await typeLetters(app, word);
  await app.tapButton("Enter");
  await app.advanceTime(FLIP_WAIT_MS);
};

const continueGame = (app, fields) =>
  continueWordRun(app, "fiveletters", createGame, fields);

test("Five Letters plays by touch from Game Detail to Result", async ({
  app,
}) => {
  await app.startGame("fiveletters", { hasFakeClock: true });
  await expect(app.getButton("Finish")).toBeDisabled();
  await app.captureScreen("fiveletters-start");

  await submitGuess(app, "stare");
  await submitGuess(app, (await app.readSavedG("fiveletters")).answer);
  await app.advanceTime(500);
  await expect(app.getText("1 word found!")).toBeVisible();
  await app.captureScreen("fiveletters-solved");

  await app.tapButton("Next word");
  await expect(app.getButton("S")).toBeVisible();
  await expect(app.page.getByLabel("Row 1, column 1: empty")).toBeVisible();
  await app.tapButton("Finish");
  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText("80");
  await app.captureScreen("fiveletters-result");
});

test("an unknown word costs nothing, and a miss reveals the word and keeps the points", async ({
  app,
}) => {
  await continueGame(app, {
    answer: "float",
    guesses: ["shine", "curly", "balsa", "allot", "bloat"],
    draft: "glo",
    score: 140,
    solvedCount: 2,
    wordNumber: 3,
  });
  await expect(getLetterKey(app, "l")).toHaveAccessibleName("L, Right spot");
  await app.captureScreen("fiveletters-play");

  await typeLetters(app, "az");
  await app.tapButton("Enter");
  await expect(app.getText("Not in our word list")).toBeVisible();
  await app.tapButton("Delete");
  await submitGuess(app, "t");
  await app.advanceTime(500);
  await expect(app.page.getByLabel("float", { exact: true })).toBeVisible();
  await app.captureScreen("fiveletters-end");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText("140");
});

test("a relaunch keeps the typed letters, and a restart draws a new word", async ({
  app,
}) => {
  await app.startGame("fiveletters");
  await typeLetters(app, "a");
  const { answer } = await app.readSavedG("fiveletters");

  await app.relaunch("/game/fiveletters");
  await app.tapButton("Continue");
  await expect(app.page.getByLabel("Row 1, column 1: A")).toBeVisible();

  await app.tapButton("Pause");
  await app.tapButton("Restart");
  await app.tapButton("Restart");
  await typeLetters(app, "b");
  const restartedG = await app.readSavedG("fiveletters");
  expect(restartedG.draft).toBe("b");
  expect(restartedG.answer).not.toBe(answer);
});
