import { useEffect } from "react";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

export const DRAW_DURATION_MS = 260;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DrawnPath = ({ length, delayMs, ...pathProps }) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: DRAW_DURATION_MS }))
    );
  }, [progress, delayMs]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A dash of no length would still show its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
      {...pathProps}
    />
  );
};

/**
 * The path `d` in `color`, with a dark outline. With `isAnimated` it draws
 * itself after `delayMs`; `length` is that of its longest subpath.
 */
const OutlinedStroke = ({
  d,
  length,
  color,
  width,
  outlineWidth,
  isAnimated,
  delayMs = 0,
}) => {
  const renderPath = (stroke, strokeWidth) => {
    const pathProps = { d, stroke, strokeWidth };
    return isAnimated ? (
      <DrawnPath length={length} delayMs={delayMs} {...pathProps} />
    ) : (
      <Path {...pathProps} />
    );
  };
  return (
    <G fill="none" strokeLinecap="round">
      {renderPath(COLORS.outline, width + 2 * outlineWidth)}
      {renderPath(color, width)}
    </G>
  );
};

export default OutlinedStroke;
