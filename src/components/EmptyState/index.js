import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import Mascot from "../Mascot";
import PopIn from "../PopIn";
import Text from "../Text";

/** The mascot, a title, a message, and `children` as the way forward. */
const EmptyState = ({ expression = "curious", title, message, children }) => {
  const { isCompact } = useScreenSize();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <PopIn>
        <Mascot expression={expression} size={isCompact ? 92 : 140} />
      </PopIn>
      <Text role="heading" variant="display" size={25} isCentered>
        {title}
      </Text>
      {message && (
        <Text size={17} isSecondary isCentered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    alignSelf: "center",
    gap: 8,
    maxWidth: 420,
    padding: 16,
  },
  actions: { gap: 14, marginTop: 8, minWidth: 200 },
});

export default EmptyState;
