import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { COLORS } from "../../constants/colors";
import { FONTS, MAX_FONT_SCALE, MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Icon from "../Icon";
import Panel from "../Panel";

const TextField = ({ label, icon, accessory, style, ...inputProps }) => {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Panel style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name={icon} size={20} color={theme.text} />
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: theme.text }]}
        {...inputProps}
      />
      {accessory}
    </Panel>
  );
};

const styles = StyleSheet.create({
  field: {
    alignItems: "center",
    borderRadius: 25,
    flexDirection: "row",
    gap: 8,
    paddingLeft: 14,
  },
  focused: { borderColor: COLORS.cobalt },
  input: {
    flex: 1,
    fontFamily: FONTS.body,
    fontSize: 17,
    height: MIN_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    padding: 0,
  },
});

export default TextField;
