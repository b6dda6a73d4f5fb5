import { useMemo } from "react";
import { Path } from "react-native-svg";

import { formatEllipse } from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";
import { getCellCenter } from "../../engine/cellGeometry";
import BoardLayer from "../../engine/numberPuzzle/BoardLayer";
import {
  getCellOrigin,
  getNoteSlot,
  getOutlinePath,
} from "../../engine/numberPuzzle/geometry";
import { hasValue } from "../../engine/numberPuzzle/masks";
import { useTheme } from "../../hooks/useTheme";

import { BOXES } from "./solver";

// Shading each box separately keeps the shade off the lines between boxes.
const getShadePath = (puzzle, metrics, selectedCell) => {
  const shadedCells = new Set([selectedCell, ...puzzle.peers[selectedCell]]);
  return BOXES.map(({ cells }) =>
    getOutlinePath(
      metrics,
      cells.filter((cell) => shadedCells.has(cell)),
      metrics.cellSize * 0.06,
      metrics.cellSize * 0.29
    )
  ).join("");
};

const getMatchPath = (metrics, G, digit) => {
  const { grid, cellSize } = metrics;
  const slot = getNoteSlot(cellSize, 9, digit);
  const getCirclePath = (value, cell) => {
    if (value === digit) {
      const { x, y } = getCellCenter(grid, cell, cellSize);
      return formatEllipse(x, y, cellSize * 0.39);
    }
    if (!hasValue(G.notes[cell], digit)) {
      return "";
    }
    const { left, top } = getCellOrigin(metrics, cell);
    return formatEllipse(left + slot.x, top + slot.y, slot.size * 0.65);
  };
  return G.values.map(getCirclePath).join("");
};

/** Shades the row, column and box of `selectedCell`, and circles its digit, or `lockedValue`, everywhere. */
const Highlights = ({ puzzle, metrics, G, selectedCell, lockedValue }) => {
  const theme = useTheme();
  const shadePath = useMemo(
    () => selectedCell !== null && getShadePath(puzzle, metrics, selectedCell),
    [puzzle, metrics, selectedCell]
  );
  const digit = lockedValue ?? G.values[selectedCell];
  const matchPath = digit && getMatchPath(metrics, G, digit);
  return (
    <BoardLayer metrics={metrics}>
      {Boolean(shadePath) && (
        <Path
          d={shadePath}
          fill={theme.isDark ? COLORS.outline : COLORS.blue}
          fillOpacity={0.5}
        />
      )}
      {Boolean(matchPath) && (
        <Path
          d={matchPath}
          fill={theme.isDark ? theme.getTint(COLORS.yellow) : COLORS.yellow}
          stroke={theme.isDark ? COLORS.yellow : COLORS.outline}
          strokeWidth={Math.max(1, metrics.cellSize * 0.035)}
        />
      )}
    </BoardLayer>
  );
};

export default Highlights;
