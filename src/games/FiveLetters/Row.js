import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { listIndexes } from "../../engine/grid";

import Cell from "./Cell";
import { WORD_LENGTH } from "./dictionary";
import { scoreGuess } from "./game";
import { getCellOffset } from "./geometry";

/**
 * A guess, if `answer` is set, or else the draft. The first `revealedCount` tiles
 * of a guess show their state, and the next one is flipping.
 */
const Row = ({
  letters,
  answer,
  revealedCount,
  knownLetters,
  style,
  ...cellProps
}) => {
  const { rowIndex, size } = cellProps;
  const states = answer && scoreGuess(letters, answer);
  return (
    <Animated.View
      style={[
        styles.row,
        { height: size, top: getCellOffset(rowIndex) * size },
        style,
      ]}
    >
      {listIndexes(WORD_LENGTH).map((columnIndex) => (
        <Cell
          key={columnIndex}
          {...cellProps}
          columnIndex={columnIndex}
          letter={letters[columnIndex]}
          knownLetter={knownLetters?.[columnIndex]}
          state={columnIndex < revealedCount ? states[columnIndex] : undefined}
          isFlipping={columnIndex === revealedCount}
          isWinning={letters === answer && revealedCount === WORD_LENGTH}
        />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: { left: 0, position: "absolute", right: 0 },
});

export default memo(Row);
