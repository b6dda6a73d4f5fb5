import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import { COLORS } from "../../constants/colors";
import { getCellCenter } from "../../engine/cellGeometry";

import { APPLE_LAYERS, FRUIT_VIEW_BOX, PEAR_LAYERS } from "./fruitLayers";
import { BONUS_STEPS, GRID } from "./game";

const FRUIT_CELLS = 1.3;
const POP_SPRING = { damping: 10, stiffness: 240, mass: 0.6 };

const FIELD_LAYERS = { fruitCell: APPLE_LAYERS, bonusCell: PEAR_LAYERS };

const BonusTimer = ({ state }) => {
  const scaleX = useDerivedValue(
    () => state.get().bonusStepsLeft / BONUS_STEPS
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ scaleX: scaleX.get() }],
  }));
  return (
    <View style={styles.timerTrack}>
      <Animated.View style={[styles.timerBar, style]} />
    </View>
  );
};

/** Draws the fruit whose cell is `state[cellField]`. */
const Fruit = ({ state, cellField, cellSize }) => {
  const size = cellSize * FRUIT_CELLS;
  const cell = useSharedValue(-1);
  const scale = useSharedValue(0);
  useAnimatedReaction(
    () => state.get()[cellField],
    (currentCell, previousCell) => {
      if (currentCell !== previousCell) {
        cell.set(currentCell);
        scale.set(previousCell === null ? 1 : 0);
        scale.set(withSpring(1, POP_SPRING));
      }
    }
  );
  const style = useAnimatedStyle(() => {
    const { x, y } = getCellCenter(GRID, cell.get());
    return {
      opacity: cell.get() === -1 ? 0 : 1,
      transform: [
        { translateX: x * cellSize - size / 2 },
        { translateY: y * cellSize - size / 2 },
        { scale: scale.get() },
      ],
    };
  });
  return (
    <Animated.View style={[styles.fruit, { width: size, height: size }, style]}>
      <Svg width={size} height={size} viewBox={FRUIT_VIEW_BOX}>
        <Drawing layers={FIELD_LAYERS[cellField]} />
      </Svg>
      {cellField === "bonusCell" && <BonusTimer state={state} />}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  fruit: { position: "absolute" },
  timerTrack: {
    backgroundColor: COLORS.outline,
    borderRadius: 4,
    bottom: -3,
    height: 7,
    padding: 1.5,
    position: "absolute",
    width: "100%",
  },
  timerBar: { backgroundColor: COLORS.yellow, borderRadius: 2, flex: 1 },
});

export default memo(Fruit);
