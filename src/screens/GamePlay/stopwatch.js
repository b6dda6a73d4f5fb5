/** Creates a stopped stopwatch; it uses the monotonic clock, which the player cannot change. */
export const createStopwatch = (initialMs) => {
  let accumulatedMs = initialMs;
  let startTime = null;

  const getElapsedMs = () =>
    accumulatedMs + (startTime === null ? 0 : performance.now() - startTime);

  return {
    getElapsedMs,
    start: () => {
      startTime ??= performance.now();
    },
    stop: () => {
      accumulatedMs = getElapsedMs();
      startTime = null;
    },
    addTime: (durationMs) => {
      accumulatedMs += durationMs;
    },
  };
};
