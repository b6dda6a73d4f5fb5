import { StyleSheet, View } from "react-native";

import LetterKey from "./LetterKey";
import Icon from "../Icon";
import Key from "../Key";

const LETTER_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
const MAX_ROW_LENGTH = LETTER_ROWS[0].length;
const ROW_GAP = 6;
const COLUMN_GAP_RATIO = 0.01;

export const getKeyboardHeight = (keyHeight) =>
  LETTER_ROWS.length * (keyHeight + ROW_GAP) - ROW_GAP;

/**
 * The letter keyboard of the word games. `letterStates` maps a lowercase letter
 * to "correct", "present" or "absent". `getKeyLabel(letter, state)` and
 * `onLetterPress(letter)` must keep their identity, because keys are memoised.
 * `leftKey` and `rightKey` are optional `{ label, icon, color, onPress }` keys
 * at the ends of the bottom row.
 */
const Keyboard = ({
  width,
  keyHeight,
  letterStates,
  getKeyLabel,
  onLetterPress,
  leftKey,
  rightKey,
}) => {
  const gap = width * COLUMN_GAP_RATIO;
  const keyWidth = (width + gap) / MAX_ROW_LENGTH - gap;

  const renderActionKey = ({ icon, ...keyProps }) => (
    <Key hitSlop={gap / 2} style={styles.actionKey} {...keyProps}>
      <Icon name={icon} size={keyHeight * 0.5} />
    </Key>
  );

  return (
    <View testID="keyboard" style={styles.keyboard}>
      {LETTER_ROWS.map((letters) => {
        const isBottomRow = letters === LETTER_ROWS.at(-1);
        return (
          <View key={letters} style={[styles.row, { gap }]}>
            {isBottomRow && leftKey && renderActionKey(leftKey)}
            {[...letters].map((letter) => (
              <LetterKey
                key={letter}
                letter={letter}
                state={letterStates[letter]}
                width={keyWidth}
                height={keyHeight}
                gap={gap}
                getLabel={getKeyLabel}
                onPress={onLetterPress}
              />
            ))}
            {isBottomRow && rightKey && renderActionKey(rightKey)}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  keyboard: { gap: ROW_GAP },
  row: { flexDirection: "row", justifyContent: "center" },
  actionKey: { flex: 1 },
});

export default Keyboard;
