import { Pressable, StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";

/**
 * One key of a keyboard or pad. It is cheaper to mount than Button, plays no
 * feedback, and is light in both themes: its content uses COLORS.textPrimary.
 */
const Key = ({
  label,
  color = COLORS.white,
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.key,
      { backgroundColor: color },
      isDisabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  key: {
    alignItems: "center",
    borderBottomWidth: 5,
    borderColor: COLORS.outline,
    borderRadius: 11,
    borderWidth: 2.5,
    justifyContent: "center",
  },
  disabled: { opacity: 0.45 },
  pressed: { transform: [{ translateY: 2 }, { scale: 0.94 }] },
});

export { styles as KEY_STYLES };

export default Key;
