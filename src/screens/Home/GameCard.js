import { Image } from "expo-image";
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "../../components/Icon";
import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage, formatScore } from "../../i18n";
import { selectLatestBestScore } from "../../store/bestScores";
import { selectSavedGame } from "../../store/savedGames";

export const CARD_MARGIN = 7;

const CARD_RADIUS = 20;

const formatBest = (game, { value, level }) => {
  const score = formatScore(game.scoreUnit, value);
  return level ? formatMessage("home.bestOnLevel", { score, level }) : score;
};

const GameCard = ({ game }) => {
  const theme = useTheme();
  const { isCompact } = useScreenSize();
  const best = useSelector((state) => selectLatestBestScore(state, game.id));
  const canContinue = useSelector((state) =>
    Boolean(selectSavedGame(state, game.id))
  );
  const caption = best
    ? formatBest(game, best)
    : formatMessage(canContinue ? "home.noScore" : "home.notPlayed");
  const label = [
    game.title,
    best ? formatMessage("home.best", { score: caption }) : caption,
    canContinue && formatMessage("home.canContinue"),
  ];
  return (
    <SpringPressable
      aria-label={label.filter(Boolean).join(". ")}
      onPress={() => router.navigate(`/game/${game.id}`)}
      style={[styles.card, theme.outlined, { backgroundColor: theme.card }]}
    >
      <View style={[styles.artwork, { backgroundColor: game.color }]}>
        <Image
          source={game.art}
          recyclingKey={game.id}
          accessibilityLabel=""
          style={styles.image}
        />
      </View>
      {canContinue && (
        <View style={styles.badge}>
          <Icon name="play" size={11} color={COLORS.white} />
          <Text variant="heading" size={12} color={COLORS.white}>
            {formatMessage("home.canContinue")}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="display" size={isCompact ? 15 : 17}>
          {game.title}
        </Text>
        <View style={styles.caption}>
          {best && <Icon name="trophy" size={15} />}
          <Text size={13} isSecondary style={styles.captionText}>
            {caption}
          </Text>
        </View>
      </View>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, flex: 1, margin: CARD_MARGIN },
  artwork: {
    aspectRatio: 1.32,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: COLORS.outline,
    borderTopLeftRadius: CARD_RADIUS - OUTLINE_WIDTH,
    borderTopRightRadius: CARD_RADIUS - OUTLINE_WIDTH,
    overflow: "hidden",
  },
  image: { flex: 1 },
  badge: {
    alignItems: "center",
    backgroundColor: COLORS.outline,
    borderRadius: 12,
    flexDirection: "row",
    gap: 4,
    left: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
    position: "absolute",
    top: 6,
  },
  texts: { gap: 2, paddingBottom: 9, paddingHorizontal: 8, paddingTop: 7 },
  caption: { alignItems: "center", flexDirection: "row", gap: 4 },
  captionText: { flexShrink: 1 },
});

export default memo(GameCard);
