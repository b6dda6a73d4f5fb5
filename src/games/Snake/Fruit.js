import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { BONUS_STEPS } from "./game";
import { getCellCenter } from "./geometry";
import { COLORS } from "../../constants/colors";

const FRUIT_CELLS = 1.2;
const POP_SPRING = { damping: 10, stiffness: 240, mass: 0.6 };

const DRAWINGS = {
  fruitCell: (
    <>
      <Path
        d="M0-8c-12-6-17 6-13 15s10 9 13 7c3 2 9 2 13-7s-1-21-13-15z"
        fill={COLORS.coral}
      />
      <Path d="M0-8q0-9 8-10q1 8-8 10" fill={COLORS.emerald} />
      <Path d="M-9 1q-1-4 2-5" stroke={COLORS.white} />
    </>
  ),
  bonusCell: (
    <>
      <Path
        d="M0-12c6 0 5 7 9 12s3 17-9 17s-13-12-9-17s3-12 9-12z"
        fill={COLORS.yellow}
      />
      <Path d="M0-12q0-6 8-6q0 7-8 6" fill={COLORS.emerald} />
      <Path
        d="M0 1q.8 4.2 5 5q-4.2.8-5 5q-.8-4.2-5-5q4.2-.8 5-5"
        fill={COLORS.white}
        stroke="none"
      />
    </>
  ),
};

const BonusTimer = ({ state }) => {
  const style = useAnimatedStyle(() => ({
    transform: [{ scaleX: state.get().bonusStepsLeft / BONUS_STEPS }],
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
    const { x, y } = getCellCenter(cell.get());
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
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <G
          fill="none"
          stroke={COLORS.outline}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[cellField]}
        </G>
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
