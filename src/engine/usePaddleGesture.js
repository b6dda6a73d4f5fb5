import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useTouchGesture } from "./useTouchGesture";

/**
 * Returns a gesture that calls the worklets `onDrag(paddleIndex, x)`, with `x`
 * in game units, and optionally `onRelease()` when no finger is left. A finger
 * that lands above `dividerY` (in points) belongs to paddle 1 until it lifts,
 * and any other to paddle 0. Each paddle follows its earliest finger only.
 */
export const usePaddleGesture = ({
  scale,
  dividerY = -Infinity,
  onDrag,
  onRelease,
}) => {
  const fingers = useSharedValue([]);
  const callbacks = useMemo(() => {
    const onTouchMove = ({ id, x }) => {
      "worklet";
      const finger = fingers.get().find((other) => other.id === id);
      const earliestFinger = fingers
        .get()
        .find((other) => other.paddleIndex === finger.paddleIndex);
      if (earliestFinger.id === id) {
        onDrag(finger.paddleIndex, x / scale);
      }
    };
    const onTouchDown = (touch) => {
      "worklet";
      const paddleIndex = touch.y < dividerY ? 1 : 0;
      fingers.set([...fingers.get(), { id: touch.id, paddleIndex }]);
      onTouchMove(touch);
    };
    const onTouchUp = ({ id }) => {
      "worklet";
      fingers.set(fingers.get().filter((finger) => finger.id !== id));
      if (fingers.get().length === 0) {
        onRelease?.();
      }
    };
    return { onTouchDown, onTouchMove, onTouchUp };
  }, [fingers, scale, dividerY, onDrag, onRelease]);
  return useTouchGesture(callbacks);
};
