import { createSavedGame } from "../../dev/sampleRecords";
import { createBall } from "../../src/engine/paddle";
import * as rules from "../../src/games/BrickBreaker/game";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";
import { advanceUntilVisible } from "../support/waiting";

const COUNTDOWN_MS = 2250;

const createMovingBall = (x, y, velocityX, velocityY) => ({
  ...createBall(x, y),
  velocityX,
  velocityY,
});

const continueGame = async (app, fields) => {
  const state = {
    ...rules.createInitialState({ seed: 1 }),
    phase: "play",
    ...fields,
  };
  const savedGame = createSavedGame(state, { score: state.score });
  await continueSavedGame(app, "brickbreaker", savedGame);
  await app.advanceTime(COUNTDOWN_MS);
};

test("Brick Breaker is played by touch from Game Detail to Result", async ({
  app,
}) => {
  await app.startGame("brickbreaker", { hasFakeClock: true });
  await app.captureScreen("brickbreaker-start");
  const center = await app.getBoardPoint(0.5, 0.95);
  const corner = await app.getBoardPoint(0.02, 0.95);

  for (const remainingLives of ["2 lives", "1 life", "0 lives"]) {
    await advanceUntilVisible(app, app.getText("Drag, then let go!"));
    await app.touch.pressFinger(center);
    await app.advanceTime(500);
    await app.touch.releaseFinger();
    await app.advanceTime(50);
    await app.touch.tapPoint(corner);
    await advanceUntilVisible(app, app.page.getByLabel(remainingLives));
  }
  await app.captureScreen("brickbreaker-end");
  await app.waitForResult();
  await app.captureScreen("brickbreaker-result");

  await expect(app.getText("You reached stage 1 of 20.")).toBeVisible();
  const [best] = await app.readRecord("bestScores");
  expect(best.value).toBeGreaterThan(0);
});

test("a continued game keeps its stage, lives and combo", async ({ app }) => {
  await continueGame(app, {
    ...rules.createStageFields(17),
    score: 24_380,
    lifeCount: 5,
    comboCount: 12,
    balls: [
      createMovingBall(30, 130, -40, -50),
      createMovingBall(60, 134, 45, -45),
      createMovingBall(44, 104, 10, -70),
    ],
    powerUps: [
      { kind: "wide", x: 12, y: 60 },
      { kind: "multiball", x: 52, y: 84 },
      { kind: "slow", x: 72, y: 76 },
      { kind: "life", x: 92, y: 66 },
    ],
    effectSteps: { wide: 1200, slow: 600 },
  });
  await app.advanceTime(250);

  await expect(app.getText("Stage 18 of 20")).toBeVisible();
  await expect(app.page.getByLabel("5 lives")).toBeVisible();
  await expect(app.page.getByText(/^Combo 1\d ×3$/)).toBeVisible();
  await app.captureScreen("brickbreaker-play");
});

test("the last brick leads to the next picture", async ({ app }) => {
  const { bricks } = rules.createStageFields(0);
  await continueGame(app, {
    bricks: bricks.map((hitPoints, cell) => Number(cell === 71)),
    brickCount: 1,
    balls: [createMovingBall(52, 90, 0, -90)],
  });

  await advanceUntilVisible(app, app.getText("Stage clear!"));
  await app.advanceTime(250);
  await app.captureScreen("brickbreaker-cleared");
  await advanceUntilVisible(app, app.getText("Fish"));
});
