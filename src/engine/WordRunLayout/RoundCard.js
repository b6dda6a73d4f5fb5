import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import LetterTile from "../../components/LetterTile";
import Mascot from "../../components/Mascot";
import Panel from "../../components/Panel";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { formatMessage } from "../../i18n";

const MASCOT_HEIGHT_RATIO = 0.42;
const HORIZONTAL_PADDING = 12;
const TILE_GAP = 3;
const MAX_TILE_WIDTH = 44;
const TILE_ASPECT_RATIO = 0.88;

const AnswerTiles = ({ answer, layout }) => {
  const rowWidth =
    layout.controlsWidth - 2 * (HORIZONTAL_PADDING + OUTLINE_WIDTH);
  const tileWidth = Math.min(
    rowWidth / answer.length - TILE_GAP,
    MAX_TILE_WIDTH * layout.fontScale
  );
  return (
    <View accessible role="img" aria-label={answer} style={styles.row}>
      {[...answer].map((letter, index) => (
        <LetterTile
          key={index}
          letter={letter}
          color={COLORS.teal}
          width={tileWidth}
          height={tileWidth / TILE_ASPECT_RATIO}
        />
      ))}
    </View>
  );
};

/** Replaces the keyboard after a word: it offers the next word, or shows the missed one. */
const RoundCard = ({ gameId, G, layout, onNextWord }) => {
  const { controlsHeight, fontScale } = layout;
  const isSolved = G.status === "solved";
  return (
    <PopIn fromScale={0.8}>
      <Panel style={[styles.card, { height: controlsHeight }]}>
        <View style={styles.row}>
          <Mascot
            expression={isSolved ? "cheering" : "curious"}
            size={controlsHeight * MASCOT_HEIGHT_RATIO}
          />
          <Text variant="display" size={26 * fontScale}>
            {formatMessage(
              `games.${gameId}.${isSolved ? "solvedCount" : "answerCaption"}`,
              { count: G.solvedCount }
            )}
          </Text>
        </View>
        {isSolved ? (
          <Button
            label={formatMessage(`games.${gameId}.nextWord`)}
            icon="play"
            color={COLORS.yellow}
            size={fontScale > 1 ? "large" : "medium"}
            onPress={onNextWord}
          />
        ) : (
          <AnswerTiles answer={G.answer} layout={layout} />
        )}
      </Panel>
    </PopIn>
  );
};

const styles = StyleSheet.create({
  card: {
    justifyContent: "space-evenly",
    paddingBottom: 8,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: TILE_GAP,
    justifyContent: "center",
  },
});

export default RoundCard;
