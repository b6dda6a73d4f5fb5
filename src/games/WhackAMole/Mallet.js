import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import { createShape, createStroke } from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";
import { convertMsToSteps } from "../../engine/timestep";

const SWING_STEPS = convertMsToSteps(320);
const SIZE_UNITS = 90;
const REBOUND_DEGREES = 40;

const LAYERS = [
  createShape("M30 45h62a5 5 0 0 1 0 10H30z", COLORS.yellow),
  createShape(
    "M15 26h16q8 0 8 8v32q0 8-8 8H15q-8 0-8-8V34q0-8 8-8z",
    COLORS.coral
  ),
  createStroke("M7 36h32M7 64h32", 2.2),
  createStroke("M14 43v10", 3, COLORS.white),
];

/** Rebounds from the last tap, pivoting on the end of its handle. */
const Mallet = ({ state, scale }) => {
  const size = SIZE_UNITS * scale;
  const style = useAnimatedStyle(() => {
    const { lastTap, stepCount } = state.get();
    const progress = lastTap ? (stepCount - lastTap.step) / SWING_STEPS : 1;
    if (progress >= 1) {
      return { opacity: 0 };
    }
    return {
      opacity: Math.min(1, 4 * (1 - progress)),
      transform: [
        { translateX: lastTap.x * scale + size * 0.27 },
        { translateY: lastTap.y * scale - size * 0.85 },
        { rotate: `${REBOUND_DEGREES * progress ** 2 - 8}deg` },
        { translateX: -size / 2 },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.mallet, { width: size, height: size }, style]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Drawing layers={LAYERS} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  mallet: { pointerEvents: "none", position: "absolute" },
});

export default memo(Mallet);
