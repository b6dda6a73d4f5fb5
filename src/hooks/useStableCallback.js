import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * Returns a function of constant identity that calls the latest `callback`,
 * for memoised children and for `scheduleOnRN` in gestures.
 */
export const useStableCallback = (callback) => {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
};
