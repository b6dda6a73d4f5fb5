import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

/** The strip behind a paddle where the finger rests. Without `label` it is only a backdrop. */
const DragZone = ({ height, scale, color, label, isInverted = false }) => {
  const theme = useTheme();
  const fontSize = Math.max(14, scale * 4.4);
  return (
    <View
      style={[
        styles.zone,
        {
          height,
          backgroundColor: theme.isDark ? theme.getTint(color) : color,
        },
        isInverted && styles.inverted,
      ]}
    >
      {label && (
        <View style={[styles.rail, { height: Math.max(24, height * 0.5) }]}>
          <Icon name="left" size={fontSize * 1.3} color={theme.text} />
          <Text variant="display" size={fontSize}>
            {label}
          </Text>
          <Icon name="right" size={fontSize * 1.3} color={theme.text} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  zone: {
    borderColor: COLORS.outline,
    borderTopWidth: 3,
    justifyContent: "flex-end",
    padding: 6,
  },
  inverted: { transform: [{ rotate: "180deg" }] },
  rail: {
    alignItems: "center",
    backgroundColor: "#FFFFFF14",
    borderColor: "#FFFFFF99",
    borderRadius: 14,
    borderStyle: "dashed",
    borderWidth: 2,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 10,
  },
});

export default memo(DragZone);
