import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { css } from "react-native-reanimated";

import MotionView from "../../components/MotionView";

import Disc, { DISC_SIZE } from "./Disc";
import { getCellPoint, LANE_Y } from "./geometry";

const FALL_MS_PER_ROOT_UNIT = 18;

// The disc sits at the foot of a view as tall as its fall, so that one set of
// keyframes, in percent of that height, serves every row.
const createFrame = (heightPercent, animationTimingFunction) => ({
  animationTimingFunction,
  transform: [{ translateY: `${-heightPercent}%` }],
});

// The share of the animation before the first bounce.
const FALL_RATIO = 0.54;
const FALL_KEYFRAMES = css.keyframes({
  from: createFrame(100, "ease-in"),
  [FALL_RATIO]: createFrame(0, "ease-out"),
  0.69: createFrame(8, "ease-in"),
  0.84: createFrame(0, "ease-out"),
  0.92: createFrame(2, "ease-in"),
  to: createFrame(0, "linear"),
});

const getFallDistance = (cell) => getCellPoint(cell).y - LANE_Y;

/** Under constant acceleration, the time grows with the root of the distance. */
export const getFallDurationMs = (cell) =>
  FALL_MS_PER_ROOT_UNIT * Math.sqrt(getFallDistance(cell));

/** Drops from above the frame into `cell` on mount, and bounces. */
const FallingDisc = ({ cell, playerNumber, scale }) => {
  const size = DISC_SIZE * scale;
  const fallStyle = {
    animationDuration: getFallDurationMs(cell) / FALL_RATIO,
    animationFillMode: "both",
    animationName: FALL_KEYFRAMES,
    height: getFallDistance(cell) * scale,
    left: getCellPoint(cell).x * scale - size / 2,
    top: LANE_Y * scale + size / 2,
    width: size,
  };
  return (
    <MotionView style={[styles.path, fallStyle]}>
      <View style={styles.disc}>
        <Disc playerNumber={playerNumber} size={size} />
      </View>
    </MotionView>
  );
};

const styles = StyleSheet.create({
  path: { position: "absolute", transform: [{ translateY: "-100%" }] },
  disc: { bottom: 0, position: "absolute" },
});

export default memo(FallingDisc);
