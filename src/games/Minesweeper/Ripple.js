import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import {
  COVER_INSET,
  COVER_RADIUS,
  getCoverBorderWidth,
  getPalette,
} from "./appearance";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SHRINK_DURATION_MS = 190;
const MIN_VISIBLE_SCALE = 0.12;

const getCoverPath = ({ x, y }, size) => {
  "worklet";
  const radius = size * COVER_RADIUS;
  const side = size - 2 * radius;
  return (
    `M${x - side / 2} ${y - size / 2}h${side}q${radius} 0 ${radius} ${radius}` +
    `v${side}q0 ${radius} ${-radius} ${radius}h${-side}` +
    `q${-radius} 0 ${-radius} ${-radius}v${-side}q0 ${-radius} ${radius} ${-radius}z`
  );
};

/**
 * Shrinks the `covers` of newly opened cells, each `{ x, y, delayMs }` in cell
 * widths. They share one path, so any opening costs one animated node.
 */
const Ripple = ({ covers, columnCount, rowCount, cellSize }) => {
  const { coverColors } = getPalette(useTheme());
  const elapsedMs = useSharedValue(0);
  const duration =
    Math.max(0, ...covers.map(({ delayMs }) => delayMs)) + SHRINK_DURATION_MS;

  useEffect(() => {
    elapsedMs.set(withTiming(duration, { duration, easing: Easing.linear }));
  }, [duration, elapsedMs]);

  const pathProps = useAnimatedProps(() => {
    let d = "M0 0";
    for (const cover of covers) {
      const progress = (elapsedMs.get() - cover.delayMs) / SHRINK_DURATION_MS;
      const scale = 1 - Math.max(0, progress);
      if (scale > MIN_VISIBLE_SCALE) {
        d += getCoverPath(cover, scale * (1 - 3 * COVER_INSET));
      }
    }
    return { d };
  });

  return (
    <Svg
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      viewBox={`0 0 ${columnCount} ${rowCount}`}
      style={styles.layer}
    >
      <AnimatedPath
        animatedProps={pathProps}
        fill={coverColors[0]}
        stroke={COLORS.outline}
        strokeWidth={getCoverBorderWidth(cellSize) / cellSize}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({ layer: { position: "absolute" } });

export default memo(Ripple);
