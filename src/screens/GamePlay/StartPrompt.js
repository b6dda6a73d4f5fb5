import { StyleSheet } from "react-native";

import Callout from "../../components/Callout";
import { getActivationProps } from "../../components/GestureCell/activation";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";

/** Touches pass through to the playfield; only a screen reader activates the prompt itself. */
const StartPrompt = ({ message, onStart }) => {
  useAnnouncement(message);
  return (
    <Callout
      accessible
      role="status"
      {...getActivationProps(onStart)}

      style={styles.prompt}
    >
      <Icon name="play" />
      <Text
        variant="display"
        size={19}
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
    maxWidth: 270,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  message: { flexShrink: 1 },
});

export default StartPrompt;
