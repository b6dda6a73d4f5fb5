import { StyleSheet, View } from "react-native";

import { getNoteSlot } from "./geometry";
import { hasValue, listValues } from "./masks";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

/** The small numbers of an empty cell: notes, a hint's values on discs, and crossed-out values. */
const Notes = ({ cellSize, maxValue, noteMask, hintMask, crossedMask }) => {
  const theme = useTheme();
  return listValues(noteMask | hintMask | crossedMask).map((value) => {
    const { size, x, y } = getNoteSlot(cellSize, maxValue, value);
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

export default Notes;
