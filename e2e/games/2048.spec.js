import { createSample2048Save } from "../../dev/sample2048Save";
import { playMove } from "../moves/2048";
import { expect, test } from "../support/fixtures";

const openBoard = (app, rows) =>
  app.open("/play/2048", {
    hasFakeClock: true,
    records: { "savedGame.2048": createSample2048Save(rows.flat()) },
  });

test("2048 plays by swipes from Game Detail to Result", async ({ app }) => {
  await app.startGame("2048");
  await expect(app.getButton("Finish")).toBeDisabled();
  await app.captureScreen("2048-start");

  for (let moveIndex = 0; moveIndex < 8; moveIndex += 1) {
    await playMove(app, moveIndex);
  }
  const { score } = await app.readSavedG("2048");
  await app.tapButton("Finish");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText(String(score));
  await app.captureScreen("2048-result");
});

test("swipes are not lost while the tiles are still sliding", async ({
  app,
}) => {
  await openBoard(app, [
    [64, 64, 128, 256],
    [0, 0, 0, 0],
    [0, 0, 0, 0],
    [0, 0, 0, 0],
  ]);

  // The clock is paused, so no animation advances between the swipes.
  for (const direction of ["left", "left", "left"]) {
    await app.swipeBoard(direction);
  }

  await expect(app.page.getByLabel("Row 1, column 1: 512")).toBeAttached();
});

test("reaching 2048 celebrates and play continues", async ({ app }) => {
  await openBoard(app, [
    [0, 2, 0, 0],
    [8, 4, 2, 0],
    [16, 32, 64, 128],
    [1024, 1024, 512, 256],
  ]);
  await app.advanceTime(300);
  await app.captureScreen("2048-play");

  await app.tapButton("Left");
  const celebration = app.page.getByTestId("goal-celebration");
  await app.advanceTime(750);
  await expect(celebration).toBeVisible();
  await app.captureScreen("2048-goal");
  await app.advanceTime(2000);
  await expect(celebration).toBeHidden();
  await app.tapButton("Right");

  await expect(app.page.getByLabel("Row 4, column 2: 2048")).toBeAttached();
});

test("a game played through labels ends when no move is left", async ({
  app,
}) => {
  await openBoard(app, [
    [0, 8, 16, 32],
    [2, 4, 8, 64],
    [16, 32, 64, 128],
    [4, 128, 256, 512],
  ]);

  await app.tapButton("Left");
  await expect(app.getText("No moves left")).toBeVisible();
  await app.advanceTime(500);
  await app.captureScreen("2048-end");

  await app.waitForResult();
  await expect(app.getText("Your biggest tile was 512.")).toBeVisible();
});

test("acceptance check 3: 800 over a best of 500 in 2048 celebrates", async ({
  app,
}) => {
  await app.open("/game/2048", {
    scenario: "game-in-progress",
    hasFakeClock: true,
  });
  await app.captureScreen("detail-continue");
  await app.tapButton("Continue");
  await app.tapButton("Finish");
  await app.advanceTime(500);

  await expect(app.page.getByTestId("celebration")).toBeVisible();
  await app.waitForRender();
  await app.advanceTime(900);
  await app.captureScreen("celebration");
  await app.waitForResult();
  await app.captureScreen("result-record");
  await app.tapButton("Home");
  await app.advanceTime(500);
  await expect(app.getButton("2048. Best 800")).toBeVisible();
  await app.captureScreen("home");
});
