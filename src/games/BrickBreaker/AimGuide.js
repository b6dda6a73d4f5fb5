import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

import { getAimAngle } from "./game";

// In game units. The drawing is centred on the ball, so that it rotates about it.
const WIDTH = 10;
const HEIGHT = 80;
const DOTS_PATH = "M0-7v-.01M0-13v-.01M0-19v-.01M0-25v-.01";
const ARROW_PATH = "M0-37l3.6 6.5h-7.2z";

const AimGuide = ({ state, scale }) => {
  const width = WIDTH * scale;
  const height = HEIGHT * scale;
  const motionStyle = useAnimatedStyle(() => {
    const currentState = state.get();
    if (currentState.phase !== "aim") {
      return { opacity: 0 };
    }
    const ball = currentState.balls[0];
    return {
      opacity: 1,
      transform: [
        { translateX: ball.x * scale - width / 2 },
        { translateY: ball.y * scale - height / 2 },
        { rotate: `${getAimAngle(currentState).toFixed(3)}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.guide, motionStyle]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        <G stroke={COLORS.outline} strokeLinecap="round" strokeLinejoin="round">
          <Path d={DOTS_PATH} strokeWidth={2.8} />
          <Path d={DOTS_PATH} stroke={COLORS.yellow} strokeWidth={1.5} />
          <Path d={ARROW_PATH} fill={COLORS.yellow} strokeWidth={0.8} />
        </G>
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  guide: { left: 0, position: "absolute", top: 0 },
});

export default memo(AimGuide);
