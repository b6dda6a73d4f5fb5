import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

import BoardLayer from "./BoardLayer";
import { getCellOrigin, getOutlinePath, getStarPath } from "./geometry";

const FADE_TIMING = { duration: 900, easing: Easing.in(Easing.quad) };

/** Lights `cells` with sparkles and fades out; a new `key` replays it. */
const CompletionFlash = ({ metrics, cells }) => {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withTiming(0, FADE_TIMING));
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const { cellSize } = metrics;
  const getSparklePath = (cell) => {
    const { left, top } = getCellOrigin(metrics, cell);
    const x = left + cellSize * (cell % 2 === 0 ? 0.18 : 0.82);
    const center = { x, y: top + cellSize * 0.2 };
    return getStarPath(center, 4, cellSize * 0.17, cellSize * 0.055);
  };
  return (
    <Animated.View style={[styles.flash, fadeStyle]}>
      <BoardLayer metrics={metrics}>
        <Path
          d={getOutlinePath(metrics, cells, 2, cellSize * 0.22)}
          fill={COLORS.yellow}
          fillOpacity={0.35}
        />
        <Path
          d={cells.map(getSparklePath).join("")}
          fill={COLORS.white}
          stroke={COLORS.outline}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </BoardLayer>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  flash: { inset: 0, pointerEvents: "none", position: "absolute" },
});

export default memo(CompletionFlash);
