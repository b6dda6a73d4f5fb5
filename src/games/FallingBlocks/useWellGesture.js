import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";

import { STEP_MS } from "../../engine/timestep";
import { useTouchGesture } from "../../engine/useTouchGesture";

import { createSwipe, endSwipe, moveSwipe } from "./swipe";

/** Each finger has its own swipe, so one can slide the piece while another taps. */
export const useWellGesture = (state, sendCommand, cellSize) => {
  const swipesById = useSharedValue({});
  const callbacks = useMemo(() => {
    const createSample = ({ x, y }) => {
      "worklet";
      const { stepCount, pieceId } = state.get();
      return { x, y, timeMs: stepCount * STEP_MS, pieceId };
    };
    const applyTouch = (updateSwipe, touch) => {
      "worklet";
      const swipe = swipesById.get()[touch.id];
      updateSwipe(swipe, createSample(touch), cellSize).forEach((command) =>
        sendCommand(command)
      );
    };
    return {
      onTouchDown: (touch) => {
        "worklet";
        const swipe = createSwipe(createSample(touch));
        swipesById.set({ ...swipesById.get(), [touch.id]: swipe });
      },
      onTouchMove: (touch) => {
        "worklet";
        applyTouch(moveSwipe, touch);
      },
      onTouchUp: (touch) => {
        "worklet";
        applyTouch(endSwipe, touch);
      },
    };
  }, [state, sendCommand, cellSize, swipesById]);
  return useTouchGesture(callbacks);
};
