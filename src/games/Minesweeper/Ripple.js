import { memo, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { getCellCenter } from "../../engine/cellGeometry";
import { useTheme } from "../../hooks/useTheme";

import { COVER_RADIUS, getCoverBorderWidth, getPalette } from "./appearance";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DELAY_MS_PER_CELL = 45;
const SHRINK_DURATION_MS = 240;
const MIN_VISIBLE_SCALE = 0.12;
// In cell widths.
const COVER_SIZE = 0.93;
const HOP_HEIGHT = 0.45;

/** Returns the time that a ripple takes from `originCell` to `cell`. */
export const getRippleDelay = (grid, originCell, cell) => {
  const origin = getCellCenter(grid, originCell);
  const { x, y } = getCellCenter(grid, cell);
  return Math.hypot(x - origin.x, y - origin.y) * DELAY_MS_PER_CELL;
};

const getCoverPath = (x, y, size) => {
  "worklet";
  const radius = size * COVER_RADIUS;
  const side = size - 2 * radius;
  return (
    `M${x - side / 2} ${y - size / 2}h${side}q${radius} 0 ${radius} ${radius}` +
    `v${side}q0 ${radius} ${-radius} ${radius}h${-side}` +
    `q${-radius} 0 ${-radius} ${-radius}v${-side}q0 ${-radius} ${radius} ${-radius}z`
  );
};

/** Returns the smallest box, in cell widths, that holds `covers` and their hop. */
const getBounds = (covers) => {
  const xs = covers.map(({ x }) => x);
  const ys = covers.map(({ y }) => y);
  const left = Math.min(...xs) - 0.5;
  const top = Math.min(...ys) - 0.5 - HOP_HEIGHT;
  return {
    left,
    top,
    width: Math.max(...xs) + 0.5 - left,
    height: Math.max(...ys) + 0.5 - top,
  };
};

/**
 * Tosses up the covers of `dig.openedCells` on mount. They share one path, so any opening
 * costs one animated node. Android redraws the whole Svg each frame, so it is no larger than they need.
 */
const Ripple = ({ dig, columnCount, cellSize }) => {
  const { coverColors } = getPalette(useTheme());
  const [covers] = useState(() =>
    dig.openedCells.map((cell) => ({
      ...getCellCenter({ columnCount }, cell),
      delayMs: getRippleDelay({ columnCount }, dig.cell, cell),
    }))
  );
  const { left, top, width, height } = getBounds(covers);
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    const duration =
      Math.max(...covers.map(({ delayMs }) => delayMs)) + SHRINK_DURATION_MS;
    elapsedMs.set(withTiming(duration, { duration, easing: Easing.linear }));
  }, [covers, elapsedMs]);

  const pathProps = useAnimatedProps(() => {
    const timeMs = elapsedMs.get();
    let d = "M0 0";
    for (const { x, y, delayMs } of covers) {
      const progress = Math.max(0, (timeMs - delayMs) / SHRINK_DURATION_MS);
      const scale = 1 - progress ** 2;
      if (scale > MIN_VISIBLE_SCALE) {
        const hop = Math.sin(progress * Math.PI) * HOP_HEIGHT;
        d += getCoverPath(x, y - hop, scale * COVER_SIZE);
      }
    }
    return { d };
  });

  return (
    <Svg
      width={width * cellSize}
      height={height * cellSize}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.layer, { left: left * cellSize, top: top * cellSize }]}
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
