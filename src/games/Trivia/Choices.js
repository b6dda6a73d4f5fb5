import { memo } from "react";
import { StyleSheet, View } from "react-native";

import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

import { formatGameMessage } from "./messages";
import ResultMark, { getResultColor } from "./ResultMark";

// Green and coral are kept for the result.
const CHOICE_COLORS = [COLORS.blue, COLORS.purple, COLORS.pink, COLORS.orange];
const ROWS = [
  [0, 1],
  [2, 3],
];

/** The four answers. After `response`, the answer is ticked and a wrong response is crossed. */
const Choices = ({ question, response, scale, onSelect }) => {
  const theme = useTheme();
  const isAnswered = response !== null;
  const gapStyle = { gap: 11 * scale };

  const renderChoice = (index) => {
    const choice = question.choices[index];
    const isCorrect = choice === question.answer;
    const isMarked = isAnswered && (isCorrect || choice === response);
    const isDimmed = isAnswered && !isMarked;
    const activeColor = isMarked
      ? getResultColor(isCorrect)
      : CHOICE_COLORS[index];
    return (
      <SpringPressable
        key={index}
        testID="choice"
        aria-label={
          isMarked
            ? formatGameMessage(
                isCorrect ? "correctChoice" : "incorrectChoice",
                { choice }
              )
            : choice
        }
        feedback={null}
        isDisabled={isAnswered}
        onPress={() => onSelect(choice)}
        style={[
          styles.choice,
          isDimmed
            ? [styles.dimmed, { backgroundColor: theme.translucentCard }]
            : [theme.outlined, { backgroundColor: activeColor }],
        ]}
      >
        <Text
          variant="display"
          size={17 * scale}
          color={isDimmed ? theme.textSecondary : COLORS.textPrimary}
          isCentered
        >
          {choice}
        </Text>
        {isMarked && (
          <ResultMark
            isCorrect={isCorrect}
            size={24 * scale}
            style={styles.mark}
          />
        )}
      </SpringPressable>
    );
  };

  return (
    <View style={[styles.grid, gapStyle]}>
      {ROWS.map((indexes) => (
        <View key={indexes[0]} style={[styles.row, gapStyle]}>
          {indexes.map(renderChoice)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: "row" },
  choice: {
    alignItems: "center",
    borderRadius: RADII.button,
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 5,
  },
  dimmed: { borderColor: "transparent", borderWidth: 3 },
  mark: { position: "absolute", right: -9, top: -11 },
});

export default memo(Choices);
