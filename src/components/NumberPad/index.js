import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";
import ToolKey from "../ToolKey";
import TouchDownKey from "../TouchDownKey";

const NumberKey = memo(function NumberKey({
  KeyFace,
  value,
  label,
  remainingCount,
  width,
  height,
  isNotesMode,
  isHighlighted,
  isDisabled,
  onSelect,
}) {
  const theme = useTheme();
  const restingColor = isNotesMode ? COLORS.purple : COLORS.white;
  return (
    <TouchDownKey
      label={label}
      color={isHighlighted ? COLORS.yellow : restingColor}
      isDisabled={isDisabled}
      onActivate={() => onSelect(value)}
      style={[
        { width, height },
        isNotesMode && styles.notesKey,
        isHighlighted && {
          boxShadow: `0 0 0 2.5px ${theme.text}`,
          transform: [{ translateY: -3 }],
        },
      ]}
    >
      <KeyFace {...{ value, remainingCount, width, height, isNotesMode }} />
    </TouchDownKey>
  );
});

export const getNumberPadHeight = ({ rowCount, keyHeight, gap }) =>
  rowCount * (keyHeight + gap) - gap;

export const getKeyWidth = (width, columnCount, gap) =>
  Math.floor((width + gap) / columnCount - gap);

/**
 * One key for each of `keys` (`{ value, label, remainingCount, isHighlighted,
 * isDisabled }`), drawn by `KeyFace`, and then Erase. `metrics` is
 * `{ columnCount, rowCount, keyHeight, gap }`.
 */
const NumberPad = ({ keys, width, metrics, onErase, ...keyProps }) => {
  const { columnCount, keyHeight, gap } = metrics;
  const keyWidth = getKeyWidth(width, columnCount, gap);
  return (
    <View style={[styles.pad, { width, gap }]}>
      {keys.map((key) => (
        <NumberKey
          key={key.value}
          {...key}
          {...keyProps}
          width={keyWidth}
          height={keyHeight}
        />
      ))}
      <ToolKey
        icon="eraser"
        caption={formatMessage("puzzles.erase")}
        color={COLORS.coral}
        width={keyWidth}
        height={keyHeight}
        onPress={onErase}
      />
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
