import { createGame } from "../../src/games/FiveLetters/game";
import { listCenters } from "../support/centers";
import { expect, test } from "../support/fixtures";
import {
  continueWordRun,
  getLetterKey,
  typeLetters,
} from "../support/wordGames";

// Each letter's timer starts after a commit, which needs a slice of the fake clock.
const FLIP_WAIT_MS = 1250;
const ROUND_CARD_WAIT_MS = 750;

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
  await typeLetters(app, (await app.readSavedG("fiveletters")).answer);
  await app.tapButton("Enter");
  await app.advanceTime(500);
  await expect(app.getText("80")).toBeHidden();
  await expect(app.getButton("Finish")).toBeDisabled();
  await app.advanceTime(FLIP_WAIT_MS + ROUND_CARD_WAIT_MS);
  await expect(app.getText("80")).toBeVisible();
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
  await expect(
    app.page.getByLabel("column 5: empty, T goes here")
  ).toBeVisible();
  await app.captureScreen("fiveletters-play");

  await typeLetters(app, "az");
  await expect(app.getText("Not in our word list")).toBeVisible();
  await app.tapButton("Enter");
  await app.tapButton("Delete");
  await submitGuess(app, "t");
  await app.advanceTime(ROUND_CARD_WAIT_MS);
  await expect(app.page.getByLabel("float", { exact: true })).toBeVisible();
  await app.captureScreen("fiveletters-end");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText("140");
});

test("overlapping taps both type, a relaunch keeps the letters, and a restart draws a new word", async ({
  app,
}) => {
  await app.startGame("fiveletters");
  const [pointOfP, pointOfA] = await listCenters(
    getLetterKey(app, "a").or(getLetterKey(app, "p"))
  );
  await app.touch.pressFinger(pointOfA, 0);
  await app.touch.pressFinger(pointOfP, 1);
  await app.touch.releaseFinger(0);
  await app.touch.releaseFinger(1);
  await expect(app.page.getByLabel("Row 1, column 2: P")).toBeVisible();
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
