import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { COLORS, mixColors } from "../../constants/colors";
import { getCellCenter, getCheckerPath } from "../../engine/cellGeometry";
import { useTheme } from "../../hooks/useTheme";

// In cell widths.
const HEDGE_WIDTH = 0.13;
const TRAIL_WIDTH = 0.26;
const LEAF_OFFSETS = [-0.3, -0.1, 0.1, 0.3];

const getWallPaths = (maze) => {
  const paths = { hedges: "", leaves: "", flowers: "" };
  for (const [wallIndex, wall] of maze.walls.entries()) {
    const [first, second] = wall.map((cell) => getCellCenter(maze, cell));
    const getPoint = (offset) =>
      `${(first.x + second.x) / 2 + offset * (first.y - second.y)} ` +
      `${(first.y + second.y) / 2 + offset * (first.x - second.x)}`;
    paths.hedges += `M${getPoint(-0.5)}L${getPoint(0.5)}`;
    for (const [index, offset] of LEAF_OFFSETS.entries()) {
      const hasFlower = index === wallIndex % LEAF_OFFSETS.length;
      paths[hasFlower ? "flowers" : "leaves"] += `M${getPoint(offset)}h.001`;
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
  const { hedges, leaves, flowers } = getWallPaths(maze);
  const trail = getTrailPath(maze, path);
  const outlineWidth = Math.min(6, Math.max(4, cellSize * 0.07)) / cellSize;
  const renderLine = (d, stroke, strokeWidth) => (
    <Path d={d} stroke={stroke} strokeWidth={strokeWidth} />
  );
  return (
    <Svg
      aria-hidden
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      viewBox={`0 0 ${columnCount} ${rowCount}`}
      style={styles.garden}
    >
      <Path
        d={getCheckerPath(maze)}
        fill={mixColors(getLawnColor(theme), COLORS.emerald, 0.14)}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {renderLine(trail, COLORS.outline, TRAIL_WIDTH + outlineWidth)}
        {renderLine(trail, COLORS.yellow, TRAIL_WIDTH)}
        {renderLine(hedges, COLORS.outline, HEDGE_WIDTH + outlineWidth)}
        {renderLine(hedges, COLORS.emerald, HEDGE_WIDTH)}
        {renderLine(leaves, COLORS.green, HEDGE_WIDTH * 0.4)}
        {renderLine(flowers, COLORS.pink, HEDGE_WIDTH * 0.62)}
      </G>
    </Svg>
  );
};

const styles = StyleSheet.create({ garden: { pointerEvents: "none" } });

export default memo(Garden);
