import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

import { getNoteSlot } from "./geometry";
import { hasValue, listValues } from "./masks";

const MAX_ENLARGED_COUNT = 2;

const getEnlargedSlot = (cellSize, index, count) => {
  const size = cellSize * (count === 1 ? 0.4 : 0.32);
  const offset = (index - (count - 1) / 2) * size * 1.25;
  return { size, x: cellSize / 2 + offset, y: cellSize / 2 };
};

/** The small numbers of an empty cell: notes, a hint's values on discs, and crossed-out values. */
const Notes = ({ cellSize, maxValue, noteMask, hintMask, crossedMask }) => {
  const theme = useTheme();
  const values = listValues(noteMask | hintMask | crossedMask);
  // A hint's values are easier to read enlarged; notes keep their fixed slots.
  const isEnlarged = noteMask === 0 && values.length <= MAX_ENLARGED_COUNT;
  return values.map((value, index) => {
    const { size, x, y } = isEnlarged
      ? getEnlargedSlot(cellSize, index, values.length)
      : getNoteSlot(cellSize, maxValue, value);
    const isHinted = hasValue(hintMask, value);
    const isCrossed = hasValue(crossedMask, value);
    const color = isCrossed ? theme.error : theme.text;
    const side = size * 1.25;
    return (
      <View
        key={value}
        style={[
          styles.slot,
          { left: x - side / 2, top: y - side / 2, width: side, height: side },
          isHinted && styles.hinted,
        ]}
      >
        <Text
          size={size * 1.15}
          color={isHinted ? COLORS.textPrimary : color}
          style={{ lineHeight: side }}
        >
          {value}
        </Text>
        {isCrossed && (
          <View
            style={[
              styles.strike,
              { backgroundColor: color, height: Math.max(1, size / 11) },
            ]}
          />
        )}
      </View>
    );
  });
};

const styles = StyleSheet.create({
  slot: {
    alignItems: "center",
    justifyContent: "center",
    position: "absolute",
  },
  hinted: { backgroundColor: COLORS.yellow, borderRadius: 99 },
  strike: {
    position: "absolute",
    transform: [{ rotate: "-35deg" }],
    width: "100%",
  },
});

export default memo(Notes);
