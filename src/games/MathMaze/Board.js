import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import Panel from "../../components/Panel";
import { OUTLINE_WIDTH, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

import Garden, { getLawnColor } from "./Garden";
import { getTotal } from "./maze";
import Tile from "./Tile";
import TileMark from "./TileMark";
import { usePathGesture } from "./usePathGesture";
import Walker from "./Walker";

export const getCellSize = (maze, boardSize) =>
  (boardSize - 2 * OUTLINE_WIDTH) / maze.columnCount;

const getTileStatus = (path, cell) => {
  if (cell === path.at(-1)) {
    return "current";
  }
  return path.includes(cell) ? "visited" : undefined;
};

const Board = ({ maze, path, marks, expression, size, onTouch, onDrag }) => {
  const theme = useTheme();
  const cellSize = getCellSize(maze, size);
  const gesture = usePathGesture(maze, cellSize, onTouch, onDrag);
  return (
    <Panel color={getLawnColor(theme)} style={styles.filling}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.filling}>
          <View style={styles.lawn}>
            <Garden maze={maze} path={path} cellSize={cellSize} />
          </View>
          {maze.tiles.map((_, cell) => (
            <Tile
              key={cell}
              maze={maze}
              cell={cell}
              cellSize={cellSize}
              status={getTileStatus(path, cell)}
              mark={marks[cell]}
              onSelect={onTouch}
            />
          ))}
          {Object.entries(marks).map(([cell, mark]) => (
            <TileMark
              key={`${cell}-${mark}`}
              maze={maze}
              cell={Number(cell)}
              cellSize={cellSize}
              mark={mark}
              isOnPath={path.includes(Number(cell))}
            />
          ))}
          <Walker
            maze={maze}
            path={path}
            total={getTotal(maze, path)}
            cellSize={cellSize}
            expression={expression}
          />
        </View>
      </GestureDetector>
    </Panel>
  );
};

const styles = StyleSheet.create({
  filling: { flex: 1 },
  lawn: { borderRadius: RADII.panel - OUTLINE_WIDTH, overflow: "hidden" },
});

export default Board;
