import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G } from "react-native-svg";

import MemoPath from "../../components/MemoPath";
import { COLORS, mixColors } from "../../constants/colors";
import { getCellCenter, getCheckerPath } from "../../engine/cellGeometry";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

// In cell widths.
const BUSH_WIDTH = 0.17;
const TRAIL_WIDTH = 0.26;
const BUSH_COUNT = 9;

const getWallPaths = (maze) => {
  const paths = { bushes: "", leaves: "", flowers: "" };
  for (const [wallIndex, wall] of maze.walls.entries()) {
    const [first, second] = wall.map((cell) => getCellCenter(maze, cell));
    const getPoint = (offset) =>
      `${(first.x + second.x) / 2 + offset * (first.y - second.y)} ` +
      `${(first.y + second.y) / 2 + offset * (first.x - second.x)}`;
    for (const index of listIndexes(BUSH_COUNT)) {
      const dot = `M${getPoint(index / (BUSH_COUNT - 1) - 0.5)}h.001`;
      paths.bushes += dot;
      if (index % 2 === 1) {
        const hasFlower = index === 2 * (wallIndex % 4) + 1;
        paths[hasFlower ? "flowers" : "leaves"] += dot;
      }
    }
  }
  return paths;
};

const getTrailPath = (maze, path) =>
  `M${path
    .map((cell) => getCellCenter(maze, cell))
    .map(({ x, y }) => `${x} ${y}`)
    .join("L")}`;

export const getLawnColor = (theme) => theme.getTint(COLORS.green);

/** Draws the lawn, the hedges and the trail of `path`, under the tiles. */
const Garden = ({ maze, path, cellSize }) => {
  const theme = useTheme();
  const { columnCount, rowCount } = maze;
  const { bushes, leaves, flowers } = useMemo(() => getWallPaths(maze), [maze]);
  const trail = getTrailPath(maze, path);
  const outlineWidth = Math.min(9, Math.max(3.5, cellSize * 0.06)) / cellSize;
  const renderLine = (d, stroke, strokeWidth) => (
    <MemoPath d={d} stroke={stroke} strokeWidth={strokeWidth} />
  );
  return (
    <Svg
      aria-hidden
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      viewBox={`0 0 ${columnCount} ${rowCount}`}
      style={styles.garden}
    >
      <MemoPath
        d={getCheckerPath(maze)}
        fill={mixColors(getLawnColor(theme), COLORS.emerald, 0.14)}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {renderLine(trail, COLORS.outline, TRAIL_WIDTH + outlineWidth)}
        {renderLine(trail, COLORS.yellow, TRAIL_WIDTH)}
        {renderLine(bushes, COLORS.outline, BUSH_WIDTH + outlineWidth)}
        {renderLine(bushes, COLORS.emerald, BUSH_WIDTH)}
        {renderLine(leaves, COLORS.green, BUSH_WIDTH * 0.3)}
        {renderLine(flowers, COLORS.pink, BUSH_WIDTH * 0.5)}
      </G>
    </Svg>
  );
};

const styles = StyleSheet.create({ garden: { pointerEvents: "none" } });

export default memo(Garden);
