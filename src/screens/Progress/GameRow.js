import { Image } from "expo-image";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";

/** A game's picture and title with `value` beside it and `children` below; it opens Game Detail. */
const GameRow = ({ game, label, value, children }) => (
  <SpringPressable
    aria-label={`${game.title}. ${label}`}
    onPress={() => router.navigate(`/game/${game.id}`)}
    style={styles.row}
  >
    <View style={styles.frame}>
      <Image source={game.art} accessibilityLabel="" style={styles.image} />
    </View>
    <View style={styles.details}>
      <View style={styles.titleLine}>
        <Text variant="display" size={17} style={styles.title}>
          {game.title}
        </Text>
        <Text variant="display" size={17}>
          {value}
        </Text>
      </View>
      {children}
    </View>
  </SpringPressable>
);

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: 10 },
  frame: {
    borderColor: COLORS.outline,
    borderRadius: 12,
    borderWidth: 2.5,
    height: 46,
    overflow: "hidden",
    width: 58,
  },
  image: { flex: 1 },
  details: { flex: 1, gap: 3 },
  titleLine: { flexDirection: "row", gap: 8 },
  title: { flex: 1 },
});

export default GameRow;
