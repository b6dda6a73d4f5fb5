import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { css } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import MotionView from "../../components/MotionView";
import { OVERSHOOT_EASING } from "../../components/MotionView/pop";
import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";

import Hand, { HAND_HEIGHT_RATIO } from "./Hand";

export const BEAT_MS = 380;

/** `lift` is in percent of the hand's height, and `degrees` lean towards the opponent. */
const createPose = (lift, degrees, scale) => ({
  transform: [
    { translateY: `${-lift}%` },
    { rotate: `${degrees}deg` },
    { scale },
  ],
});

const POSES = {
  idle: createPose(0, 14, 1),
  winner: createPose(5, 8, 1.06),
  loser: createPose(-13, 4, 0.86),
};

const POSE_TRANSITION = {
  transitionDuration: 350,
  transitionProperty: "transform",
  transitionTimingFunction: OVERSHOOT_EASING,
};

const PUMP_ANIMATION = {
  animationDuration: BEAT_MS,
  animationIterationCount: "infinite",
  animationName: css.keyframes({
    from: { ...POSES.idle, animationTimingFunction: "ease-out" },
    "55%": { ...createPose(17, -4, 1), animationTimingFunction: "ease-in" },
    to: POSES.idle,
  }),
};
const BURST_PATH =
  "M0-48L9-34L24-42L25-25L42-24L34-9L48 0L34 9L42 24L25 25L24 42L9 34L0 48L-9 34L-24 42L-25 25L-42 24L-34 9L-48 0L-34-9L-42-24L-25-25L-24-42L-9-34Z";
const BURST_SCALE = 1.4;

/**
 * One player's arm, with its hand centred on (`x`, `y`). It pumps once a beat
 * while `isPumping`, and otherwise springs to `poseName`.
 */
const Arm = ({
  shape,
  color,
  poseName,
  isPumping,
  isMirrored,
  x,
  y,
  width,
}) => {
  const height = width * HAND_HEIGHT_RATIO;
  const burstSize = width * BURST_SCALE;
  return (
    <View
      style={[
        styles.anchor,
        { left: x - width / 2, top: y - height / 2, width, height },
        isMirrored && styles.mirrored,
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
      <MotionView
        style={[
          StyleSheet.absoluteFill,
          POSES[poseName],
          isPumping ? PUMP_ANIMATION : POSE_TRANSITION,
        ]}
      >
        <View style={styles.hand}>
          <Hand shape={shape} color={color} width={width} hasSleeve />
        </View>
      </MotionView>
    </View>
  );
};

const styles = StyleSheet.create({
  anchor: {
    alignItems: "center",
    justifyContent: "center",
    position: "absolute",
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  burst: { position: "absolute" },
  hand: { left: 0, position: "absolute", top: 0 },
});

export default memo(Arm);
