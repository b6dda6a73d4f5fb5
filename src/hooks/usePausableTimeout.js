import { useEffect } from "react";

import { useStableCallback } from "./useStableCallback";

/**
 * Calls `callback` after `delayMs`; a null `delayMs` schedules nothing. The
 * delay starts again after a pause and whenever `restartKey` changes.
 */
export const usePausableTimeout = (
  callback,
  delayMs,
  { isPaused = false, restartKey } = {}
) => {
  const handleTimeout = useStableCallback(callback);
  useEffect(() => {
    if (delayMs === null || isPaused) {
      return undefined;
    }
    const timeoutId = setTimeout(handleTimeout, delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, isPaused, restartKey, handleTimeout]);
};
