import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Panel from "../../components/Panel";
import Statistic from "../../components/Statistic";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH, RADII } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStreakLength } from "../../hooks/useStreakLength";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage, formatScore } from "../../i18n";
import { selectBestScore, selectLatestBestScore } from "../../store/bestScores";

const GameSummary = ({ game, level }) => {
  const theme = useTheme();
  const { isCompact, isTablet, isLandscape } = useScreenSize();
  const streakLength = useStreakLength();
  const best = useSelector(
    (state) =>
      selectBestScore(state, game.id, level) ??
      selectLatestBestScore(state, game.id)
  );
  const phoneRulesSize = isCompact ? 14 : 16;
  return (
    <Panel style={[styles.panel, { maxHeight: isTablet ? 660 : 430 }]}>
      <View
        style={[
          styles.artwork,
          { backgroundColor: game.color, minHeight: isLandscape ? 420 : 110 },
        ]}
      >
        <Image source={game.art} accessibilityLabel="" style={styles.image} />
      </View>
      <View style={[styles.rules, isCompact && styles.compactSection]}>
        {formatMessage(`games.${game.id}.rules`).map((line) => (
          <Text key={line} size={isTablet ? 20 : phoneRulesSize} isCentered>
            {line}
          </Text>
        ))}
      </View>
      <View
        style={[
          styles.statistics,
          isCompact && styles.compactSection,
          { borderColor: theme.divider },
        ]}
      >
        <Statistic
          icon="trophy"
          value={
            best
              ? formatScore(game.scoreUnit, best.value)
              : formatMessage("detail.noBest")
          }
          caption={formatMessage(
            best?.level ? "detail.bestOnLevel" : "detail.best",
            { level: best?.level }
          )}
        />
        <Statistic
          icon="flame"
          value={formatMessage("common.dayCount", { count: streakLength })}
          caption={formatMessage("common.streak")}
        />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: COLORS.outline,
    borderTopLeftRadius: RADII.panel - OUTLINE_WIDTH,
    borderTopRightRadius: RADII.panel - OUTLINE_WIDTH,
    overflow: "hidden",
  },
  image: { flex: 1 },
  rules: { gap: 3, paddingHorizontal: 6, paddingVertical: 13 },
  statistics: {
    borderTopWidth: 2,
    flexDirection: "row",
    paddingHorizontal: 6,
    paddingVertical: 11,
  },
  compactSection: { paddingVertical: 6 },
});

export default GameSummary;
