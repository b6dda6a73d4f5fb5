import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import Deferred from "../../components/Deferred";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { listIndexes } from "../../engine/grid";

import { CLEAR_STEPS, TRAIL_STEPS } from "./effects";
import Scenery, { SKY_COLORS } from "./Scenery";
import { getGuidePath, WELL_VIEW_BOX } from "./tilePaths";
import { FallingTiles, StackTiles } from "./Tiles";
import { getBoxSize } from "./well";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const MAX_CLEARED_ROWS = 4;
// A cleared row shrinks away during this first part of the effect.
const FLASH_RATIO = 0.65;

const LandingGuide = ({ state }) => {
  const path = useDerivedValue(() => getGuidePath(state.get()));
  return (
    <AnimatedPath
      animatedProps={useAnimatedProps(() => ({ d: path.get() }))}
      fill={COLORS.white}
      fillOpacity={0.16}
      stroke={COLORS.white}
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
        { rotate: `${Math.round(rotation * lagRatio * 90)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.sprite, style]}>
      <Svg width={size} height={size} viewBox="-40 -40 80 80">
        <FallingTiles state={state} />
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

const WellLayer = ({ children }) => (
  <Svg width="100%" height="100%" viewBox={WELL_VIEW_BOX} style={styles.sprite}>
    {children}
  </Svg>
);

const WellView = ({ state, cellSize }) => {
  const hasTrail = !useReducedMotion();
  return (
    <View style={styles.frame}>
      <View style={styles.clip}>
        <Scenery />
        <Deferred isMountDeferred>
          {hasTrail && <DropTrail state={state} cellSize={cellSize} />}
          <WellLayer>
            <StackTiles state={state} />
          </WellLayer>
          <WellLayer>
            <LandingGuide state={state} />
          </WellLayer>
          <FallingPiece state={state} cellSize={cellSize} />
          {listIndexes(MAX_CLEARED_ROWS).map((index) => (
            <RowFlash
              key={index}
              state={state}
              index={index}
              cellSize={cellSize}
            />
          ))}
        </Deferred>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    backgroundColor: SKY_COLORS[0],
    borderColor: COLORS.outline,
    borderRadius: 10,
    borderWidth: OUTLINE_WIDTH,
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
