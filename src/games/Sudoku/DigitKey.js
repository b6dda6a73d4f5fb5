import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";

const MIN_COUNT_SIZE = 11;

/** A digit over the number of its copies still to place, or a tick when there are none. */
const DigitKey = ({ value, remainingCount, height, isNotesMode }) => {
  const lineHeight = height * 0.48;
  const countSize = Math.max(MIN_COUNT_SIZE, height * 0.19);
  const pillHeight = countSize + 2;
  const color = remainingCount > 0 ? COLORS.blue : COLORS.green;
  return (
    <>
      <Text
        variant={isNotesMode ? "body" : "display"}
        size={lineHeight * (isNotesMode ? 0.75 : 1)}
        color={COLORS.textPrimary}
        style={{ lineHeight }}
      >
        {value}
      </Text>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: isNotesMode ? COLORS.white : color,
            height: pillHeight,
          },
        ]}
      >
        {remainingCount > 0 ? (
          <Text
            size={countSize}
            color={COLORS.textPrimary}
            style={{ lineHeight: pillHeight }}
          >
            {remainingCount}
          </Text>
        ) : (
          <Icon name="check" size={countSize} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignItems: "center",
    borderRadius: 99,
    justifyContent: "center",
    minWidth: 16,
    width: "42%",
  },
});

export default memo(DigitKey);
