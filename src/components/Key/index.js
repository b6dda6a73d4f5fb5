import { Pressable } from "react-native";

import { getKeyStyle } from "./style";

/**
 * One key of a keyboard or pad. It is cheaper to mount than Button, plays no
 * feedback, and is light in both themes: its content uses COLORS.textPrimary.
 */
const Key = ({
  label,
  color,
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    aria-label={label}
    android_disableSound
    disabled={isDisabled}
    style={({ pressed }) =>
      getKeyStyle({ color, isDisabled, isPressed: pressed, style })
    }
    {...pressableProps}
  />
);

export default Key;
