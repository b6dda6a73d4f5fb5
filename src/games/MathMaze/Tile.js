import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Fish from "./Fish";
import { formatCellDetails, formatMazeMessage, formatTile } from "./labels";
import GestureCell from "../../components/GestureCell";
import Icon from "../../components/Icon";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { getCellFrame } from "../../engine/cellGeometry";
import { getColumn, getRow } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

const OPERATOR_COLORS = {
  "+": COLORS.white,
  "-": COLORS.pink,
  "*": COLORS.blue,
  "/": COLORS.purple,
};

const renderText = (text, size) => (
  <Text variant="display" size={size} color={COLORS.textPrimary}>
    {text}
  </Text>
);

const renderContent = (maze, cell, size) => {
  if (cell === maze.startCell) {
    return (
      <>
        {renderText(formatMazeMessage("start"), size * 0.27)}
        {renderText(maze.startTotal, size * 0.4)}
      </>
    );
  }
  if (cell === maze.exitCell) {
    return (
      <>
        <Fish width={size * 0.62} />
        {renderText(formatMazeMessage("exit"), size * 0.3)}
      </>
    );
  }
  return renderText(formatTile(maze.tiles[cell]), size * 0.52);
};

/** `status` is "current" or "visited" on the path; `mark` is "next" or "wrong". */
const Tile = ({ maze, cell, cellSize, status, mark, onSelect }) => {
  const theme = useTheme();
  const isEndpoint = maze.tiles[cell] === "";
  const size = cellSize * (isEndpoint ? 0.76 : 0.68);
  const borderWidth = Math.min(5, Math.max(2, cellSize * 0.035));
  const color = isEndpoint
    ? COLORS.orange
    : OPERATOR_COLORS[maze.tiles[cell][0]];
  // A tile on the path is round, so the path reads without colour.
  const shape = status
    ? { backgroundColor: COLORS.yellow, borderRadius: size }
    : {
        backgroundColor: color,
        borderBottomWidth: borderWidth * 2,
        borderRadius: size * 0.24,
      };
  const ringStyle = {
    borderColor: theme.isDark ? COLORS.white : COLORS.cobalt,
    borderRadius: cellSize * (status ? 1 : 0.25),
    borderWidth: cellSize * 0.07,
  };
  return (
    <GestureCell
      label={formatMazeMessage("cells.label", {
        row: getRow(maze, cell) + 1,
        column: getColumn(maze, cell) + 1,
        details: formatCellDetails(maze, cell, status, mark),
      })}
      onActivate={() => onSelect(cell)}
      style={[styles.cell, getCellFrame(maze, cell, cellSize)]}
    >
      {mark === "next" && (
        <PopIn fromScale={1.4} style={[styles.ring, ringStyle]} />
      )}
      <View
        style={[styles.tile, { borderWidth, height: size, width: size }, shape]}
      >
        {renderContent(maze, cell, size)}
      </View>
      {mark === "wrong" && (
        <PopIn style={[styles.cross, { padding: cellSize * 0.03 }]}>
          <Icon name="close" size={cellSize * 0.26} />
        </PopIn>
      )}
    </GestureCell>
  );
};

const styles = StyleSheet.create({
  cell: { alignItems: "center", justifyContent: "center" },
  tile: {
    alignItems: "center",
    borderColor: COLORS.outline,
    justifyContent: "center",
    pointerEvents: "none",
  },
  ring: { inset: "6%", pointerEvents: "none", position: "absolute" },
  cross: {
    backgroundColor: COLORS.coral,
    borderColor: COLORS.outline,
    borderRadius: 40,
    borderWidth: 2,
    left: "2%",
    pointerEvents: "none",
    position: "absolute",
    top: "2%",
  },
});

export default memo(Tile);
