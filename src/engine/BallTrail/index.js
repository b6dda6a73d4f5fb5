import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

// The unscaled length of the drawing, in ball radii.
const LENGTH_RADII = 8;

/**
 * Draws a tapered trail behind the ball that the worklet
 * `getBall(state, ballIndex)` returns, or nothing if it returns undefined. The
 * rules maintain the ball's tail with ./tail.js. `radius` is in game units and
 * `scale` in points a unit.
 */
const BallTrail = ({
  state,
  getBall,
  ballIndex = 0,
  radius,
  scale,
  color = COLORS.white,
}) => {
  const width = LENGTH_RADII * radius * scale;
  const height = 2 * radius * scale;
  const motionStyle = useAnimatedStyle(() => {
    const ball = getBall(state.get(), ballIndex);
    const deltaX = ball ? ball.tailX - ball.x : 0;
    const deltaY = ball ? ball.tailY - ball.y : 0;
    const length = Math.hypot(deltaX, deltaY);
    if (length <= radius) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        { translateX: (ball.x + deltaX / 2) * scale - width / 2 },
        { translateY: (ball.y + deltaY / 2) * scale - height / 2 },
        { rotate: `${Math.atan2(deltaY, deltaX).toFixed(3)}rad` },
        { scaleX: (length * scale) / width },
      ],
    };
  });
  return useReducedMotion() ? null : (
    <Animated.View style={[styles.trail, motionStyle]}>
      <Svg width={width} height={height} viewBox="0 -10 80 20">
        <Path d="M0-10Q40-8 80 0Q40 8 0 10z" fill={color} fillOpacity={0.5} />
        <Path d="M0-6Q28-5 56 0Q28 5 0 6z" fill={color} fillOpacity={0.8} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  trail: { left: 0, pointerEvents: "none", position: "absolute", top: 0 },
});

export default memo(BallTrail);
