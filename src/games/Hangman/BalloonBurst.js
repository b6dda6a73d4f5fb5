import { StyleSheet } from "react-native";
import { css } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import MotionView from "../../components/MotionView";
import { COLORS } from "../../constants/colors";

import { SPRITE_SIZE } from "./geometry";

const BURST_SIZE = 64;
const BURST_ANIMATION = {
  animationDuration: 520,
  animationFillMode: "both",
  animationName: css.keyframes({
    from: { opacity: 1, transform: [{ scale: 0.5 }] },
    "45%": { opacity: 1, transform: [{ scale: 1.1 }] },
    to: { opacity: 0, transform: [{ scale: 1.2 }] },
  }),
  animationTimingFunction: "ease-out",
  transform: [{ scale: 0.5 }],
};
const FLASH_PATH =
  "M0-15l4 8l9-4l-3 9l7 5l-9 2l1 10l-8-6l-7 7l-1-10l-9-2l8-5l-4-9l9 3z";
const FRAGMENTS_PATH =
  "M-4-29l9 1l-4 7zM19-22l7 7l-9 1zM29 3l-3 9l-5-7zM13 26l-9 3l2-8zM-17 24l-7-7l9-1zM-29-1l2-9l6 6zM-21-21l8-4l-1 8z";

/** Plays once on mount, at the position of `balloon`. */
const BalloonBurst = ({ balloon, scale }) => {
  const position = {
    left: (balloon.x + (SPRITE_SIZE.width - BURST_SIZE) / 2) * scale,
    top: (balloon.y - BURST_SIZE / 2) * scale,
  };
  return (
    <MotionView style={[styles.burst, position, BURST_ANIMATION]}>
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
    </MotionView>
  );
};

const styles = StyleSheet.create({ burst: { position: "absolute" } });

export default BalloonBurst;
