import { setTimeout as waitRealTime } from "node:timers/promises";

const DRAG_STEP_COUNT = 6;
// Chromium treats a release in motion as a fling, and drops the tap that follows one.
const RELEASE_DELAY_MS = 100;

/**
 * Sends raw touches, with any number of fingers, through the DevTools `session`.
 * A tap keeps its finger down for `tapDurationMs`.
 */
export const createTouch = (session, tapDurationMs = 0) => {
  const fingers = new Map();
  let hasJustMoved = false;
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  const setFinger = (type, { x, y }, id) => {
    fingers.set(id, { x, y, id });
    hasJustMoved = type === "touchMove";
    return dispatchTouch(type, [...fingers.values()]);
  };

  const pressFinger = (point, id = 0) => setFinger("touchStart", point, id);
  const moveFinger = (point, id = 0) => setFinger("touchMove", point, id);
  const releaseFinger = async (id = 0) => {
    if (hasJustMoved) {
      await waitRealTime(RELEASE_DELAY_MS);
    }
    const finger = fingers.get(id);
    fingers.delete(id);
    return dispatchTouch("touchEnd", [finger]);
  };

  return {
    pressFinger,
    moveFinger,
    releaseFinger,
    tapPoint: async (point) => {
      await pressFinger(point);
      await waitRealTime(tapDurationMs);
      await releaseFinger();
    },
    dragFinger: async (from, to, stepCount = DRAG_STEP_COUNT) => {
      await pressFinger(from);
      for (let step = 1; step <= stepCount; step += 1) {
        await moveFinger({
          x: from.x + ((to.x - from.x) * step) / stepCount,
          y: from.y + ((to.y - from.y) * step) / stepCount,
        });
      }
      await releaseFinger();
    },
  };
};
