import { StyleSheet, View } from "react-native";

import { GRID } from "./game";
import Tile from "./Tile";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { getColumn, getRow, listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

export const getBoardMetrics = (boardSize) => {
  const gap = boardSize * 0.028;
  const cellSize = (boardSize - 2 * OUTLINE_WIDTH - 5 * gap) / 4;
  const getCellOrigin = (cell) => ({
    left: gap + getColumn(GRID, cell) * (cellSize + gap),
    top: gap + getRow(GRID, cell) * (cellSize + gap),
  });
  return { gap, cellSize, getCellOrigin };
};

const Board = ({ tiles, absorbedTiles, size }) => {
  const theme = useTheme();
  const { gap, cellSize, getCellOrigin } = getBoardMetrics(size);
  const boardColor = theme.isDark ? theme.card : COLORS.orange;
  const cellStyle = {
    backgroundColor: theme.isDark
      ? COLORS.backgroundDark
      : theme.getTint(COLORS.orange),
    borderRadius: cellSize * 0.2,
    height: cellSize,
    width: cellSize,
  };
  // A stable order keeps each tile mounted while it slides.
  const allTiles = [...tiles, ...absorbedTiles].sort(
    (first, second) => first.id - second.id
  );
  return (
    <Panel color={boardColor} style={styles.board}>
      {listIndexes(16).map((cell) => (
        <View
          key={cell}
          style={[styles.cell, cellStyle, getCellOrigin(cell)]}
        />
      ))}
      {allTiles.map((tile) => (
        <Tile
          key={tile.id}
          cell={tile.cell}
          value={tile.value}
          isAbsorbed={absorbedTiles.includes(tile)}
          cellSize={cellSize}
          gap={gap}
        />
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  cell: { position: "absolute" },
});

export default Board;
