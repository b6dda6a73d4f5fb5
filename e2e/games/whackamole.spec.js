import { createSavedGame } from "../../dev/sampleRecords";
import * as rules from "../../src/games/WhackAMole/game";
import { listHolePoints } from "../moves/whackamole";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";

const COUNTDOWN_MS = 2500;
const OCCUPANT_KINDS = {
  0: "mole",
  4: "golden",
  5: "mole",
  9: "friend",
  10: "mole",
};

/** Returns a save with three seconds left, in which the occupants stay up. */
const createLateSave = () => {
  const state = rules.createInitialState({ seed: 1 });
  return createSavedGame(
    {
      ...state,
      holes: state.holes.map((hole, holeIndex) => ({
        ...hole,
        kind: OCCUPANT_KINDS[holeIndex] ?? null,
        phase: OCCUPANT_KINDS[holeIndex] ? "up" : "empty",
        upSteps: rules.ROUND_STEPS,
      })),
      stepCount: rules.ROUND_STEPS - 360,
      nextSpawnStep: rules.ROUND_STEPS,
      score: 900,
      comboCount: 12,
      hitCount: 40,
    },
    { score: 900, elapsedMs: 42_000 }
  );
};

test("Whack-a-Mole starts on the first mole and continues after a relaunch", async ({
  app,
}) => {
  await app.startGame("whackamole", { hasFakeClock: true });
  await app.captureScreen("whackamole-start");
  await app.tapButton("Row 1, column 2, mole");
  await app.advanceTime(100);
  await expect(app.getButton("Row 1, column 2, bonked")).toBeVisible();
  await app.tapButton("Pause");
  await app.advanceTime(100);

  await app.relaunch("/game/whackamole");
  await app.tapButton("Continue");
  await expect(app.getButton("Row 1, column 2, bonked")).toBeVisible();
  expect(await app.readRecord("savedGame.whackamole")).toMatchObject({
    score: 10,
  });
});

test("Whack-a-Mole takes two fingers at once and plays to Result", async ({
  app,
}) => {
  await continueSavedGame(app, "whackamole", createLateSave());
  await app.advanceTime(COUNTDOWN_MS);
  await app.captureScreen("whackamole-play");
  const [firstPoint, secondPoint, thirdPoint] = await listHolePoints(
    app,
    /, mole$/
  );

  await app.touch.pressFinger(firstPoint, 0);
  await app.touch.pressFinger(secondPoint, 1);
  await app.touch.releaseFinger(0);
  await app.touch.pressFinger(thirdPoint, 2);
  await app.touch.releaseFinger(1);
  await app.touch.releaseFinger(2);
  await app.advanceTime(100);
  await expect(app.getText("990")).toBeVisible();

  await app.advanceTime(2700);
  await expect(app.getText("Time's up!")).toBeVisible();
  await app.captureScreen("whackamole-end");
  await app.waitForResult();
  await expect(app.getText("You bonked 43 moles.")).toBeVisible();
  await app.captureScreen("whackamole-result");
});
