import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";

/** Touches pass through to the playfield; only a screen reader activates the prompt itself. */
const StartPrompt = ({ message, onStart }) => {
  useAnnouncement(message);
  return (
    <View style={styles.layer}>
      <PopIn fromScale={0.8}>
        <Panel
          accessible
          role="status"
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={onStart}
          color={COLORS.yellow}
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
        </Panel>
      </PopIn>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    left: 0,
    pointerEvents: "none",
    position: "absolute",
    right: 0,
    top: "48%",
  },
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
