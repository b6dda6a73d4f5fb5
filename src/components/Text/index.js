import { createContext, memo, useContext } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { FONTS, MAX_FONT_SCALE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** False inside a playfield, whose text is sized to fit its board. */
export const FontScalingContext = createContext(true);

/** `variant` is "body", "display" (titles and numbers) or "heading" (display in capitals). */
const Text = ({
  variant = "body",
  size = 16,
  color,
  isSecondary = false,
  isCentered = false,
  style,
  ...textProps
}) => {
  const theme = useTheme();
  const themeColor = isSecondary ? theme.textSecondary : theme.text;
  return (
    <NativeText
      allowFontScaling={useContext(FontScalingContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        isCentered && styles.centered,
        { fontSize: size, color: color ?? themeColor },
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  body: { fontFamily: FONTS.body, includeFontPadding: false },
  display: { fontFamily: FONTS.display, includeFontPadding: false },
  heading: {
    fontFamily: FONTS.display,
    includeFontPadding: false,
    letterSpacing: 0.3,
    textTransform: "uppercase",
  },
  centered: { textAlign: "center" },
});

export default memo(Text);
