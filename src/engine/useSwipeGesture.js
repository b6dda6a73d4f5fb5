import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

const SWIPE_DISTANCE = 18;

const getDirection = (deltaX, deltaY) => {
  "worklet";
  if (Math.abs(deltaX) > Math.abs(deltaY)) {
    return deltaX > 0 ? "right" : "left";
  }
  return deltaY > 0 ? "down" : "up";
};

/**
 * Returns a gesture that calls the worklet `onSwipe(direction)` as soon as the
 * finger has travelled far enough. With `isContinuous`, each change of direction
 * within one touch is another swipe.
 */
export const useSwipeGesture = (onSwipe, { isContinuous = false } = {}) => {
  const anchor = useSharedValue({ x: 0, y: 0, direction: null });
  return useMemo(() => {
    const handleMove = ({ absoluteX: x, absoluteY: y }) => {
      "worklet";
      const previous = anchor.get();
      const deltaX = x - previous.x;
      const deltaY = y - previous.y;
      if (Math.hypot(deltaX, deltaY) < SWIPE_DISTANCE) {
        return;
      }
      const direction = getDirection(deltaX, deltaY);
      anchor.set({ x, y, direction });
      if (
        previous.direction === null ||
        (isContinuous && direction !== previous.direction)
      ) {
        onSwipe(direction);
      }
    };
    return Gesture.Pan()
      .minDistance(SWIPE_DISTANCE / 2)
      .onBegin((event) => {
        "worklet";
        anchor.set({ x: event.absoluteX, y: event.absoluteY, direction: null });
      })
      .onStart(handleMove)
      .onUpdate(handleMove)
      .onEnd(handleMove);
  }, [anchor, onSwipe, isContinuous]);
};
