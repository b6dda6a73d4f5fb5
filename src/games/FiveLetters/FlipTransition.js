import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { WORD_LENGTH } from "./dictionary";

const FLIP_DURATION_MS = 340;
const FLIP_STAGGER_MS = 150;

export const ROW_FLIP_DURATION_MS =
  FLIP_DURATION_MS + (WORD_LENGTH - 1) * FLIP_STAGGER_MS;

/** Flips from `front` to `children` on mount, after a delay set by `columnIndex`. */
const FlipTransition = ({ front, columnIndex, children }) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        columnIndex * FLIP_STAGGER_MS,
        withTiming(1, { duration: FLIP_DURATION_MS })
      )
    );
  }, [progress, columnIndex]);

  const backStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 0 : 1,
    transform: [{ scaleY: Math.abs(Math.cos(progress.get() * Math.PI)) }],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 1 : 0,
    transform: [{ scaleY: Math.abs(Math.cos(progress.get() * Math.PI)) }],
  }));

  return (
    <>
      <Animated.View style={backStyle}>{children}</Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, frontStyle]}>
        {front}
      </Animated.View>
    </>
  );
};

export default FlipTransition;
