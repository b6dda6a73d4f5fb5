import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import Cell from "./Cell";
import { WORD_LENGTH } from "./dictionary";
import EmptyCells from "./EmptyCells";
import { MAX_GUESS_COUNT, scoreGuess } from "./game";
import { CELL_GAP, getCellSize } from "./geometry";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

/** Guesses from `revealedCount` on are flipping. `shakeStyle` moves the row being typed. */
const Board = ({ G, revealedCount, layout, shakeStyle }) => {
  const theme = useTheme();
  const cellSize = getCellSize(layout.boardWidth);
  const gap = cellSize * CELL_GAP;

  const getAnimation = (rowIndex) => {
    if (rowIndex >= revealedCount) {
      return "flip";
    }
    return G.guesses[rowIndex] === G.answer ? "jump" : undefined;
  };

  const renderRow = (rowIndex) => {
    const guess = G.guesses[rowIndex];
    const isDraft = G.status === "playing" && rowIndex === G.guesses.length;
    const letters = isDraft ? G.draft : guess;
    const states = guess && scoreGuess(guess, G.answer);
    const Row = isDraft ? Animated.View : View;
    return (
      <Row key={rowIndex} style={[styles.row, { gap }, isDraft && shakeStyle]}>
        {listIndexes(WORD_LENGTH).map((columnIndex) => (
          <Cell
            key={columnIndex}
            letter={letters?.[columnIndex]}
            state={states?.[columnIndex]}
            animation={guess && getAnimation(rowIndex)}
            isCursor={isDraft && columnIndex === G.draft.length}
            rowIndex={rowIndex}
            columnIndex={columnIndex}
            size={cellSize}
          />
        ))}
      </Row>
    );
  };

  return (
    <Panel
      color={theme.isDark ? theme.card : COLORS.coral}
      style={[styles.board, { borderRadius: cellSize * 0.4, gap }]}
    >
      <EmptyCells />
      {listIndexes(MAX_GUESS_COUNT).map(renderRow)}
    </Panel>
  );
};

const styles = StyleSheet.create({
  board: { alignItems: "center", flex: 1, justifyContent: "center" },
  row: { flexDirection: "row" },
});

export default Board;
