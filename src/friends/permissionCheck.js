import { createStateStore } from "./stateStore";

/**
 * Triggers the iOS local-network prompt from the Lobby and reports
 * `isPermissionDenied`. It never closes `link`, which a room may be using.
 */
export const createPermissionCheck = ({ link }) => {
  const { getState, subscribe, updateState } = createStateStore({
    isPermissionDenied: false,
  });
  let unsubscribe = null;
  let stopProbe = null;
  let isAppActive = true;

  const restartProbe = () => {
    stopProbe?.();
    stopProbe = unsubscribe && isAppActive ? link.probePermission() : null;
  };

  return {
    getState,
    subscribe,
    start: () => {
      isAppActive = true;
      unsubscribe ??= link.onPermission(({ isDenied }) =>
        updateState({ isPermissionDenied: isDenied })
      );
      restartProbe();
    },
    close: () => {
      unsubscribe?.();
      unsubscribe = null;
      restartProbe();
    },
    // Sends fail while the prompt is open, and the app is then "inactive".
    handleAppStateChange: (appState) => {
      isAppActive = appState === "active";
      restartProbe();
    },
    handleNetworkChange: restartProbe,
  };
};
