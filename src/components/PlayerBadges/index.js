import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";
import Text from "../Text";

export const PLAYER_BADGES_HEIGHT = 58;
export const PLAYER_EMBLEM_SIZE = 38;

const MIN_REGULAR_WIDTH = 360;
const FONT_SIZES = {
  narrow: { name: 15, caption: 13 },
  regular: { name: 18, caption: 13 },
  tablet: { name: 23, caption: 17 },
};

/**
 * Two name plates. Each of `players` is `{ name, caption, emblem }`, and the
 * one at `activeIndex` is raised.
 */
const PlayerBadges = ({
  players,
  activeIndex,
  height = PLAYER_BADGES_HEIGHT,
}) => {
  const theme = useTheme();
  const { width, isTablet } = useScreenSize();
  const phoneClass = width < MIN_REGULAR_WIDTH ? "narrow" : "regular";
  const fontSizes = FONT_SIZES[isTablet ? "tablet" : phoneClass];
  return (
    <View style={[styles.row, { height }]}>
      {players.map(({ name, caption, emblem }, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.badge,
            {
              backgroundColor: theme.translucentCard,
              borderRadius: height / 2,
            },
            index === activeIndex && [
              theme.outlined,
              { backgroundColor: theme.card },
            ],
          ]}
        >
          {emblem}
          <View style={styles.texts}>
            <Text variant="display" size={fontSizes.name} numberOfLines={1}>
              {name}
            </Text>
            <Text size={fontSizes.caption} isSecondary numberOfLines={1}>
              {caption}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  badge: {
    alignItems: "center",
    borderColor: "transparent",
    borderWidth: 3,
    flex: 1,
    flexDirection: "row",
    gap: 7,
    paddingHorizontal: 7,
  },
  texts: { flex: 1 },
});

export default PlayerBadges;
