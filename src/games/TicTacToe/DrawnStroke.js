import { memo, useEffect } from "react";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";

export const DRAW_DURATION_MS = 240;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * The outlined path `d`, which draws itself from the share `startProgress` after
 * `delayMs`. `length` is that of its longest subpath.
 */
const DrawnStroke = ({
  d,
  length,
  color,
  width,
  startProgress = 0,
  delayMs = 0,
}) => {
  const progress = useSharedValue(startProgress);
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
  const renderPath = (stroke, strokeWidth) => (
    <AnimatedPath
      d={d}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
  return (
    <>
      {renderPath(COLORS.outline, width + 2 * OUTLINE_WIDTH)}
      {renderPath(color, width)}
    </>
  );
};

export default memo(DrawnStroke);
