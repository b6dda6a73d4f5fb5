import { Path } from "react-native-svg";

import { BOXES } from "./solver";
import { COLORS } from "../../constants/colors";
import BoardLayer from "../../engine/numberPuzzle/BoardLayer";
import {
  getCellCenter,
  getCellOrigin,
  getCirclePath,
  getNoteSlot,
  getOutlinePath,
} from "../../engine/numberPuzzle/geometry";
import { hasValue } from "../../engine/numberPuzzle/masks";
import { useTheme } from "../../hooks/useTheme";

/** Shades the row, column and box of `selectedCell`, and circles its digit everywhere. */
const Highlights = ({ puzzle, metrics, G, selectedCell }) => {
  const theme = useTheme();
  const { cellSize } = metrics;
  const digit = G.values[selectedCell];
  const getMatchPath = (cell) => {
    if (G.values[cell] === digit) {
      return getCirclePath(getCellCenter(metrics, cell), cellSize * 0.39);
    }
    if (!hasValue(G.notes[cell], digit)) {
      return "";
    }
    const { left, top } = getCellOrigin(metrics, cell);
    const { x, y, size } = getNoteSlot(cellSize, 9, digit);
    return getCirclePath({ x: left + x, y: top + y }, size * 0.65);
  };
  const shadedCells = [selectedCell, ...puzzle.peers[selectedCell]];
  // Shading each box separately keeps the shade off the lines between boxes.
  const shadePath = BOXES.map(({ cells }) =>
    getOutlinePath(
      metrics,
      cells.filter((cell) => shadedCells.includes(cell)),
      cellSize * 0.06,
      cellSize * 0.29
    )
  ).join("");
  return (
    <BoardLayer metrics={metrics}>
      <Path
        d={shadePath}
        fill={theme.isDark ? COLORS.outline : COLORS.blue}
        fillOpacity={0.5}
      />
      {digit !== 0 && (
        <Path
          d={puzzle.cells.map(getMatchPath).join("")}
          fill={theme.isDark ? theme.getTint(COLORS.yellow) : COLORS.yellow}
          stroke={theme.isDark ? COLORS.yellow : COLORS.outline}
          strokeWidth={Math.max(1, cellSize * 0.035)}
        />
      )}
    </BoardLayer>
  );
};

export default Highlights;
