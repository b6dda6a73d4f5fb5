import { StyleSheet } from "react-native";

import Icon from "../../components/Icon";
import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";
import { getCellFrame } from "../../engine/cellGeometry";
import { useTheme } from "../../hooks/useTheme";

/** Rings a tile whose `mark` is "next", and crosses one whose `mark` is "wrong". */
const TileMark = ({ maze, cell, cellSize, mark, isOnPath }) => {
  const theme = useTheme();
  if (mark === "wrong") {
    const { left, top } = getCellFrame(maze, cell, cellSize, cellSize * 0.02);
    return (
      <PopIn style={[styles.cross, { left, padding: cellSize * 0.03, top }]}>
        <Icon name="close" size={cellSize * 0.26} />
      </PopIn>
    );
  }
  return (
    <PopIn
      fromScale={1.4}
      style={[
        styles.ring,
        getCellFrame(maze, cell, cellSize, cellSize * 0.06),
        {
          borderColor: theme.isDark ? COLORS.white : COLORS.cobalt,
          borderRadius: cellSize * (isOnPath ? 1 : 0.25),
          borderWidth: cellSize * 0.07,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ring: { pointerEvents: "none" },
  cross: {
    backgroundColor: COLORS.coral,
    borderColor: COLORS.outline,
    borderRadius: 40,
    borderWidth: 2,
    pointerEvents: "none",
    position: "absolute",
  },
});

export default TileMark;
