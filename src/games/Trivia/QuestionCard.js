import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Panel from "../../components/Panel";
import PopOnChange from "../../components/PopOnChange";
import Sunburst from "../../components/Sunburst";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

import { formatGameMessage } from "./messages";
import ResultMark, { getResultColor } from "./ResultMark";
import { formatSigned } from "./sums";
import TopicLabel from "./TopicLabel";
import { TOPICS } from "./topics";

// The card's height, at a `scale` of 1, from which the emblem sits above the topic's name.
const MIN_STACKED_HEIGHT = 196;
const MAX_SHORT_SUM_LENGTH = 8;

const Equation = ({ question, response, typedText, scale }) => {
  const isAnswered = response !== null;
  const isCorrect = response === question.answer;
  const text = formatSigned(response ?? typedText);
  const fontSize =
    (question.text.length > MAX_SHORT_SUM_LENGTH ? 24 : 34) * scale;
  return (
    <View style={[styles.equation, { gap: 8 * scale }]}>
      <Text variant="display" size={fontSize} testID="question">
        {formatGameMessage("equation", { text: question.text })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={formatGameMessage(text ? "entry" : "emptyEntry", { text })}
        style={[
          styles.entry,
          {
            backgroundColor: isAnswered
              ? getResultColor(isCorrect)
              : COLORS.white,
            height: 50 * scale,
            minWidth: 66 * scale,
          },
        ]}
      >
        <Text
          variant="display"
          size={fontSize}
          color={text ? COLORS.textPrimary : COLORS.textSecondary}
        >
          {text || formatGameMessage("entryPlaceholder")}
        </Text>
        {isAnswered && (
          <ResultMark
            isCorrect={isCorrect}
            size={22 * scale}
            style={styles.mark}
          />
        )}
      </View>
    </View>
  );
};

const QuestionCard = ({ question, response, typedText, height, scale }) => {
  const theme = useTheme();
  return (
    <Panel
      testID="question-card"
      color={theme.getTint(TOPICS[question.topic].color)}
      style={styles.card}
    >
      <Sunburst />
      <PopOnChange
        value={question.text}
        style={[
          styles.content,
          { gap: 5 * scale, paddingHorizontal: 10 * scale },
        ]}
      >
        <TopicLabel
          topic={question.topic}
          isStacked={height / scale >= MIN_STACKED_HEIGHT}
          scale={scale}
        />
        {question.choices ? (
          <Text
            variant="display"
            size={21 * scale}
            isCentered
            testID="question"
            style={{ lineHeight: 24 * scale }}
          >
            {question.text}
          </Text>
        ) : (
          <Equation
            question={question}
            response={response}
            typedText={typedText}
            scale={scale}
          />
        )}
      </PopOnChange>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: "center", overflow: "hidden" },
  content: { alignItems: "center" },
  equation: { alignItems: "center", flexDirection: "row" },
  entry: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderRadius: RADII.button,
    borderWidth: OUTLINE_WIDTH,
    justifyContent: "center",
    paddingHorizontal: 6,
  },
  mark: { position: "absolute", right: -10, top: -14 },
});

export default memo(QuestionCard);
