import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { BALL_RADIUS } from "../paddle";

const MAX_SQUASH = 0.32;
const SPIN_RADIANS_PER_UNIT = 0.12;
// The drawing's radius over the ball's, which leaves room for the outline.
const DRAWING_RATIO = 1.2;

/** Draws the ball that the worklet `getBall(state, ballIndex)` returns, if any. */
const YarnBall = ({ state, getBall, ballIndex = 0, scale }) => {
  const size = 2 * BALL_RADIUS * DRAWING_RATIO * scale;
  const maxSquash = useReducedMotion() ? 0 : MAX_SQUASH;
  const motionStyle = useAnimatedStyle(() => {
    const ball = getBall(state.get(), ballIndex);
    if (!ball) {
      return { opacity: 0 };
    }
    const spinAngle = (ball.x + ball.y) * SPIN_RADIANS_PER_UNIT;
    return {
      opacity: 1,
      transform: [
        { translateX: ball.x * scale - size / 2 },
        { translateY: ball.y * scale - size / 2 },
        { rotate: `${ball.impactAngle.toFixed(3)}rad` },
        { scaleX: 1 - maxSquash * ball.squash },
        { scaleY: 1 + maxSquash * ball.squash },
        { rotate: `${(spinAngle - ball.impactAngle).toFixed(3)}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.ball, motionStyle]}>
      <Svg width={size} height={size} viewBox="-12 -12 24 24">
        <Circle r={10} fill={COLORS.white} />
        <Path
          d="M-8-6Q1-2 0 10M-4-9Q6-4 5 8M-9-1L-4-3M-8 5L-1 2M3-3L8-5"
          fill="none"
          stroke={COLORS.coral}
          strokeWidth={1.7}
        />
        <Circle r={10} fill="none" stroke={COLORS.outline} strokeWidth={2.8} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  ball: { left: 0, position: "absolute", top: 0 },
});

export default memo(YarnBall);
