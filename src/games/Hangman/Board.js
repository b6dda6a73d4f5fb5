import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

import { getBalloonCount, getRevealedLetters } from "./game";
import { getClueLabel } from "./messages";
import Scene from "./Scene";
import WordCell from "./WordCell";

const CELL_GAP = 3;
const WORD_PADDING = 8;
const CELL_ASPECT_RATIO = 0.84;
// Multiples of the key height, which follows the size of the screen.
const MAX_CELL_HEIGHT_RATIO = 0.92;
const WORD_AREA_HEIGHT_RATIO = 1.9;

export const getSceneHeight = ({ boardHeight, keyHeight }) =>
  boardHeight - 2 * OUTLINE_WIDTH - keyHeight * WORD_AREA_HEIGHT_RATIO;

const END_EXPRESSIONS = { solved: "cheering", missed: "sleepy" };

const getExpression = ({ status, answer, guessedLetters }) => {
  if (status !== "playing") {
    return END_EXPRESSIONS[status];
  }
  const lastLetter = guessedLetters.at(-1);
  return !lastLetter || answer.includes(lastLetter) ? "happy" : "surprised";
};

const Board = ({ G, layout, shakeStyle, isPaused }) => {
  const theme = useTheme();
  // The scene and the celebration cost the most, so they follow the letters by a frame.
  const deferredG = useDeferredValue(G);
  const { boardWidth, keyHeight, fontScale } = layout;
  const innerWidth = boardWidth - 2 * OUTLINE_WIDTH;
  const maxCellHeight = keyHeight * MAX_CELL_HEIGHT_RATIO;
  const cellWidth = Math.min(
    (innerWidth - 2 * WORD_PADDING + CELL_GAP) / G.answer.length - CELL_GAP,
    maxCellHeight * CELL_ASPECT_RATIO
  );
  const cellHeight = (maxCellHeight + cellWidth / CELL_ASPECT_RATIO) / 2;

  return (
    <Panel style={styles.board}>
      <Scene
        balloonCount={getBalloonCount(deferredG)}
        wordNumber={deferredG.wordNumber}
        expression={getExpression(deferredG)}
        width={innerWidth}
        height={getSceneHeight(layout)}
        fontScale={fontScale}
        isPaused={isPaused}
      />
      <View style={styles.wordArea}>
        <PopOnChange value={G.wordNumber} style={styles.content}>
          <View style={styles.clue}>
            <Icon name="bulb" size={20 * fontScale} color={theme.text} />
            <Text variant="display" size={19 * fontScale}>
              {getClueLabel(G.category)}
            </Text>
          </View>
          <Animated.View style={[styles.word, shakeStyle]}>
            {getRevealedLetters(G).map((letter, index) => (
              <WordCell
                key={index}
                letter={letter}
                index={index}
                isSolved={deferredG.status === "solved"}
                width={cellWidth}
                height={cellHeight}
              />
            ))}
          </Animated.View>
        </PopOnChange>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  wordArea: {
    borderColor: COLORS.outline,
    borderTopWidth: OUTLINE_WIDTH,
    flex: 1,
  },
  content: {
    alignItems: "center",
    flex: 1,
    justifyContent: "space-evenly",
    paddingBottom: 3,
  },
  clue: { alignItems: "center", flexDirection: "row", gap: 4 },
  word: { flexDirection: "row", gap: CELL_GAP },
});

export default Board;
