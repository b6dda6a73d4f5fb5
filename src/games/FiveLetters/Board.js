import { StyleSheet } from "react-native";

import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

import Cursor from "./Cursor";
import { WORD_LENGTH } from "./dictionary";
import EmptyCells from "./EmptyCells";
import { getKnownLetters, MAX_GUESS_COUNT } from "./game";
import { getCellSize } from "./geometry";
import Row from "./Row";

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

  const getRowProps = (rowIndex) =>
    rowIndex === draftRowIndex
      ? {
          letters: G.draft,
          knownLetters,
          isRejected: isDraftRejected,
          style: shakeStyle,
        }
      : {
          letters: G.guesses[rowIndex],
          answer: G.answer,
          revealedCount: Math.min(
            reveal.letterCount - rowIndex * WORD_LENGTH,
            WORD_LENGTH
          ),
        };

  const renderRow = (rowIndex) => (
    <Row
      key={rowIndex}
      {...getRowProps(rowIndex)}
      isAnimated={rowIndex >= reveal.guessCount - 1}
      rowIndex={rowIndex}
      size={size}
    />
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
});

export default Board;
