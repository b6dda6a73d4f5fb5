import { createSavedGame } from "../../dev/sampleRecords";
import { createInitialState } from "../../src/games/Simon/game";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";
import { advanceUntilVisible } from "../support/waiting";

const COUNTDOWN_MS = 2500;

const getPadCenter = async (app, name) => {
  const { x, y, width, height } = await app.getButton(name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const tapPad = async (app, name) => {
  await app.touch.tapPoint(await getPadCenter(app, name));
  await app.advanceTime(50);
};

test("Simon is played by touch from Game Detail to Result", async ({ app }) => {
  await app.startGame("simon", { hasFakeClock: true });
  await app.captureScreen("simon-start");

  await tapPad(app, "Green clover");
  await expect(app.getText("Watch")).toBeVisible();
  await advanceUntilVisible(app, app.getText("Your turn"));
  await tapPad(app, "Yellow star");
  await expect(app.getText("Well done!")).toBeVisible();
  await advanceUntilVisible(app, app.getText("Your turn"));
  await tapPad(app, "Red heart");
  await expect(app.getText("Oops!")).toBeVisible();
  await app.advanceTime(400);
  await app.captureScreen("simon-end");
  await app.waitForResult();
  await app.captureScreen("simon-result");

  expect(await app.readRecord("bestScores")).toMatchObject([
    { gameId: "simon", value: 1 },
  ]);
});

test("a continued game replays its sequence and accepts overlapping fingers", async ({
  app,
}) => {
  const state = {
    ...createInitialState({ seed: 1 }),
    sequence: [1, 0, 3, 3, 2],
    score: 4,
  };
  await continueSavedGame(app, "simon", createSavedGame(state, { score: 4 }));
  await app.advanceTime(COUNTDOWN_MS);
  const light = app.page.getByTestId("light-heart");
  while ((await light.evaluate((element) => element.style.opacity)) !== "1") {
    await app.advanceTime(50);
  }
  await app.captureScreen("simon-play");
  await advanceUntilVisible(app, app.getText("Your turn"));

  await app.touch.pressFinger(await getPadCenter(app, "Red heart"), 0);
  await app.touch.pressFinger(await getPadCenter(app, "Green clover"), 1);
  await app.advanceTime(50);

  await expect(app.page.getByLabel("Round 5: 2 of 5")).toBeVisible();
  await expect(app.page.getByTestId("light-clover")).toHaveCSS("opacity", "1");
});
