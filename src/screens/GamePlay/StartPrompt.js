import { StyleSheet } from "react-native";

import Callout from "../../components/Callout";
import { getActivationProps } from "../../components/GestureCell/activation";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSizeClass } from "../../hooks/useSizeClass";

const FONT_SIZES = { compact: 16, regular: 19, tablet: 30 };

/** Touches pass through to the playfield; only a screen reader activates the prompt itself. */
const StartPrompt = ({ message, onStart }) => {
  const fontSize = FONT_SIZES[useSizeClass()];
  useAnnouncement(message);
  return (
    <Callout
      accessible
      role="status"
      {...getActivationProps(onStart)}

      style={[
        styles.prompt,
        {
          maxWidth: fontSize * 14,
          paddingHorizontal: fontSize * 0.8,
          paddingVertical: fontSize * 0.45,
        },
      ]}
    >
      <Icon name="play" size={fontSize * 1.15} />
      <Text
        variant="display"
        size={fontSize}
        color={COLORS.textPrimary}
        style={styles.message}
      >
        {message}
      </Text>
    </Callout>
  );
};

const styles = StyleSheet.create({
  prompt: {
    alignItems: "center",
    flexDirection: "row",
    gap: 8,
  },
  message: { flexShrink: 1 },
});

export default StartPrompt;
