import { useEffect, useRef } from "react";
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

const PULSE_SPRING = { damping: 18, stiffness: 420, mass: 0.6 };

/**
 * Returns a style for an Animated.View that springs back from `fromScale` whenever
 * `trigger` changes, without a remount. A different `initialTrigger` also plays it on mount.
 */
export const usePulse = (trigger, fromScale, initialTrigger = trigger) => {
  const scale = useSharedValue(trigger === initialTrigger ? 1 : fromScale);
  const previousTriggerRef = useRef(initialTrigger);
  useEffect(() => {
    if (previousTriggerRef.current !== trigger) {
      previousTriggerRef.current = trigger;
      scale.set(fromScale);
      scale.set(withSpring(1, PULSE_SPRING));
    }
  }, [scale, trigger, fromScale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
};
