import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Text from "../../components/Text";

const DIGIT_WIDTH_EM = 0.62;
const SEPARATOR_WIDTH_EM = 0.28;

// Lilita One has proportional digits, so the width follows the digit count instead.
const getWidthEm = (value) => {
  const digitCount = value.replace(/\D/g, "").length;
  return (
    digitCount * DIGIT_WIDTH_EM +
    (value.length - digitCount) * SEPARATOR_WIDTH_EM
  );
};

const Counter = ({ label, value, isStacked }) => {
  const fontSize = isStacked ? 19 : 23;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={isStacked ? styles.stacked : styles.inline}
    >
      <Text size={isStacked ? 11 : 15} isSecondary>
        {label}
      </Text>
      <Text
        variant="display"
        size={fontSize}
        style={{ minWidth: Math.ceil(getWidthEm(value) * fontSize) }}
      >
        {value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  inline: { alignItems: "baseline", flexDirection: "row", gap: 6 },
  stacked: { alignItems: "flex-start" },
});

export default memo(Counter);
