import { playMove } from "../moves/2048";
import { expect, test } from "../support/fixtures";

test("2048 plays by swipes from Game Detail to Result", async ({ app }) => {
  await app.startGame("2048");
  await expect(app.getButton("Finish")).toBeDisabled();
  await app.captureScreen("2048-start");

  for (let moveIndex = 0; moveIndex < 30; moveIndex += 1) {
    await playMove(app, moveIndex);
  }
  await app.advanceTime(300);
  await app.captureScreen("2048-play");
  const { score } = await app.readSavedG("2048");
  await app.tapButton("Finish");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText(String(score));
  await app.captureScreen("2048-result");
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
