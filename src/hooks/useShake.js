import { useCallback } from "react";
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

/** Returns a style for an Animated.View and the function that shakes it sideways. */
export const useShake = () => {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const startShake = useCallback(() => {
    offset.set(
      withSequence(
        ...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))
      )
    );
  }, [offset]);
  return { shakeStyle, startShake };
};
