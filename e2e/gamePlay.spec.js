import { createSample2048Save } from "../dev/sample2048Save";
import { createBest } from "../dev/sampleRecords";

import { expect, test } from "./support/fixtures";

test("Pause gives the rules again", async ({ app }) => {
  await app.open("/play/2048", { scenario: "game-in-progress" });
  await app.tapButton("Pause");
  await app.advanceTime(300);
  await app.captureScreen("pause");
  await app.tapButton("How to play");
  await expect(
    app.getText("Keep your biggest tile in a corner.")
  ).toBeVisible();
  await app.advanceTime(300);
  await app.captureScreen("pause-help");
});

test("Restart asks before it drops a game in progress", async ({ app }) => {
  await app.open("/play/2048", { scenario: "game-in-progress" });
  await app.tapButton("Pause");
  await app.tapButton("Restart");
  await app.advanceTime(300);
  await app.captureScreen("pause-restart");
  await app.tapButton("Restart");
  await expect(app.page.getByLabel("Score 0")).toBeVisible();
});

test("Play asks before it replaces a saved game", async ({ app }) => {
  await app.open("/game/2048", { scenario: "game-in-progress" });
  await app.tapButton("Play");
  await app.advanceTime(300);
  await app.captureScreen("detail-replace");
  await app.tapButton("New game");
  await expect(app.page.getByLabel("Score 0")).toBeVisible();
});

test("a real-time game sent to the background continues after a relaunch", async ({
  app,
}) => {
  await app.startGame("snake", { hasFakeClock: true });
  await app.tapButton("Right");
  await app.advanceTime(1100);
  await app.setVisibility(false);
  await expect(app.getButton("Resume")).toBeVisible();

  await app.relaunch("/game/snake");
  await app.tapButton("Continue");
  await expect(app.page.getByTestId("countdown")).toBeVisible();
  await expect(app.page.getByLabel("Score 10")).toBeVisible();
  await app.advanceTime(300);
  await app.captureScreen("countdown");
});

test("a failed write shows the toast and still reaches Result", async ({
  app,
}) => {
  await app.startGame("snake", {
    scenario: "failing-write",
    hasFakeClock: true,
  });
  await app.tapButton("Up");
  await app.waitForResult();
  await expect(app.page.getByRole("alert")).toHaveText("Couldn't save score");
  await app.captureScreen("toast");
});

test("a save that makes its game throw leads to a new game", async ({
  app,
  pageErrors,
}) => {
  await app.open("/play/2048", { scenario: "broken-save" });
  await expect(app.getText("Oops!")).toBeVisible();
  // React logs the error that the boundary caught.
  pageErrors.length = 0;
  await app.captureScreen("problem-error");
  await app.tapButton("New game");
  await expect(app.playfield).toBeVisible();
});

test("with Reduce Motion a record still celebrates and reaches Result", async ({
  app,
}) => {
  await app.page.emulateMedia({ reducedMotion: "reduce" });
  await app.open("/play/2048", {
    records: {
      bestScores: [createBest("2048", 500)],
      "savedGame.2048": createSample2048Save(),
    },
  });
  await app.tapButton("Finish");
  await expect(app.page.getByTestId("celebration")).toBeVisible();
  await expect(app.getButton("Play again")).toBeVisible();
});

test("with Reduce Motion nothing keeps moving on a playfield", async ({
  app,
}) => {
  await app.page.emulateMedia({ reducedMotion: "reduce" });
  await app.startGame("hangman");
  await expect
    .poll(() =>
      app.page.evaluate(
        () =>
          document
            .getAnimations()
            .filter(({ playState }) => playState === "running").length
      )
    )
    .toBe(0);
});
