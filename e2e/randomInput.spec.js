import {
  createGenerator,
  getRandomInRange,
  getRandomItem,
  shuffleItems,
} from "../src/engine/random";

import { DEVICES } from "./support/devices";
import { expect, test } from "./support/fixtures";
import { GAME_IDS } from "./support/games";

const SEED = Number(process.env.RANDOM_INPUT_SEED ?? 1);

const getRandomPoint = async ({ app, generator }) => {
  const box = await app.playfield.boundingBox();
  return {
    x: box.x + getRandomInRange(generator, 0, box.width),
    y: box.y + getRandomInRange(generator, 0, box.height),
  };
};

// A game that has just ended does not pause.
const resumeGame = async (app) => {
  const resumeButton = app.getButton("Resume");
  await resumeButton
    .or(app.page.getByRole("button", { name: "Pause", disabled: true }))
    .waitFor();
  if (await resumeButton.isVisible()) {
    await resumeButton.tap();
  }
};

const ACTIONS = {
  tap: async (context) => {
    for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
      await context.app.touch.tapPoint(await getRandomPoint(context));
    }
  },
  swipe: async (context) =>
    context.app.touch.dragFinger(
      await getRandomPoint(context),
      await getRandomPoint(context),
      3
    ),
  wait: ({ app }) => app.advanceTime(1200),
  pause: async ({ app }) => {
    await app.page.keyboard.press("Escape");
    await resumeGame(app);
  },
  background: async ({ app }) => {
    await app.setVisibility(false);
    await app.setVisibility(true);
    await resumeGame(app);
  },
  relaunch: async ({ app, gameId }) => {
    await app.setVisibility(false);
    await app.relaunch(`/play/${gameId}`);
  },
  resize: ({ app, generator }) =>
    app.setDevice(getRandomItem(generator, Object.keys(DEVICES))),
};

const ACTION_NAMES = [
  ...Array(5).fill("tap"),
  ...Array(3).fill("swipe"),
  ...Array(2).fill("wait"),
  "pause",
  "background",
  "relaunch",
  "resize",
];

/** Leaves a finished game through Result, so that input always meets a live one. */
const ensurePlaying = async (app) => {
  await app.playfield
    .or(app.getButton("Play again"))
    .or(app.page.getByTestId("celebration"))
    .waitFor();
  if (
    !(await app.playfield.isVisible()) ||
    (await app.getButton("Pause").isDisabled())
  ) {
    await app.waitForResult();
    await app.tapButton("Play again");
    await app.playfield.waitFor();
  }
};

for (const [gameIndex, gameId] of GAME_IDS.entries()) {
  test(`${gameId} survives random input`, async ({ app }) => {
    const generator = createGenerator(SEED * 100 + gameIndex);
    await app.open(`/play/${gameId}`, { seed: SEED, hasFakeClock: true });

    for (const actionName of shuffleItems(generator, ACTION_NAMES)) {
      await ensurePlaying(app);
      await test.step(actionName, () =>
        ACTIONS[actionName]({ app, generator, gameId })
      );
      await app.advanceTime(100);
    }

    await ensurePlaying(app);
    await app.tapButton("Pause");
    await expect(app.getButton("Resume")).toBeVisible();
    const sessionIds = ((await app.readRecord("sessions")) ?? []).map(
      ({ id }) => id
    );
    expect(sessionIds).toEqual([...new Set(sessionIds)]);
  });
}
