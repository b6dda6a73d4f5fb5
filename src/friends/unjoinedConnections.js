const MAX_CONNECTION_COUNT = 4;
const JOIN_TIMEOUT_MS = 5000;

/** Limits the number and lifetime of connections that have not sent `join`. */
export const createUnjoinedConnections = (link) => {
  const timers = new Map();

  /** Returns whether `connectionId` was being tracked. */
  const remove = (connectionId) => {
    clearTimeout(timers.get(connectionId));
    return timers.delete(connectionId);
  };

  const disconnect = (connectionId, lastMessage) => {
    remove(connectionId);
    link.disconnect(connectionId, lastMessage);
  };

  return {
    add: (connectionId) => {
      if (timers.size >= MAX_CONNECTION_COUNT) {
        link.disconnect(connectionId);
        return;
      }
      timers.set(
        connectionId,
        setTimeout(() => disconnect(connectionId), JOIN_TIMEOUT_MS)
      );
    },
    remove,
    disconnectAll: (lastMessage) =>
      [...timers.keys()].forEach((connectionId) =>
        disconnect(connectionId, lastMessage)
      ),
  };
};
