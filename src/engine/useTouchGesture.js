import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

/**
 * Returns a gesture that reports every finger separately. Each callback is an
 * optional, memoised worklet that receives `{ id, x, y }` in the coordinates of
 * the attached view. `onTouchUp` runs once for each touch, whether it was lifted
 * or cancelled; its `id` may then be reused.
 *
 * The gesture never activates, because activation cancels React Native's own
 * touches, including the one that starts a real-time game.
 */
export const useTouchGesture = ({ onTouchDown, onTouchMove, onTouchUp }) => {
  const activeIds = useSharedValue([]);
  return useMemo(() => {
    // The web handler reports a lifted or cancelled touch again when it resets.
    const releaseTouches = (event) => {
      "worklet";
      for (const { id, x, y } of event.changedTouches) {
        if (activeIds.get().includes(id)) {
          activeIds.set(activeIds.get().filter((activeId) => activeId !== id));
          onTouchUp?.({ id, x, y });
        }
      }
    };
    return Gesture.Manual()
      .onTouchesDown((event) => {
        "worklet";
        for (const { id, x, y } of event.changedTouches) {
          activeIds.set([...activeIds.get(), id]);
          onTouchDown?.({ id, x, y });
        }
      })
      .onTouchesMove((event) => {
        "worklet";
        for (const { id, x, y } of event.changedTouches) {
          if (activeIds.get().includes(id)) {
            onTouchMove?.({ id, x, y });
          }
        }
      })
      .onTouchesUp((event, stateManager) => {
        "worklet";
        releaseTouches(event);
        // A manual gesture resets only when told to. On iOS, end() would count
        // as recognition and cancel other touches; fail() does not.
        if (event.numberOfTouches === 0) {
          stateManager.fail();
        }
      })
      .onTouchesCancelled(releaseTouches);
  }, [activeIds, onTouchDown, onTouchMove, onTouchUp]);
};
