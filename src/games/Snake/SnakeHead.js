import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { SKIN_COLOR } from "./colors";
import { getHeadPosition, isNearFruit } from "./geometry";
import { COLORS } from "../../constants/colors";

const HEAD_CELLS = 2.1;

// Each face looks to the right.
const FACE_DETAILS = {
  calm: (
    <>
      <Path d="M13 0h6m0 0l3-2.5m-3 2.5l3 2.5" stroke="#E5534B" />
      <Path d="M.5-7h.1M.5 7h.1" strokeWidth={5.5} />
      <Path d="M9-2.5h.1M9 2.5h.1" />
    </>
  ),
  hungry: (
    <>
      <Ellipse cx={11} rx={5.5} ry={7.5} fill={COLORS.coral} />
      <Path d="M.5-6.5h.1M.5 6.5h.1" strokeWidth={6.5} />
    </>
  ),
  dizzy: (
    <Path
      d="M-4-9.5l5 5m0-5l-5 5M-4 4.5l5 5m0-5l-5 5M10-4q-3 4 0 8"
      strokeWidth={1.8}
    />
  ),
};

const getExpression = (state) => {
  "worklet";
  if (state.hasCrashed) {
    return "dizzy";
  }
  return isNearFruit(state) ? "hungry" : "calm";
};

const Face = ({ name, expression }) => {
  const style = useAnimatedStyle(() => ({
    opacity: expression.get() === name ? 1 : 0,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox="-24 -24 48 48">
        <G
          fill="none"
          stroke={COLORS.outline}
          strokeWidth={2.2}
          strokeLinecap="round"
        >
          <Ellipse rx={14} ry={12.5} fill={SKIN_COLOR} />
          <Circle cx={-1.5} cy={-7} r={6} fill={COLORS.white} />
          <Circle cx={-1.5} cy={7} r={6} fill={COLORS.white} />
          {FACE_DETAILS[name]}
        </G>
      </Svg>
    </Animated.View>
  );
};

const SnakeHead = ({ state, cellSize }) => {
  const size = cellSize * HEAD_CELLS;
  const expression = useDerivedValue(() => getExpression(state.get()));
  const motionStyle = useAnimatedStyle(() => {
    const { x, y } = getHeadPosition(state.get());
    return {
      transform: [
        { translateX: x * cellSize - size / 2 },
        { translateY: y * cellSize - size / 2 },
        { rotate: `${state.get().headAngle.toFixed(3)}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.head, { width: size, height: size }, motionStyle]}
    >
      {Object.keys(FACE_DETAILS).map((name) => (
        <Face key={name} name={name} expression={expression} />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({ head: { position: "absolute" } });

export default memo(SnakeHead);
