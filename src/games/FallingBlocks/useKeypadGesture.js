import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useTouchGesture } from "../../engine/useTouchGesture";

import { INITIAL_CONTROLS } from "./game";

/**
 * Returns a gesture for `pad`, drawn at `scale` points a unit. Each finger sends
 * the command of the key under it on touch-down, and holds it if it is a control.
 */
export const useKeypadGesture = (pad, scale, sendCommand, setControl) => {
  const commandsById = useSharedValue({});
  const callbacks = useMemo(() => {
    const { centers, keySize } = pad;
    const setHeld = (command, isHeld) => {
      "worklet";
      if (command in INITIAL_CONTROLS) {
        setControl(command, isHeld);
      }
    };
    return {
      onTouchDown: ({ id, x, y }) => {
        "worklet";
        const command = Object.keys(centers).find(
          (name) =>
            Math.abs(x / scale - centers[name][0]) <= keySize / 2 &&
            Math.abs(y / scale - centers[name][1]) <= keySize / 2
        );
        commandsById.set({ ...commandsById.get(), [id]: command });
        if (command) {
          sendCommand(command);
          setHeld(command, true);
        }
      },
      onTouchUp: ({ id }) => {
        "worklet";
        setHeld(commandsById.get()[id], false);
      },
    };
  }, [pad, scale, sendCommand, setControl, commandsById]);
  return useTouchGesture(callbacks);
};
