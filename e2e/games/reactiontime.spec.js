import { createBest, createSavedGame } from "../../dev/sampleRecords";
import { createInitialState } from "../../src/games/ReactionTime/game";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";

const POLL_MS = 200;

const tapNearEnd = async (app) => {
  await app.touch.tapPoint(await app.getBoardPoint(0.5, 0.7));
};

/** Advances the fake clock to exactly `delayMs` after the signal next appears. */
const advancePastSignal = async (app, delayMs) => {
  await app.page.evaluate(() => {
    window.signalTime = undefined;
    const observer = new MutationObserver(() => {
      const signal = document.querySelector("[data-testid=signal]");
      if (signal?.style.opacity === "1") {
        window.signalTime = performance.now();
        observer.disconnect();
      }
    });
    observer.observe(document.body, { attributes: true, subtree: true });
  });
  let elapsedMs = NaN;
  while (Number.isNaN(elapsedMs)) {
    await app.advanceTime(POLL_MS);
    elapsedMs = await app.page.evaluate(
      () => performance.now() - window.signalTime
    );
  }
  await app.advanceTime(delayMs - elapsedMs);
};

test("acceptance check 5: a score of 300 ms leaves the best at 250 ms", async ({
  app,
}) => {
  const state = {
    ...createInitialState({ mode: "solo", seed: 1 }),
    phase: "waiting",
    stepsLeft: 120,
    score: 300,
    rounds: [[231], [369], [300]],
  };
  const savedGame = createSavedGame(state, { score: 300 });
  await continueSavedGame(app, "reactiontime", savedGame, {
    bestScores: [createBest("reactiontime", 250)],
  });

  for (const reactionMs of [287, 313]) {
    await advancePastSignal(app, reactionMs);
    await tapNearEnd(app);
    await app.advanceTime(50);
    await expect(app.getText(`${reactionMs} ms`)).toBeVisible();
  }
  await app.advanceTime(400);
  await app.captureScreen("reactiontime-end");
  await app.waitForResult();
  await app.captureScreen("reactiontime-result");

  await expect(app.getText("300 ms")).toBeVisible();
  expect(await app.readRecord("bestScores")).toMatchObject([{ value: 250 }]);
});

test("the third false start loses the game and sets no best", async ({
  app,
}) => {
  await app.startGame("reactiontime", { hasFakeClock: true });
  await app.captureScreen("reactiontime-start");
  await tapNearEnd(app);
  await app.advanceTime(1200);
  await app.captureScreen("reactiontime-play");

  for (const delayMs of [1700, 1700, 300]) {
    await expect(app.getText("Wait…")).toBeVisible();
    await tapNearEnd(app);
    await app.advanceTime(delayMs);
  }
  await app.captureScreen("reactiontime-false-start");
  await app.waitForResult();

  await expect(app.getText("Three false starts ended the game.")).toBeVisible();
  expect((await app.readRecord("bestScores")) ?? []).toEqual([]);
});

test("in a duel each end times its own player while the other finger is down", async ({
  app,
}) => {
  await app.startGame("reactiontime", {
    hasFakeClock: true,
    choices: ["Two players"],
  });
  await tapNearEnd(app);
  await advancePastSignal(app, 240);
  await app.touch.pressFinger(await app.getBoardPoint(0.5, 0.3), 1);
  await app.advanceTime(45);
  await tapNearEnd(app);
  await app.touch.releaseFinger(1);
  await app.advanceTime(500);

  await expect(app.getButton("240 ms You caught it first!")).toBeVisible();
  await expect(app.getButton("285 ms They got there first")).toBeVisible();
  await app.captureScreen("reactiontime-two-players");
  await advancePastSignal(app, POLL_MS);
  await app.captureScreen("reactiontime-signal");
});
