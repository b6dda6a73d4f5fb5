import { expect, test } from "../support/fixtures";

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
  await app.captureScreen("snake-play");
  await app.waitForResult();
  await app.captureScreen("snake-result");

  expect(await app.readRecord("bestScores")).toMatchObject([
    { gameId: "snake", value: 10 },
  ]);
});
