import { createSavedGame } from "../../dev/sampleRecords";
import { createBall, createInitialState } from "../../src/games/Pinball/game";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";

const COUNTDOWN_MS = 2200;

const createBallAt = (x, y, velocityX = 0, velocityY = 0) => ({
  ...createBall(),
  ...{ x, y, velocityX, velocityY, tailX: x, tailY: y },
});

const continueGame = async (app, fields) => {
  const state = {
    ...createInitialState({ seed: 1 }),
    hasEnteredTable: true,
    ...fields,
  };
  const savedGame = createSavedGame(state, { score: state.score });
  await continueSavedGame(app, "pinball", savedGame);
  await app.advanceTime(COUNTDOWN_MS);
};

const readPausedState = async (app) => {
  await app.tapButton("Pause");
  await app.waitForRender();
  return (await app.readRecord("savedGame.pinball")).state;
};

test("a tap launches weakly, and dragging the plunger then puts the same ball in play", async ({
  app,
}) => {
  await app.startGame("pinball", { hasFakeClock: true });
  await app.captureScreen("pinball-start");

  const plunger = await app.getBoardPoint(0.9, 0.8);
  await app.touch.tapPoint(plunger);
  await app.advanceTime(3000);
  await expect(app.getText("Hold longer and try again")).toBeVisible();

  await app.touch.pressFinger(plunger);
  await app.touch.moveFinger({ x: plunger.x, y: plunger.y + 50 });
  await app.advanceTime(100);
  await app.touch.releaseFinger();
  await app.advanceTime(1000);
  await expect(app.getText("Tap left or right to flip")).toBeVisible();
  await expect(app.page.getByLabel("Ball 1 of 3")).toBeVisible();
});

test("two fingers cradle a ball on each flipper, and Pause drops the flippers", async ({
  app,
}) => {
  await continueGame(app, {
    score: 18450,
    multiplier: 3,
    litLanes: [true, false, true],
    droppedTargets: [false, true, false, false],
    balls: [
      createBallAt(30, 250),
      createBallAt(154, 250),
      createBallAt(14, 150, 0, -380),
    ],
  });
  await app.touch.pressFinger(await app.getBoardPoint(0.1, 0.95), 0);
  await app.touch.pressFinger(await app.getBoardPoint(0.8, 0.95), 1);
  await app.advanceTime(1500);
  await app.captureScreen("pinball-play");
  await app.touch.releaseFinger(0);
  await app.touch.releaseFinger(1);

  const { balls, flippers } = await readPausedState(app);
  expect(balls.slice(0, 2).map(({ y }) => Math.abs(y - 289) < 6)).toEqual([
    true,
    true,
  ]);
  expect(flippers).toMatchObject([{ isPressed: false }, { isPressed: false }]);
});

test("losing the third ball leads to Result and sets the best", async ({
  app,
}) => {
  await continueGame(app, {
    score: 12300,
    ballNumber: 3,
    balls: [createBallAt(92, 260)],
  });
  await app.touch.tapPoint(await app.getBoardPoint(0.1, 0.95));
  await app.advanceTime(1000);
  await app.captureScreen("pinball-end");
  await app.waitForResult();
  await app.captureScreen("pinball-result");

  expect(await app.readRecord("bestScores")).toMatchObject([
    { gameId: "pinball", value: 12300 },
  ]);
});
