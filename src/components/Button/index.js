import { memo } from "react";
import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { MIN_TARGET_SIZE, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Icon from "../Icon";
import SpringPressable from "../SpringPressable";
import Text from "../Text";

const SIZES = {
  small: { minHeight: 46, fontSize: 16, iconSize: 18, paddingHorizontal: 8 },
  medium: { minHeight: 52, fontSize: 20, iconSize: 22, paddingHorizontal: 12 },
  large: { minHeight: 62, fontSize: 26, iconSize: 24, paddingHorizontal: 12 },
};

/**
 * Yellow is a screen's one primary action, blue is secondary and coral is
 * destructive. With `isIconOnly`, `label` is for the screen reader alone.
 */
const Button = ({
  label,
  icon,
  color = COLORS.blue,
  size = "medium",
  isIconOnly = false,
  isDisabled = false,
  style,
  ...pressableProps
}) => {
  const theme = useTheme();
  const { minHeight, fontSize, iconSize, paddingHorizontal } = SIZES[size];
  return (
    <SpringPressable
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        theme.outlined,
        { backgroundColor: color, minHeight },
        isIconOnly ? { width: minHeight } : { paddingHorizontal },
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={isIconOnly ? 22 : iconSize} />}
      {!isIconOnly && (
        <Text
          variant="heading"
          size={fontSize}
          color={COLORS.textPrimary}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: RADII.button,
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
    minWidth: MIN_TARGET_SIZE,
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});

export default memo(Button);
