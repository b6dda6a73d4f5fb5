const WINDOW_MS = 1000;

/**
 * Returns `tryAcquire(source)`, which is true at most `maxPerSecond` times in
 * each one-second window for each of at most `maxSourceCount` sources.
 */
export const createRateLimiter = ({ maxPerSecond, maxSourceCount = 1 }) => {
  const counts = new Map();
  let windowStart = -Infinity;

  return (source) => {
    const now = Date.now();
    // The absolute value keeps a clock set backwards from extending the window.
    if (Math.abs(now - windowStart) >= WINDOW_MS) {
      windowStart = now;
      counts.clear();
    }
    if (!counts.has(source) && counts.size >= maxSourceCount) {
      return false;
    }
    const count = (counts.get(source) ?? 0) + 1;
    counts.set(source, count);
    return count <= maxPerSecond;
  };
};
