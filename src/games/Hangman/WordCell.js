import { memo } from "react";
import { StyleSheet, View } from "react-native";

import LetterTile from "../../components/LetterTile";
import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

import { formatGameMessage } from "./messages";

const SOLVED_STAGGER_MS = 45;

/** One position of the word; `letter` is null until it is guessed. */
const WordCell = ({ letter, index, isSolved, width, height }) => {
  const theme = useTheme();
  const label = formatGameMessage("cellLabel", {
    position: index + 1,
    letter: letter?.toUpperCase() ?? formatGameMessage("blank"),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.cell,
        {
          backgroundColor: theme.isDark
            ? COLORS.backgroundDark
            : theme.getTint(COLORS.blue),
          borderRadius: width * 0.24,
          height,
          width,
        },
      ]}
    >
      {letter ? (
        <PopIn
          key={isSolved}
          fromScale={isSolved ? 0.75 : 0.4}
          delayMs={isSolved ? index * SOLVED_STAGGER_MS : 0}
        >
          <LetterTile
            letter={letter}
            color={isSolved ? COLORS.yellow : COLORS.teal}
            width={width}
            height={height}
          />
        </PopIn>
      ) : (
        <View style={[styles.underline, { backgroundColor: theme.text }]} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { alignItems: "center", justifyContent: "flex-end" },
  underline: { borderRadius: 2, height: 3.5, marginBottom: 6, width: "60%" },
});

export default memo(WordCell);
