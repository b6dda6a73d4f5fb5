import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { getCellFrame } from "../cellGeometry";

/** It is not animated, so that it is under the finger on the first frame of a touch. */
const SelectionRing = ({ metrics: { grid, cellSize }, cell, isFilled }) => {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.ring,
        getCellFrame(grid, cell, cellSize),
        {
          borderRadius: cellSize * 0.24,
          borderWidth: Math.max(2.5, cellSize * 0.07),
          borderColor: theme.isDark ? COLORS.blue : COLORS.cobalt,
        },
        isFilled && { backgroundColor: theme.card },
      ]}
    />
  );
};

const styles = StyleSheet.create({ ring: { pointerEvents: "none" } });

export default memo(SelectionRing);
