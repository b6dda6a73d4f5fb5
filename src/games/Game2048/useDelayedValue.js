import { useState } from "react";

import { usePausableTimeout } from "../../hooks/usePausableTimeout";

/** Returns `value` at most `delayMs` late; further changes do not extend the delay. */
export const useDelayedValue = (value, delayMs) => {
  const [delayedValue, setDelayedValue] = useState(value);
  usePausableTimeout(
    () => setDelayedValue(value),
    delayedValue === value ? null : delayMs,
    { restartKey: delayedValue }
  );
  return delayedValue;
};
