import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

import { countCorrect, QUESTION_COUNT } from "./game";
import { formatGameMessage } from "./messages";
import ResultMark from "./ResultMark";

const NumberDisc = memo(function NumberDisc({ number, isCurrent, size }) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.disc,
        {
          backgroundColor: theme.card,
          borderRadius: size / 2,
          height: size,
          width: size,
        },
        isCurrent && styles.current,
      ]}
    >
      <Text
        variant="display"
        size={size * 0.52}
        color={isCurrent ? COLORS.textPrimary : theme.textSecondary}
      >
        {number}
      </Text>
    </View>
  );
});

/** One disc of diameter `size` for each question: its result, or else its number. */
const ProgressTrack = ({ results, isAnswered, size }) => {
  const renderDisc = (index) =>
    index < results.length ? (
      <ResultMark key={index} isCorrect={results[index]} size={size} />
    ) : (
      <NumberDisc
        key={index}
        number={index + 1}
        isCurrent={index === results.length && !isAnswered}
        size={size}
      />
    );

  return (
    <View
      accessible
      role="img"
      aria-label={formatGameMessage("progress", {
        correctCount: countCorrect(results),
        answeredCount: results.length,
      })}
      style={styles.track}
    >
      {listIndexes(QUESTION_COUNT).map(renderDisc)}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: "row", justifyContent: "space-between" },
  disc: { alignItems: "center", justifyContent: "center" },
  current: {
    backgroundColor: COLORS.yellow,
    borderColor: COLORS.outline,
    borderWidth: 2.5,
  },
});

export default memo(ProgressTrack);
