import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useBackButton } from "../../hooks/useBackButton";
import { useScreenSize } from "../../hooks/useScreenSize";
import EmblemCard from "../EmblemCard";

/** Pass it to Screen as `overlay`. Android's Back button calls `onDismiss`. */
const Dialog = ({ title, onDismiss, children, ...cardProps }) => {
  const { insets } = useScreenSize();
  useBackButton(onDismiss);
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[
        styles.scrim,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <EmblemCard title={title} {...cardProps}>
          {children}
        </EmblemCard>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim, inset: 0, position: "absolute" },
  content: { flex: 1 },
});

export default Dialog;
