import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import CatFace from "../../components/CatFace";
import { COLORS } from "../../constants/colors";
import { PADDLE_RADIUS } from "../paddle";

// In game units. The drawing is a square centred on the paddle.
const DRAWING_SIZE = 40;
const OUTLINE_UNITS = 0.8;
const RECOIL_DISTANCE = 1.8;
const HEAD_TRANSFORM = "translate(0 11) scale(0.22)";
const ARMS_PATH = "M-4 14.5Q-12 12-8.6 2.6M4 14.5Q12 12 8.6 2.6";

/**
 * Draws the paddle that the worklet `getPaddle(state, paddleIndex)` returns,
 * held by a cat. The whole drawing is rotated for a paddle that faces down, and
 * `isHeadInverted` turns the head back upright.
 */
const CatPaddle = ({
  state,
  getPaddle,
  paddleIndex = 0,
  scale,
  color,
  furColor = COLORS.orange,
  expression,
  hasCrown,
  isHeadInverted = false,
}) => {
  const size = DRAWING_SIZE * scale;
  const barHeight = (2 * PADDLE_RADIUS + OUTLINE_UNITS) * scale;
  const motionStyle = useAnimatedStyle(() => {
    const { x, y, facingY, recoil } = getPaddle(state.get(), paddleIndex);
    return {
      transform: [
        { translateX: x * scale - size / 2 },
        { translateY: y * scale - size / 2 },
        { rotate: facingY < 0 ? "0deg" : "180deg" },
        { translateY: recoil * RECOIL_DISTANCE * scale },
      ],
    };
  });
  const halfWidth = useDerivedValue(
    () => getPaddle(state.get(), paddleIndex).halfWidth
  );
  const widthStyle = useAnimatedStyle(() => ({
    width: (2 * halfWidth.get() + OUTLINE_UNITS) * scale,
  }));
  return (
    <Animated.View
      style={[styles.paddle, { width: size, height: size }, motionStyle]}
    >
      <Animated.View
        testID={`paddle-${paddleIndex + 1}`}
        style={[
          styles.bar,
          {
            backgroundColor: color,
            borderRadius: barHeight / 2,
            borderWidth: OUTLINE_UNITS * scale,
            height: barHeight,
          },
          widthStyle,
        ]}
      >
        <View
          style={[
            styles.highlight,
            { height: 0.9 * scale, marginTop: 0.7 * scale },
          ]}
        />
      </Animated.View>
      <Svg
        width={size}
        height={size}
        viewBox="-20 -20 40 40"
        style={styles.cat}
      >
        <G fill="none" strokeLinecap="round">
          <Path d={ARMS_PATH} stroke={COLORS.outline} strokeWidth={4} />
          <Path d={ARMS_PATH} stroke={furColor} strokeWidth={2.6} />
        </G>
        <G transform={`${HEAD_TRANSFORM} rotate(${isHeadInverted ? 180 : 0})`}>
          <CatFace
            expression={expression}
            furColor={furColor}
            hasCrown={hasCrown}
          />
        </G>
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  paddle: {
    alignItems: "center",
    justifyContent: "center",
    left: 0,
    position: "absolute",
    top: 0,
  },
  bar: { alignItems: "center", borderColor: COLORS.outline },
  highlight: { backgroundColor: "#FFFFFFB3", borderRadius: 4, width: "70%" },
  cat: { left: 0, position: "absolute", top: 0 },
});

export default memo(CatPaddle);
