import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import Cell from "./Cell";
import Cursor from "./Cursor";
import { WORD_LENGTH } from "./dictionary";
import EmptyCells from "./EmptyCells";
import { getKnownLetters, MAX_GUESS_COUNT, scoreGuess } from "./game";
import { getCellOffset, getCellSize } from "./geometry";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

const COLUMN_INDEXES = listIndexes(WORD_LENGTH);

/** `reveal` is the result of `useReveal`. `shakeStyle` moves the row being typed. */
const Board = ({ G, reveal, isDraftRejected, width, shakeStyle }) => {
  const theme = useTheme();
  const size = getCellSize(width);
  const draftRowIndex = G.guesses.length;
  // A draft row during a flip would show that the flipping guess is wrong.
  const hasDraftRow =
    G.status === "playing" && (!reveal.isFlipping || G.draft !== "");
  const knownLetters = getKnownLetters(
    G.guesses.slice(0, reveal.guessCount),
    G.answer
  );

  const listCellProps = (rowIndex) => {
    if (rowIndex === draftRowIndex) {
      return COLUMN_INDEXES.map((columnIndex) => ({
        letter: G.draft[columnIndex],
        knownLetter: knownLetters[columnIndex],
        isRejected: isDraftRejected,
      }));
    }
    const guess = G.guesses[rowIndex];
    return scoreGuess(guess, G.answer).map((state, columnIndex) => {
      const letterIndex = rowIndex * WORD_LENGTH + columnIndex;
      return {
        letter: guess[columnIndex],
        state: letterIndex < reveal.letterCount ? state : undefined,
        isFlipping: letterIndex === reveal.letterCount,
        isWinning: guess === G.answer && !reveal.isFlipping,
      };
    });
  };

  const renderRow = (rowIndex) => (
    <Animated.View
      key={rowIndex}
      style={[
        styles.row,
        { height: size, top: getCellOffset(rowIndex) * size },
        rowIndex === draftRowIndex && shakeStyle,
      ]}
    >
      {listCellProps(rowIndex).map((cellProps, columnIndex) => (
        <Cell
          key={columnIndex}
          {...cellProps}
          isAnimated={rowIndex >= reveal.guessCount - 1}
          rowIndex={rowIndex}
          columnIndex={columnIndex}
          size={size}
        />
      ))}
    </Animated.View>
  );

  return (
    <Panel
      color={theme.isDark ? theme.card : COLORS.coral}
      style={[styles.board, { borderRadius: size * 0.4 }]}
    >
      <EmptyCells />
      <Cursor
        rowIndex={Math.min(draftRowIndex, MAX_GUESS_COUNT - 1)}
        columnIndex={Math.min(G.draft.length, WORD_LENGTH - 1)}
        size={size}
        isVisible={hasDraftRow && G.draft.length < WORD_LENGTH}
        hasCat={!knownLetters[G.draft.length]}
      />
      {listIndexes(draftRowIndex + Number(hasDraftRow)).map(renderRow)}
    </Panel>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  row: { left: 0, position: "absolute", right: 0 },
});

export default Board;
