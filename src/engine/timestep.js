"worklet";

export const STEPS_PER_SECOND = 120;
export const STEP_SECONDS = 1 / STEPS_PER_SECOND;
export const STEP_MS = 1000 / STEPS_PER_SECOND;

// After a longer stall the game loses time instead of jumping ahead.
const MAX_FRAME_MS = 100;

export const convertMsToSteps = (durationMs) =>
  Math.round(durationMs / STEP_MS);

/**
 * Runs the steps of `advanceState` that are due after a frame of `frameMs`, and
 * returns the remainder to pass as `remainderMs` with the next frame. The first
 * step consumes `input.commands`.
 */
export const advanceFrame = (
  advanceState,
  state,
  input,
  frameMs,
  remainderMs
) => {
  const dueMs = Math.min(frameMs, MAX_FRAME_MS) + remainderMs;
  // Rounding keeps the step count steady when frame times jitter around 1/60 s.
  const stepCount = convertMsToSteps(dueMs);
  for (let step = 0; step < stepCount; step += 1) {
    advanceState(state, input);
    input.commands.length = 0;
  }
  return dueMs - stepCount * STEP_MS;
};
