import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";

import Hand, { HAND_HEIGHT_RATIO } from "./Hand";

export const BEAT_MS = 380;

const POSE_SPRING = { damping: 12, stiffness: 260, mass: 0.7 };
// `lift` is a fraction of the hand's width, and `angle` is in degrees towards the opponent.
const POSES = {
  idle: { lift: 0, angle: 14, scale: 1 },
  raised: { lift: 0.2, angle: -4, scale: 1 },
  winner: { lift: 0.06, angle: 8, scale: 1.06 },
  loser: { lift: -0.16, angle: 4, scale: 0.86 },
};
const BURST_PATH =
  "M0-48L9-34L24-42L25-25L42-24L34-9L48 0L34 9L42 24L25 25L24 42L9 34L0 48L-9 34L-24 42L-25 25L-42 24L-34 9L-48 0L-34-9L-42-24L-25-25L-24-42L-9-34Z";
const BURST_SCALE = 1.4;

/**
 * One player's arm, with its hand centred on (`x`, `y`). It pumps once for each
 * `beatIndex` that is not null, and otherwise springs to `poseName`.
 */
const Arm = ({
  shape,
  color,
  poseName,
  beatIndex,
  isMirrored,
  x,
  y,
  width,
}) => {
  const pose = useSharedValue(POSES.idle);
  useEffect(() => {
    pose.set(
      beatIndex === null
        ? withSpring(POSES[poseName], POSE_SPRING)
        : withSequence(
            withTiming(POSES.raised, {
              duration: BEAT_MS * 0.55,
              easing: Easing.out(Easing.quad),
            }),
            withTiming(POSES.idle, {
              duration: BEAT_MS * 0.4,
              easing: Easing.in(Easing.quad),
            })
          )
    );
  }, [pose, poseName, beatIndex]);
  const poseStyle = useAnimatedStyle(() => {
    const { lift, angle, scale } = pose.get();
    return {
      transform: [
        { translateY: -lift * width },
        { scaleX: isMirrored ? -1 : 1 },
        { rotate: `${angle}deg` },
        { scale },
      ],
    };
  });

  const height = width * HAND_HEIGHT_RATIO;
  const burstSize = width * BURST_SCALE;
  return (
    <View
      style={[
        styles.anchor,
        { left: x - width / 2, top: y - height / 2, width, height },
      ]}
    >
      {poseName === "winner" && (
        <PopIn fromScale={0.2} style={styles.burst}>
          <Svg width={burstSize} height={burstSize} viewBox="-50 -50 100 100">
            <Path
              d={BURST_PATH}
              fill={COLORS.teal}
              stroke={COLORS.white}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </PopIn>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, poseStyle]}>
        <View style={styles.hand}>
          <Hand shape={shape} color={color} width={width} hasSleeve />
        </View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  anchor: {
    alignItems: "center",
    justifyContent: "center",
    position: "absolute",
  },
  burst: { position: "absolute" },
  hand: { left: 0, position: "absolute", top: 0 },
});

export default memo(Arm);
