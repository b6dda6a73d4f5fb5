import { memo } from "react";
import { StyleSheet, View } from "react-native";

import LetterStateBadge, {
  LETTER_STATE_COLORS,
} from "../../components/LetterStateBadge";
import LetterTile from "../../components/LetterTile";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import AnimatedTile from "./AnimatedTile";
import { getCellOffset } from "./geometry";
import { formatGameMessage, getLetterLabel } from "./messages";

const MIN_BADGE_SIZE = 13;

const getContentLabel = ({ letter, state, knownLetter }) => {
  if (letter) {
    return getLetterLabel(letter, state);
  }
  return formatGameMessage(knownLetter ? "knownCell" : "emptyCell", {
    letter: knownLetter?.toUpperCase(),
  });
};

const KnownLetter = ({ letter, size }) => (
  <View
    style={[
      styles.knownLetter,
      {
        backgroundColor: useTheme().getTint(COLORS.teal),
        borderRadius: size,
        margin: size * 0.14,
      },
    ]}
  >
    <Text variant="heading" size={size * 0.42} isSecondary>
      {letter}
    </Text>
  </View>
);

/** An empty cell shows `knownLetter`, which an earlier guess placed in its column. */
const Cell = (props) => {
  const { letter, state, knownLetter, rowIndex, columnIndex, size } = props;
  const position = formatMessage("common.cellPosition", {
    row: rowIndex + 1,
    column: columnIndex + 1,
  });
  const tile = letter && (
    <LetterTile
      letter={letter}
      color={props.isRejected ? COLORS.pink : LETTER_STATE_COLORS[state]}
      width={size}
    >
      {state && (
        <LetterStateBadge
          state={state}
          size={Math.max(size * 0.33, MIN_BADGE_SIZE)}
          style={styles.badge}
        />
      )}
    </LetterTile>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${position}: ${getContentLabel(props)}`}
      style={[
        styles.cell,
        { height: size, left: getCellOffset(columnIndex) * size, width: size },
      ]}
    >
      {tile && props.isAnimated ? (
        <AnimatedTile
          isFlipping={props.isFlipping}
          isWinning={props.isWinning}
          isRevealed={Boolean(state)}
          columnIndex={columnIndex}
        >
          {tile}
        </AnimatedTile>
      ) : (
        tile
      )}
      {!tile && knownLetter && <KnownLetter letter={knownLetter} size={size} />}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { position: "absolute" },
  badge: { position: "absolute", right: -5, top: -5 },
  knownLetter: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
  },
});

export default memo(Cell);
