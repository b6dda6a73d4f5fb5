import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";

/** A game's artwork beside `title` and `caption`; `children` follow them. */
const GameRow = ({ game, title, caption, style, children }) => {
  const theme = useTheme();
  const { isCompact } = useScreenSize();
  return (
    <View style={[styles.row, { backgroundColor: theme.card }, style]}>
      <View style={styles.artwork}>
        <Image source={game.art} accessibilityLabel="" style={styles.image} />
      </View>
      <View style={styles.texts}>
        <Text variant="display" size={isCompact ? 16 : 19}>
          {title}
        </Text>
        <Text size={14} isSecondary>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    borderRadius: 18,
    flexDirection: "row",
    gap: 10,
    padding: 8,
  },
  artwork: {
    borderColor: COLORS.outline,
    borderRadius: 12,
    borderWidth: 2,
    height: 56,
    overflow: "hidden",
    width: 62,
  },
  image: { flex: 1 },
  texts: { flex: 1 },
});

export default GameRow;
