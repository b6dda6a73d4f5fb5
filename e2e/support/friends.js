import { setTimeout as waitRealTime } from "node:timers/promises";

import { expect } from "./fixtures";

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 200;
const REAL_POLL_INTERVAL_MS = 20;

/** Advances the fake clock until `locator` shows; real time passes too, for on-demand modules. */
export const advanceUntilVisible = async (app, locator) => {
  for (let count = 0; count < MAX_POLL_COUNT; count += 1) {
    if (await locator.isVisible()) {
      return;
    }
    await app.advanceTime(POLL_INTERVAL_MS);
    await waitRealTime(REAL_POLL_INTERVAL_MS);
  }
  await expect(locator).toBeVisible();
};

export const waitForText = (app, text) =>
  advanceUntilVisible(app, app.getText(text));

export const tapWhenVisible = async (app, name) => {
  await advanceUntilVisible(app, app.getButton(name));
  await app.tapButton(name);
};

/** Waits for `text` and for the entrance animation, then captures the screen. */
export const captureState = async (app, name, text) => {
  await waitForText(app, text);
  await app.advanceTime(500);
  await app.captureScreen(`friends-${name}`);
};

export const openLobby = (app, scenario) =>
  app.open("/friends", { scenario, hasFakeClock: true });

export const requestRoom = async (app, scenario) => {
  await openLobby(app, scenario);
  await app.tapButton("Join");
  await tapWhenVisible(app, "Maya's room, Connect Four");
};

export const hostMatch = async (app, scenario, gameTitle) => {
  await openLobby(app, scenario);
  await app.page.getByRole("radio", { name: gameTitle }).tap();
  await app.tapButton("Host");
  await tapWhenVisible(app, "Accept");
  await app.playfield.waitFor();
};

/** Taps each of `targets` on the player's turn. */
export const playTurns = async (app, targets) => {
  for (const target of targets) {
    await waitForText(app, "Your turn");
    await target.tap();
    await app.advanceTime(POLL_INTERVAL_MS);
  }
};
