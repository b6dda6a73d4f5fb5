import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

import { SKIN_COLOR } from "./colors";
import { BODY_RADIUS, getBodyPath, getContourPath } from "./geometry";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SharedValuePath = ({ path, ...pathProps }) => (
  <AnimatedPath
    animatedProps={useAnimatedProps(() => ({ d: path.get() }))}
    {...pathProps}
  />
);

const SnakeBody = ({ state, cellSize }) => {
  const bodyPath = useDerivedValue(() => getBodyPath(state.get(), cellSize));
  const contourPath = useDerivedValue(() =>
    getContourPath(state.get(), cellSize)
  );
  const renderLayer = (color, extraWidth) => (
    <G stroke={color}>
      <SharedValuePath
        path={bodyPath}
        strokeWidth={cellSize * 2 * BODY_RADIUS + extraWidth}
      />
      <SharedValuePath
        path={contourPath}
        fill={color}
        strokeWidth={extraWidth}
      />
    </G>
  );
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {renderLayer(COLORS.outline, cellSize * 0.18)}
        {renderLayer(SKIN_COLOR, 0)}
        <SharedValuePath
          path={bodyPath}
          stroke={COLORS.yellow}
          strokeWidth={cellSize * 0.26}
          strokeDasharray={[0.1, cellSize * 0.55]}
        />
      </G>
    </Svg>
  );
};

export default memo(SnakeBody);
