import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { CLEAR_STEPS, TRAIL_STEPS } from "./effects";
import {
  getFallingKey,
  getGuidePath,
  getStackKey,
  listFallingCells,
  listStackCells,
  TILE_UNITS,
} from "./tilePaths";
import { AnimatedTiles } from "./Tiles";
import { COLUMN_COUNT, getBoxSize, ROW_COUNT } from "./well";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const WIDTH = COLUMN_COUNT * TILE_UNITS;
const HEIGHT = ROW_COUNT * TILE_UNITS;
const VIEW_BOX = `0 0 ${WIDTH} ${HEIGHT}`;
const MAX_CLEARED_ROWS = 4;
// A cleared row shrinks away during this first part of the effect.
const FLASH_RATIO = 0.65;

const STRIPES_PATH = listIndexes(COLUMN_COUNT / 2)
  .map((index) => `M${2 * index * TILE_UNITS} 0v${HEIGHT}h${TILE_UNITS}V0z`)
  .join("");
const DOTS_PATH = listIndexes(ROW_COUNT - 1)
  .map(
    (row) =>
      `M0 ${(row + 1) * TILE_UNITS}` +
      `m${TILE_UNITS - 0.1} 0h.1`.repeat(COLUMN_COUNT - 1)
  )
  .join("");

const LandingGuide = ({ state, color }) => {
  const path = useDerivedValue(() => getGuidePath(state.get()));
  return (
    <AnimatedPath
      animatedProps={useAnimatedProps(() => ({ d: path.get() }))}
      fill={COLORS.white}
      fillOpacity={0.25}
      stroke={color}
      strokeWidth={1.3}
      strokeDasharray={[3, 2.6]}
      strokeLinecap="round"
    />
  );
};

const FallingPiece = ({ state, cellSize }) => {
  const size = 4 * cellSize;
  const lagRatio = useReducedMotion() ? 0 : 1;
  const style = useAnimatedStyle(() => {
    const { piece, effects } = state.get();
    if (!piece) {
      return { opacity: 0 };
    }
    const { x, y, rotation } = effects.lag;
    const offset = getBoxSize(piece.type) / 2 - 2;
    return {
      opacity: 1,
      transform: [
        { translateX: (piece.x + offset + x * lagRatio) * cellSize },
        { translateY: (piece.y + offset + y * lagRatio) * cellSize },
        { rotate: `${rotation * lagRatio * 90}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.sprite, style]}>
      <Svg width={size} height={size} viewBox="-40 -40 80 80">
        <AnimatedTiles
          state={state}
          getKey={getFallingKey}
          listCells={listFallingCells}
        />
      </Svg>
    </Animated.View>
  );
};

const DropTrail = ({ state, cellSize }) => {
  const style = useAnimatedStyle(() => {
    const { left, top, width, height, stepsLeft } = state.get().effects.trail;
    if (stepsLeft === 0 || height === 0) {
      return { opacity: 0 };
    }
    const remainder = stepsLeft / TRAIL_STEPS;
    const length = height * remainder;
    return {
      opacity: 0.75 * remainder,
      transform: [
        { translateX: (left + (width - 1) / 2) * cellSize },
        { translateY: (top + height - (length + 1) / 2) * cellSize },
        { scaleX: width },
        { scaleY: length },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.trail, { width: cellSize, height: cellSize }, style]}
    />
  );
};

const RowFlash = ({ state, index, cellSize }) => {
  const style = useAnimatedStyle(() => {
    const { clearedRowIndexes, clearStepsLeft } = state.get().effects;
    const progress = (1 - clearStepsLeft / CLEAR_STEPS) / FLASH_RATIO;
    if (progress >= 1 || index >= clearedRowIndexes.length) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        { translateY: clearedRowIndexes[index] * cellSize },
        { scaleX: 1 - progress ** 3 },
        { scaleY: 1 - progress ** 2 / 2 },
      ],
    };
  });
  return <Animated.View style={[styles.flash, { height: cellSize }, style]} />;
};

const WellView = ({ state, cellSize }) => {
  const theme = useTheme();
  const hasTrail = !useReducedMotion();
  return (
    <Panel color={theme.getTint(COLORS.purple)} style={styles.panel}>
      <View style={styles.clip}>
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOX}
          style={styles.sprite}
        >
          <Path
            d={STRIPES_PATH}
            fill={COLORS.white}
            fillOpacity={theme.isDark ? 0.05 : 0.3}
          />
          <Path
            d={DOTS_PATH}
            stroke={COLORS.purple}
            strokeOpacity={theme.isDark ? 0.4 : 1}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
        {hasTrail && <DropTrail state={state} cellSize={cellSize} />}
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOX}
          style={styles.sprite}
        >
          <AnimatedTiles
            state={state}
            getKey={getStackKey}
            listCells={listStackCells}
          />
        </Svg>
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOX}
          style={styles.sprite}
        >
          <LandingGuide state={state} color={theme.textSecondary} />
        </Svg>
        <FallingPiece state={state} cellSize={cellSize} />
        {listIndexes(MAX_CLEARED_ROWS).map((index) => (
          <RowFlash
            key={index}
            state={state}
            index={index}
            cellSize={cellSize}
          />
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    borderRadius: 10,
    inset: -OUTLINE_WIDTH,
    pointerEvents: "none",
    position: "absolute",
  },
  clip: { borderRadius: 10 - OUTLINE_WIDTH, flex: 1, overflow: "hidden" },
  sprite: { position: "absolute" },
  trail: { backgroundColor: COLORS.white, position: "absolute" },
  flash: {
    backgroundColor: COLORS.white,
    borderColor: COLORS.outline,
    borderRadius: 8,
    borderWidth: 2,
    position: "absolute",
    width: "100%",
  },
});

export default memo(WellView);
