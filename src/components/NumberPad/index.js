import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";
import Icon from "../Icon";
import Key from "../Key";
import Text from "../Text";

const MIN_CAPTIONED_KEY_WIDTH = 50;

const NumberKey = memo(function NumberKey({
  KeyFace,
  value,
  label,
  remainingCount,
  width,
  height,
  isNotesMode,
  isSuggested,
  isDisabled,
  onSelect,
}) {
  const theme = useTheme();
  const restingColor = isNotesMode ? COLORS.purple : COLORS.white;
  return (
    <Key
      label={label}
      color={isSuggested ? COLORS.yellow : restingColor}
      isDisabled={isDisabled}
      onPress={() => onSelect(value)}
      style={[
        { width, height },
        isNotesMode && styles.notesKey,
        isSuggested && {
          boxShadow: `0 0 0 2.5px ${theme.text}`,
          transform: [{ translateY: -3 }],
        },
      ]}
    >
      <KeyFace {...{ value, remainingCount, width, height, isNotesMode }} />
    </Key>
  );
});

export const getNumberPadHeight = ({ rowCount, keyHeight, gap }) =>
  rowCount * (keyHeight + gap) - gap;

/**
 * One key for each of `keys` (`{ value, label, remainingCount, isSuggested,
 * isDisabled }`), drawn by `KeyFace`, and then Erase. `metrics` is
 * `{ rowCount, keyHeight, gap }`.
 */
const NumberPad = ({ keys, width, metrics, onErase, ...keyProps }) => {
  const { rowCount, keyHeight, gap } = metrics;
  const columnCount = Math.ceil((keys.length + 1) / rowCount);
  const keyWidth = Math.floor((width + gap) / columnCount - gap);
  const eraseLabel = formatMessage("puzzles.erase");
  return (
    <View style={[styles.pad, { gap }]}>
      {keys.map((key) => (
        <NumberKey
          key={key.value}
          {...key}
          {...keyProps}
          width={keyWidth}
          height={keyHeight}
        />
      ))}
      <Key
        label={eraseLabel}
        color={COLORS.coral}
        onPress={onErase}
        style={{ width: keyWidth, height: keyHeight }}
      >
        <Icon name="eraser" size={Math.min(keyWidth - 8, keyHeight * 0.42)} />
        {keyWidth >= MIN_CAPTIONED_KEY_WIDTH && (
          <Text
            variant="heading"
            size={keyWidth * 0.23}
            color={COLORS.textPrimary}
          >
            {eraseLabel}
          </Text>
        )}
      </Key>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  notesKey: { borderRadius: 20 },
});

export default NumberPad;
