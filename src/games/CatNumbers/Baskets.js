import { memo } from "react";
import { G, Path } from "react-native-svg";

import { COLORS, mixColors } from "../../constants/colors";
import BoardLayer from "../../engine/numberPuzzle/BoardLayer";
import {
  getDividerPath,
  getOutlinePath,
} from "../../engine/numberPuzzle/geometry";
import { useTheme } from "../../hooks/useTheme";

const BASKET_COLORS = [
  COLORS.pink,
  COLORS.blue,
  COLORS.yellow,
  COLORS.green,
  COLORS.purple,
  COLORS.orange,
  COLORS.teal,
];

/** Cycles through the palette, skipping the colours of the baskets that each one touches. */
const assignColors = ({ units, peers }) =>
  units.reduce((colors, basket, index) => {
    const nearbyCells = basket.cells.flatMap((cell) => peers[cell]);
    const takenColors = colors.filter((_, otherIndex) =>
      units[otherIndex].cells.some((cell) => nearbyCells.includes(cell))
    );
    const palette = BASKET_COLORS.map(
      (_, offset) => BASKET_COLORS[(index + offset) % BASKET_COLORS.length]
    );
    const freeColor = palette.find((color) => !takenColors.includes(color));
    return [...colors, freeColor ?? palette[0]];
  }, []);

/** Each basket is a cushion inside a woven rim. */
const Baskets = ({ puzzle, metrics }) => {
  const theme = useTheme();
  const { cellSize } = metrics;
  const colors = assignColors(puzzle);
  const lineWidth = Math.max(2, cellSize * 0.03);
  const rimWidth = cellSize * 0.07;
  const inset = lineWidth / 2 + cellSize * 0.012;
  const radius = cellSize * 0.26;
  const joinPaths = (getPath) =>
    puzzle.units.map(({ cells }) => getPath(cells)).join("");
  const getRimPath = (cells) =>
    getOutlinePath(
      metrics,
      cells,
      inset + (lineWidth + rimWidth) / 2,
      radius * 0.85
    );

  const renderBaskets = (color) => {
    const path = puzzle.units
      .filter((_, index) => colors[index] === color)
      .map(({ cells }) => getRimPath(cells))
      .join("");
    const tint = theme.getTint(color);
    const rimColor = theme.isDark ? mixColors(tint, color, 0.55) : color;
    return (
      <G key={color}>
        <Path
          d={path}
          fill={tint}
          stroke={rimColor}
          strokeWidth={rimWidth * 1.3}
        />
        <Path
          d={path}
          fill="none"
          stroke={mixColors(rimColor, COLORS.outline, 0.2)}
          strokeWidth={rimWidth * 0.55}
          strokeDasharray={[rimWidth * 1.2, rimWidth * 1.5]}
          strokeLinecap="round"
        />
      </G>
    );
  };

  return (
    <BoardLayer metrics={metrics}>
      {[...new Set(colors)].map(renderBaskets)}
      <Path
        d={joinPaths((cells) =>
          getDividerPath(metrics, cells, cellSize * 0.14)
        )}
        stroke={theme.text}
        strokeOpacity={0.36}
        strokeWidth={lineWidth * 0.6}
        strokeLinecap="round"
      />
      <Path
        d={joinPaths((cells) => getOutlinePath(metrics, cells, inset, radius))}
        fill="none"
        stroke={COLORS.outline}
        strokeWidth={lineWidth}
      />
    </BoardLayer>
  );
};

export default memo(Baskets);
