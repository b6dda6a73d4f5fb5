const createEvent = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
};

/** Creates the events of a LanLink: its public `on…` calls and their emitters. */
export const createLinkEvents = () => {
  const connect = createEvent();
  const message = createEvent();
  const disconnect = createEvent();
  const error = createEvent();
  const permission = createEvent();
  return {
    subscriptions: {
      onConnect: connect.subscribe,
      onMessage: message.subscribe,
      onDisconnect: disconnect.subscribe,
      onError: error.subscribe,
      onPermission: permission.subscribe,
    },
    emitConnect: connect.emit,
    emitMessage: message.emit,
    emitDisconnect: disconnect.emit,
    emitError: error.emit,
    emitPermission: permission.emit,
  };
};
