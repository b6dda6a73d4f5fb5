import { useState } from "react";

import { usePausableTimeout } from "./usePausableTimeout";

const GUARD_DURATION_MS = 250;
const GUARD_STYLE = { pointerEvents: "none" };

/**
 * Returns a style that blocks touches briefly after `value` changes, so that the
 * second tap of a double tap misses a control that has just replaced another.
 */
export const useDoubleTapGuard = (value) => {
  const [settledValue, setSettledValue] = useState(value);
  const isGuarding = value !== settledValue;
  usePausableTimeout(
    () => setSettledValue(value),
    isGuarding ? GUARD_DURATION_MS : null,
    { restartKey: value }
  );
  return isGuarding ? GUARD_STYLE : null;
};
