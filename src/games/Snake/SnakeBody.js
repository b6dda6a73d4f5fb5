import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { getBodyPath, getBulgePath } from "./geometry";
import { COLORS } from "../../constants/colors";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BODY_WIDTH = 0.66;
const BULGE_WIDTH = 0.92;

const Stroke = ({ path, ...strokeProps }) => (
  <AnimatedPath
    animatedProps={useAnimatedProps(() => ({ d: path.get() }))}
    {...strokeProps}
  />
);

const SnakeBody = ({ state, cellSize }) => {
  const bodyPath = useDerivedValue(() => getBodyPath(state.get(), cellSize));
  const bulgePath = useDerivedValue(() => getBulgePath(state.get(), cellSize));
  const outlineWidth = cellSize * 0.17;
  const renderLayer = (stroke, extraWidth) => (
    <G stroke={stroke}>
      <Stroke
        path={bodyPath}
        strokeWidth={cellSize * BODY_WIDTH + extraWidth}
      />
      <Stroke
        path={bulgePath}
        strokeWidth={cellSize * BULGE_WIDTH + extraWidth}
      />
    </G>
  );
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {renderLayer(COLORS.outline, outlineWidth)}
        {renderLayer(COLORS.emerald, 0)}
        <Stroke
          path={bodyPath}
          stroke={COLORS.yellow}
          strokeWidth={cellSize * 0.22}
          strokeDasharray={[0.1, cellSize * 0.62]}
        />
      </G>
    </Svg>
  );
};

export default memo(SnakeBody);
