import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useTouchGesture } from "../../engine/useTouchGesture";

const FULL_PULL_DISTANCE = 70;

/**
 * Returns a gesture for a view `width` points wide. A finger holds the flipper
 * of the half that it landed on, and pulls the plunger by dragging down.
 */
export const useFlipperGesture = (width, sendCommand, setControl) => {
  const fingers = useSharedValue([]);
  const handlers = useMemo(() => {
    const setFingers = (nextFingers) => {
      "worklet";
      const sides = nextFingers.map((finger) => finger.side);
      fingers.set(nextFingers);
      setControl("isLeftPressed", sides.includes("left"));
      setControl("isRightPressed", sides.includes("right"));
    };
    const onTouchDown = ({ id, x, y }) => {
      "worklet";
      const side = x < width / 2 ? "left" : "right";
      setFingers([...fingers.get(), { id, side, startY: y }]);
      setControl("dragPull", 0);
      sendCommand(side);
    };
    const onTouchMove = ({ id, y }) => {
      "worklet";
      const { startY } = fingers.get().find((finger) => finger.id === id);
      setControl("dragPull", (y - startY) / FULL_PULL_DISTANCE);
    };
    const onTouchUp = ({ id }) => {
      "worklet";
      setFingers(fingers.get().filter((finger) => finger.id !== id));
    };
    return { onTouchDown, onTouchMove, onTouchUp };
  }, [fingers, width, sendCommand, setControl]);
  return useTouchGesture(handlers);
};
