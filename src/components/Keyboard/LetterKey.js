import { memo } from "react";
import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import Key from "../Key";
import LetterStateBadge, { LETTER_STATE_COLORS } from "../LetterStateBadge";
import Text from "../Text";

const LetterKey = ({
  letter,
  state,
  width,
  height,
  gap,
  getLabel,
  onPress,
}) => (
  <Key
    label={getLabel(letter, state)}
    color={LETTER_STATE_COLORS[state]}
    hitSlop={gap / 2}
    onPress={() => onPress(letter)}
    style={{ borderRadius: Math.min(width * 0.28, 12), height, width }}
  >
    <Text
      variant="heading"
      size={height * (state ? 0.37 : 0.42)}
      color={COLORS.textPrimary}
    >
      {letter}
    </Text>
    {state && (
      <LetterStateBadge
        state={state}
        size={height * 0.28}
        style={styles.badge}
      />
    )}
  </Key>
);

const styles = StyleSheet.create({ badge: { flexShrink: 0 } });

export default memo(LetterKey);
