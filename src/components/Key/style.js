import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";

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

export const getKeyStyle = ({
  color = COLORS.white,
  isDisabled,
  isPressed,
  style,
}) => [
  styles.key,
  { backgroundColor: color },
  isDisabled && styles.disabled,
  style,
  isPressed && styles.pressed,
];
