import { memo, useImperativeHandle } from "react";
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

/**
 * `ref.current.startRipple(originCell, openedCells)` tosses up the covers of
 * `openedCells`. They share one path, so any opening costs one animated node.
 */
const Ripple = ({ ref, columnCount, rowCount, cellSize }) => {
  const { coverColors } = getPalette(useTheme());
  const covers = useSharedValue([]);
  const elapsedMs = useSharedValue(0);

  useImperativeHandle(ref, () => ({
    startRipple: (originCell, openedCells) => {
      const grid = { columnCount };
      const nextCovers = openedCells.map((cell) => ({
        ...getCellCenter(grid, cell),
        delayMs: getRippleDelay(grid, originCell, cell),
      }));
      const duration =
        Math.max(0, ...nextCovers.map(({ delayMs }) => delayMs)) +
        SHRINK_DURATION_MS;
      elapsedMs.set(0);
      covers.set(nextCovers);
      elapsedMs.set(withTiming(duration, { duration, easing: Easing.linear }));
    },
  }));

  const pathProps = useAnimatedProps(() => {
    const timeMs = elapsedMs.get();
    let d = "M0 0";
    for (const { x, y, delayMs } of covers.get()) {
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
