/** Holds an immutable snapshot in the form that `useSyncExternalStore` reads. */
export const createStateStore = (initialState) => {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    updateState: (changes) => {
      if (Object.keys(changes).some((key) => changes[key] !== state[key])) {
        state = { ...state, ...changes };
        [...listeners].forEach((listener) => listener());
      }
    },
  };
};
