import { advanceUntilVisible } from "./waiting";

const MOVE_DELIVERY_MS = 250;
// The room screens and the simulated friend load on demand, in real time.
const WAIT_OPTIONS = { realDelayMs: 20 };

export const waitForText = (app, text) =>
  advanceUntilVisible(app, app.getText(text), WAIT_OPTIONS);

export const tapWhenVisible = async (app, name) => {
  await advanceUntilVisible(app, app.getButton(name), WAIT_OPTIONS);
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
    await app.advanceTime(MOVE_DELIVERY_MS);
  }
};
