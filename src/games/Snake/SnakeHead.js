import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import {
  createShape,
  createStroke,
  formatEllipse,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

import { SKIN_COLOR } from "./colors";
import { getHeadPosition, isNearFruit } from "./geometry";

const HEAD_CELLS = 2.1;

// The head looks to the right.
const HEAD_LAYERS = [
  createShape(formatEllipse(0, 0, 14, 12.5), SKIN_COLOR),
  createShape(
    formatEllipse(-1.5, -7, 6) + formatEllipse(-1.5, 7, 6),
    COLORS.white
  ),
];
const FACE_LAYERS = {
  calm: [
    createStroke("M13 0h6m0 0l3-2.5m-3 2.5l3 2.5", 2.2, "#E5534B"),
    createStroke("M.5-7h.1M.5 7h.1", 5.5),
    createStroke("M9-2.5h.1M9 2.5h.1"),
  ],
  hungry: [
    createShape(formatEllipse(11, 0, 5.5, 7.5), COLORS.coral),
    createStroke("M.5-6.5h.1M.5 6.5h.1", 6.5),
  ],
  dizzy: [
    createStroke("M-4-9.5l5 5m0-5l-5 5M-4 4.5l5 5m0-5l-5 5M10-4q-3 4 0 8", 1.8),
  ],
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
        <Drawing
          layers={[...HEAD_LAYERS, ...FACE_LAYERS[name]]}
          strokeWidth={2.2}
        />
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
      {Object.keys(FACE_LAYERS).map((name) => (
        <Face key={name} name={name} expression={expression} />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({ head: { position: "absolute" } });

export default memo(SnakeHead);
