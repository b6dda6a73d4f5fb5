/** A restartable timeout that can account for time spent with timers stopped. */
export const createDeadline = (onExpire) => {
  let timer = null;
  let expiresAt = null;

  const cancel = () => {
    clearTimeout(timer);
    expiresAt = null;
  };

  const expire = () => {
    cancel();
    onExpire();
  };

  const start = (durationMs) => {
    cancel();
    expiresAt = Date.now() + durationMs;
    timer = setTimeout(expire, durationMs);
  };

  const checkElapsedTime = () => {
    if (expiresAt === null) {
      return;
    }
    const remainingMs = expiresAt - Date.now();
    if (remainingMs > 0) {
      start(remainingMs);
    } else {
      expire();
    }
  };

  return { start, cancel, checkElapsedTime };
};
