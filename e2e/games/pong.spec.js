import { expect, test } from "../support/fixtures";
import { advanceUntilVisible } from "../support/waiting";

/** Returns the centre of a paddle as a fraction of the board's width. */
const getPaddleFraction = async (app, playerNumber) => {
  const board = await app.page.getByTestId("board").boundingBox();
  const paddle = await app.page
    .getByTestId(`paddle-${playerNumber}`)
    .boundingBox();
  return (paddle.x + paddle.width / 2 - board.x) / board.width;
};

test("acceptance check 4: a first Pong game sets the best and plays no celebration", async ({
  app,
}) => {
  await app.startGame("pong", { hasFakeClock: true });
  await app.captureScreen("pong-start");

  await app.touch.tapPoint(await app.getBoardPoint(0.56, 0.95));
  await app.advanceTime(1600);
  await app.captureScreen("pong-play");
  await app.touch.tapPoint(await app.getBoardPoint(0.02, 0.95));
  await advanceUntilVisible(app, app.page.getByLabel(/: 7\.$/));
  await app.captureScreen("pong-end");
  await app.advanceTime(1500);

  await expect(app.page.getByText("Your first score!")).toBeVisible();
  await expect(app.page.getByTestId("celebration")).toHaveCount(0);
  const [best] = await app.readRecord("bestScores");
  expect(best).toMatchObject({ gameId: "pong", value: 10 });
  await app.waitForResult();
  await app.captureScreen("pong-result");
});

test("two fingers move their own paddles, and neither takes the other's", async ({
  app,
}) => {
  await app.startGame("pong", { hasFakeClock: true, choices: ["Two players"] });
  const { pressFinger, moveFinger } = app.touch;

  await pressFinger(await app.getBoardPoint(0.5, 0.95), 0);
  await pressFinger(await app.getBoardPoint(0.75, 0.05), 1);
  await moveFinger(await app.getBoardPoint(0.25, 0.2), 0);
  await pressFinger(await app.getBoardPoint(0.4, 0.1), 2);
  await app.advanceTime(400);

  expect(await getPaddleFraction(app, 1)).toBeCloseTo(0.25, 1);
  expect(await getPaddleFraction(app, 2)).toBeCloseTo(0.75, 1);
  await app.captureScreen("pong-two-players");
});
