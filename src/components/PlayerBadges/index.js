import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";
import Text from "../Text";

export const PLAYER_BADGES_HEIGHT = 58;
export const PLAYER_EMBLEM_SIZE = 38;

const MIN_REGULAR_WIDTH = 360;

/**
 * Two name plates. Each of `players` is `{ name, caption, emblem }`, and the
 * one at `activeIndex` is raised.
 */
const PlayerBadges = ({ players, activeIndex }) => {
  const theme = useTheme();
  const { width } = useScreenSize();
  return (
    <View style={styles.row}>
      {players.map(({ name, caption, emblem }, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.badge,
            { backgroundColor: theme.translucentCard },
            index === activeIndex && [
              theme.outlined,
              { backgroundColor: theme.card },
            ],
          ]}
        >
          {emblem}
          <View style={styles.texts}>
            <Text
              variant="display"
              size={width < MIN_REGULAR_WIDTH ? 15 : 18}
              numberOfLines={1}
            >
              {name}
            </Text>
            <Text size={13} isSecondary numberOfLines={1}>
              {caption}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, height: PLAYER_BADGES_HEIGHT },
  badge: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: PLAYER_BADGES_HEIGHT / 2,
    borderWidth: 3,
    flex: 1,
    flexDirection: "row",
    gap: 7,
    paddingHorizontal: 7,
  },
  texts: { flex: 1 },
});

export default PlayerBadges;
