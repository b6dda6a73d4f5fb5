import { StyleSheet } from "react-native";

import Icon from "../../components/Icon";
import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

const STATUSES = {
  locked: { labelKey: "detail.levelLocked" },
  open: { labelKey: "common.levelNumber", color: COLORS.white },
  completed: { labelKey: "detail.levelCompleted", color: COLORS.green },
};

const LevelButton = ({ level, status, isSelected, height, onSelect }) => {
  const theme = useTheme();
  const { labelKey, color } = STATUSES[status];
  const isLocked = status === "locked";
  return (
    <SpringPressable
      role="radio"
      aria-label={formatMessage(labelKey, { level })}
      aria-checked={isSelected}
      isDisabled={isLocked}
      onPress={() => onSelect(level)}
      style={[
        styles.button,
        { height },
        isLocked
          ? [styles.locked, { borderColor: theme.textSecondary }]
          : [theme.outlined, { backgroundColor: color }],
        isSelected && styles.selected,
      ]}
    >
      {isLocked ? (
        <Icon name="lock" size={18} color={theme.textSecondary} />
      ) : (
        <Text variant="display" size={19} color={COLORS.textPrimary}>
          {level}
        </Text>
      )}
      {status === "completed" && <Icon name="check" size={12} />}
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: RADII.button,
    borderWidth: OUTLINE_WIDTH,
    flexDirection: "row",
    gap: 1,
    justifyContent: "center",
  },
  locked: { opacity: 0.45 },
  selected: { backgroundColor: COLORS.yellow, borderWidth: 5 },
});

export default LevelButton;
