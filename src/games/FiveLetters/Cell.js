import { memo } from "react";
import { StyleSheet, View } from "react-native";

import FlipTransition from "./FlipTransition";
import JumpTransition from "./JumpTransition";
import { formatGameMessage, getLetterLabel } from "./messages";
import LetterStateBadge, {
  LETTER_STATE_COLORS,
} from "../../components/LetterStateBadge";
import LetterTile from "../../components/LetterTile";
import PopIn from "../../components/PopIn";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

const MIN_BADGE_SIZE = 13;

const renderTile = ({ letter, state, animation, columnIndex, size }) => {
  const typedTile = <LetterTile letter={letter} width={size} />;
  if (!state) {
    return <PopIn fromScale={0.7}>{typedTile}</PopIn>;
  }
  const scoredTile = (
    <LetterTile letter={letter} color={LETTER_STATE_COLORS[state]} width={size}>
      <LetterStateBadge
        state={state}
        size={Math.max(size * 0.33, MIN_BADGE_SIZE)}
        style={styles.badge}
      />
    </LetterTile>
  );
  if (animation === "flip") {
    return (
      <FlipTransition front={typedTile} columnIndex={columnIndex}>
        {scoredTile}
      </FlipTransition>
    );
  }
  return animation === "jump" ? (
    <JumpTransition distance={size * 0.35} columnIndex={columnIndex}>
      {scoredTile}
    </JumpTransition>
  ) : (
    scoredTile
  );
};

/** `animation` is "flip", "jump" or undefined. `isCursor` marks where the next letter goes. */
const Cell = (props) => {
  const { letter, state, rowIndex, columnIndex, size, isCursor } = props;
  const theme = useTheme();
  const position = formatMessage("common.cellPosition", {
    row: rowIndex + 1,
    column: columnIndex + 1,
  });
  const content = letter
    ? getLetterLabel(letter, state)
    : formatGameMessage("emptyCell");
  return (
    <View
      accessible
      role="img"
      aria-label={`${position}: ${content}`}
      style={{
        height: size,
        width: size,
      }}
    >
      {letter && renderTile(props)}
      {isCursor && (
        <View
          style={[
            styles.cursor,
            {
              backgroundColor: theme.translucentCard,
              borderColor: theme.text,
              borderRadius: size * 0.22,
            },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { position: "absolute", right: -5, top: -5 },
  cursor: { borderStyle: "dashed", borderWidth: 2.5, flex: 1 },
});

export default memo(Cell);
