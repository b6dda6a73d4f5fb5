import { createSavedGame } from "../../dev/sampleRecords";
import { advanceState, createInitialState } from "../../src/games/Snake/game";
import { selectDirection } from "../../test/games/Snake/autopilot";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";

test("acceptance check 1: Snake runs offline on a fresh install and saves its score", async ({
  app,
}) => {
  await app.startGame("snake", { hasFakeClock: true });
  await app.page.context().setOffline(true);
  await app.captureScreen("snake-start");

  await app.tapButton("Right");
  await app.advanceTime(1100);
  await app.swipeBoard("down");
  await app.advanceTime(400);
  await expect(app.page.getByLabel("1 apple")).toBeVisible();
  await app.waitForResult();
  await app.captureScreen("snake-result");

  expect(await app.readRecord("bestScores")).toMatchObject([
    { gameId: "snake", value: 10 },
  ]);
});

test("a continued game keeps its apples and ends at the wall", async ({
  app,
}) => {
  const state = createInitialState({ seed: 1 });
  while (state.fruitCount < 15) {
    advanceState(state, { commands: [selectDirection(state)] });
  }
  const savedGame = createSavedGame(
    { ...state, events: [] },
    { score: state.score }
  );
  await continueSavedGame(app, "snake", savedGame);
  await expect(app.page.getByLabel("15 apples")).toBeVisible();
  const countdown = app.page.getByTestId("countdown");
  while (await countdown.isVisible()) {
    await app.advanceTime(250);
  }
  await app.captureScreen("snake-play");

  // Game Play deletes the save when the game ends.
  while (await app.readRecord("savedGame.snake")) {
    await app.advanceTime(250);
  }
  await app.captureScreen("snake-end");
  await app.waitForResult();
  await expect(app.page.getByText(/^You ate \d+ apples/)).toBeVisible();
});
