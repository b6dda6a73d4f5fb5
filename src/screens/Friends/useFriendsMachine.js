import { useFocusEffect } from "expo-router";
import { useCallback, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useServices } from "../../hooks/useServices";

/**
 * Runs the state machine from `createMachine(link)` while the screen has focus,
 * and tells it about changes of app state and network.
 */
export const useFriendsMachine = (createMachine) => {
  const { lanLink, network } = useServices();
  const [machine] = useState(() => createMachine(lanLink));
  const [isWifiConnected, setIsWifiConnected] = useState(true);
  const state = useSyncExternalStore(machine.subscribe, machine.getState);

  useFocusEffect(
    useCallback(() => {
      machine.start();
      // The machines distinguish "inactive" from "background"; useAppStateChange does not.
      const appStateSubscription = AppState.addEventListener(
        "change",
        machine.handleAppStateChange
      );
      let isFirstReading = true;
      const stopWatching = network.watchWifi((isConnected) => {
        setIsWifiConnected(isConnected);
        if (!isFirstReading) {
          machine.handleNetworkChange();
        }
        isFirstReading = false;
      });
      return () => {
        stopWatching();
        appStateSubscription.remove();
        machine.close();
      };
    }, [machine, network])
  );

  return { machine, state, isWifiConnected };
};
