import { memo } from "react";
import { StyleSheet } from "react-native";

import GestureCell from "../../components/GestureCell";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { getCellFrame } from "../../engine/cellGeometry";
import { getColumn, getRow } from "../../engine/grid";

import Fish from "./Fish";
import { formatCellDetails, formatGameMessage, formatTile } from "./labels";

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
        {renderText(formatGameMessage("start"), size * 0.27)}
        {renderText(maze.startTotal, size * 0.4)}
      </>
    );
  }
  if (cell === maze.exitCell) {
    return (
      <>
        <Fish width={size * 0.62} />
        {renderText(formatGameMessage("exit"), size * 0.3)}
      </>
    );
  }
  return renderText(formatTile(maze.tiles[cell]), size * 0.52);
};

/** `status` is "current" or "visited" on the path; `mark` is "next" or "wrong". */
const Tile = ({ maze, cell, cellSize, status, mark, onSelect }) => {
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
  return (
    <GestureCell
      label={formatGameMessage("cells.label", {
        row: getRow(maze, cell) + 1,
        column: getColumn(maze, cell) + 1,
        details: formatCellDetails(maze, cell, status, mark),
      })}
      onActivate={() => onSelect(cell)}
      style={[
        styles.tile,
        getCellFrame(maze, cell, cellSize, (cellSize - size) / 2),
        { borderWidth },
        shape,
      ]}
    >
      {renderContent(maze, cell, size)}
    </GestureCell>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderColor: COLORS.outline,
    justifyContent: "center",
  },
});

export default memo(Tile);
