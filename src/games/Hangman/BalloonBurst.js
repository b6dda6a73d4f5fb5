import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

import { SPRITE_SIZE } from "./geometry";

const BURST_SIZE = 64;
const BURST_TIMING = { duration: 520, easing: Easing.out(Easing.cubic) };
const FLASH_PATH =
  "M0-15l4 8l9-4l-3 9l7 5l-9 2l1 10l-8-6l-7 7l-1-10l-9-2l8-5l-4-9l9 3z";
const FRAGMENTS_PATH =
  "M-4-29l9 1l-4 7zM19-22l7 7l-9 1zM29 3l-3 9l-5-7zM13 26l-9 3l2-8zM-17 24l-7-7l9-1zM-29-1l2-9l6 6zM-21-21l8-4l-1 8z";

/** Plays once on mount, at the position of `balloon`. */
const BalloonBurst = ({ balloon, scale }) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, BURST_TIMING));
  }, [progress]);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [{ scale: 0.5 + progress.get() * 0.7 }],
  }));
  const position = {
    left: (balloon.x + (SPRITE_SIZE.width - BURST_SIZE) / 2) * scale,
    top: (balloon.y - BURST_SIZE / 2) * scale,
  };
  return (
    <Animated.View style={[styles.burst, position, burstStyle]}>
      <Svg
        width={BURST_SIZE * scale}
        height={BURST_SIZE * scale}
        viewBox="-32 -32 64 64"
        stroke={COLORS.outline}
        strokeWidth={1.6}
        strokeLinejoin="round"
      >
        <Path d={FLASH_PATH} fill={COLORS.white} />
        <Path d={FRAGMENTS_PATH} fill={balloon.color} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({ burst: { position: "absolute" } });

export default BalloonBurst;
