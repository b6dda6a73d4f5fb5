import { setTimeout as waitRealTime } from "node:timers/promises";

const SLICE_MS = 250;
const TIMEOUT_MS = 60_000;

/**
 * Advances the app's clock until `locator` is visible. `realDelayMs` passes after
 * each slice, for work that the fake clock does not drive, such as loading a module.
 */
export const advanceUntilVisible = async (
  app,
  locator,
  { realDelayMs = 0 } = {}
) => {
  for (let elapsedMs = 0; !(await locator.isVisible()); elapsedMs += SLICE_MS) {
    if (elapsedMs >= TIMEOUT_MS) {
      throw new Error(`${locator} is not visible after ${TIMEOUT_MS} ms`);
    }
    await app.advanceTime(SLICE_MS);
    await waitRealTime(realDelayMs);
  }
};
