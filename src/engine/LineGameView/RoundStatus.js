import { StyleSheet, View } from "react-native";

import Mascot from "../../components/Mascot";
import Text from "../../components/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";

const MAX_FONT_SIZE = 23;

/** The mascot says `message`. A screen reader hears `moveDescription` first. */
const RoundStatus = ({ message, expression, moveDescription, height }) => {
  const theme = useTheme();
  useAnnouncement([moveDescription, message].filter(Boolean).join(". "));
  return (
    <View style={[styles.row, { height }]}>
      <Mascot expression={expression} size={height} />
      <View
        style={[
          styles.bubble,
          { backgroundColor: theme.card, height: Math.max(44, height * 0.74) },
        ]}
      >
        <Text
          variant="display"
          size={Math.min(MAX_FONT_SIZE, 9 + height * 0.135)}
          isCentered
          numberOfLines={2}
        >
          {message}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: 6 },
  bubble: {
    borderBottomLeftRadius: 5,
    borderRadius: 20,
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 10,
  },
});

export default RoundStatus;
