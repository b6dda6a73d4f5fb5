const SLICE_MS = 250;
const TIMEOUT_MS = 60_000;

/** Advances the app's clock until `locator` is visible. */
export const advanceUntilVisible = async (app, locator) => {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += SLICE_MS) {
    await app.advanceTime(SLICE_MS);
    if (await locator.isVisible()) {
      return;
    }
  }
  throw new Error(`${locator} is not visible after ${TIMEOUT_MS} ms`);
};
