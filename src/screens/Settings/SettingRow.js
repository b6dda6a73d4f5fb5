import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

const SettingRow = ({
  icon,
  color,
  label,
  caption,
  accessory,
  ...pressableProps
}) => {
  const theme = useTheme();
  return (
    <SpringPressable
      aria-label={caption ? `${label}. ${caption}` : label}
      style={styles.row}
      {...pressableProps}
    >
      <View style={[styles.icon, { backgroundColor: color }]}>
        <Icon name={icon} />
      </View>
      <View style={styles.texts}>
        <Text variant="display" size={20}>
          {label}
        </Text>
        {caption && (
          <Text size={15} isSecondary>
            {caption}
          </Text>
        )}
      </View>
      {accessory ?? (
        <Icon name="forward" size={20} color={theme.textSecondary} />
      )}
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  icon: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderRadius: 13,
    borderWidth: 2.5,
    height: 42,
    justifyContent: "center",
    width: 42,
  },
  texts: { flex: 1 },
});

export default SettingRow;
