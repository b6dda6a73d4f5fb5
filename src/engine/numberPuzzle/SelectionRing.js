import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { getCellOrigin } from "./geometry";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

const SLIDE_SPRING = { damping: 38, stiffness: 900, mass: 0.6 };

const SelectionRing = ({ metrics, cell, isFilled }) => {
  const theme = useTheme();
  const { left, top } = getCellOrigin(metrics, cell);
  const x = useSharedValue(left);
  const y = useSharedValue(top);
  useEffect(() => {
    x.set(withSpring(left, SLIDE_SPRING));
    y.set(withSpring(top, SLIDE_SPRING));
  }, [x, y, left, top]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const { cellSize } = metrics;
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
