import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";
import Background from "../Background";

/**
 * A faceted background with `children` inside the safe area. While `overlay`
 * (a Dialog, usually) is set, the screen reader skips `children`.
 */
const Screen = ({
  color = COLORS.yellow,
  isDark = false,
  hasBottomInset = true,
  overlay,
  children,
}) => {
  const theme = useTheme();
  const { insets } = useScreenSize();
  return (
    <View style={styles.screen}>
      <Background color={color} isDark={isDark || theme.isDark} />
      <View
        aria-hidden={Boolean(overlay)}
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingBottom: hasBottomInset ? insets.bottom : 0,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
      </View>
      {overlay}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", userSelect: "none" },
  content: { flex: 1 },
});

export default Screen;
