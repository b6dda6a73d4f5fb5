import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { getColumn, getRow } from "../grid";

const SLIDE_SPRING = { damping: 38, stiffness: 900, mass: 0.6 };

const SelectionRing = ({ metrics, cell, isFilled }) => {
  const theme = useTheme();
  const { grid, cellSize } = metrics;
  const column = getColumn(grid, cell);
  const row = getRow(grid, cell);
  const x = useSharedValue(column);
  const y = useSharedValue(row);
  useEffect(() => {
    x.set(withSpring(column, SLIDE_SPRING));
    y.set(withSpring(row, SLIDE_SPRING));
  }, [x, y, column, row]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() * cellSize },
      { translateY: y.get() * cellSize },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.ring,
        {
          width: cellSize,
          height: cellSize,
          borderRadius: cellSize * 0.24,
          borderWidth: Math.max(2.5, cellSize * 0.07),
          borderColor: theme.isDark ? COLORS.blue : COLORS.cobalt,
        },
        isFilled && { backgroundColor: theme.card },
        slideStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ring: { left: 0, pointerEvents: "none", position: "absolute", top: 0 },
});

export default memo(SelectionRing);
