import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import Disc, { DISC_SIZE } from "./Disc";
import { getCellPoint, LANE_Y } from "./geometry";

const FALL_MS_PER_ROOT_UNIT = 18;
// Each bounce as a share of the height of the fall.
const BOUNCE_RATIOS = [0.08, 0.02];

/** Under constant acceleration, the time grows with the root of the distance. */
const getTravelMs = (distance) => FALL_MS_PER_ROOT_UNIT * Math.sqrt(distance);

export const getFallDurationMs = (cell) =>
  getTravelMs(getCellPoint(cell).y - LANE_Y);

const animateFall = (distance) =>
  withTiming(0, {
    duration: getTravelMs(distance),
    easing: Easing.in(Easing.quad),
  });

const animateRise = (distance) =>
  withTiming(distance, {
    duration: getTravelMs(distance),
    easing: Easing.out(Easing.quad),
  });

/** Drops from above the frame into `cell` on mount, and bounces. */
const FallingDisc = ({ cell, playerNumber, scale }) => {
  const { x, y } = getCellPoint(cell);
  const distance = y - LANE_Y;
  const height = useSharedValue(distance);
  useEffect(() => {
    const bounces = BOUNCE_RATIOS.flatMap((ratio) => [
      animateRise(distance * ratio),
      animateFall(distance * ratio),
    ]);
    height.set(withSequence(animateFall(distance), ...bounces));
  }, [height, distance]);
  const fallStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -height.get() * scale }],
  }));
  const size = DISC_SIZE * scale;
  return (
    <Animated.View
      style={[
        styles.disc,
        { left: x * scale - size / 2, top: y * scale - size / 2 },
        fallStyle,
      ]}
    >
      <Disc playerNumber={playerNumber} size={size} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({ disc: { position: "absolute" } });

export default FallingDisc;
