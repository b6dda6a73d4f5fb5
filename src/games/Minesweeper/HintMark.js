import { memo } from "react";
import { StyleSheet } from "react-native";

import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";
import { getCellFrame } from "../../engine/cellGeometry";
import { useTheme } from "../../hooks/useTheme";

import { COVER_RADIUS, getCoverBorderWidth } from "./appearance";
import Piece from "./Piece";

const PIECE_NAMES = { safe: "shovel", mine: "mine", wrongFlag: "wrongFlag" };

/** Rings a clue, or shows on a target cell what the hint has found there. */
const HintMark = ({ mark, cell, columnCount, cellSize }) => {
  const theme = useTheme();
  const frame = getCellFrame({ columnCount }, cell, cellSize);
  const borderWidth = getCoverBorderWidth(cellSize) * 1.7;
  if (mark === "clue") {
    const borderColor = theme.isDark ? COLORS.yellow : COLORS.cobalt;
    return (
      <PopIn
        fromScale={1.6}
        style={[frame, { borderColor, borderRadius: cellSize, borderWidth }]}
      />
    );
  }
  return (
    <PopIn
      style={[
        styles.target,
        frame,
        { borderRadius: cellSize * COVER_RADIUS, borderWidth },
      ]}
    >
      <Piece name={PIECE_NAMES[mark]} size={cellSize * 0.7} />
    </PopIn>
  );
};

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    backgroundColor: COLORS.yellow,
    borderColor: COLORS.outline,
    borderStyle: "dashed",
    justifyContent: "center",
  },
});

export default memo(HintMark);
