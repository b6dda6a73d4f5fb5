import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Panel from "../../components/Panel";
import Statistic from "../../components/Statistic";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { GAMES } from "../../games/catalog";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStreakLength } from "../../hooks/useStreakLength";
import { formatMessage } from "../../i18n";
import { navigateHome } from "../navigation";
import ScrollingPage from "../ScrollingPage";

import BestRow from "./BestRow";
import Calendar from "./Calendar";
import LevelRow from "./LevelRow";

const Section = ({ title, children }) => (
  <Panel style={styles.section}>
    <Text role="heading" variant="heading" size={19}>
      {title}
    </Text>
    {children}
  </Panel>
);

const StreakSection = () => {
  const streakLength = useStreakLength();
  const longestLength = useSelector((state) => state.streak.longest);
  const playedDates = useSelector((state) => state.playedDates);
  return (
    <Section title={formatMessage("progress.days")}>
      <View style={styles.statistics}>
        <Statistic
          icon="flame"
          value={formatMessage("common.dayCount", { count: streakLength })}
          caption={formatMessage("progress.currentStreak")}
        />
        <Statistic
          icon="star"
          value={formatMessage("common.dayCount", { count: longestLength })}
          caption={formatMessage("progress.longestStreak")}
        />
      </View>
      <Calendar playedDates={playedDates} />
    </Section>
  );
};

const Progress = () => {
  const { isTablet } = useScreenSize();
  const bestScores = useSelector((state) => state.bestScores);
  const hasLevelProgress = useSelector(
    (state) => state.levelProgress.length > 0
  );
  const isEmpty = bestScores.length === 0 && !hasLevelProgress;
  const hasBest = (game) => bestScores.some((best) => best.gameId === game.id);
  const gamesWithBestFirst = [
    ...GAMES.filter(hasBest),
    ...GAMES.filter((game) => !hasBest(game)),
  ];
  const pageProps = {
    title: formatMessage("progress.title"),
    color: COLORS.orange,
  };

  if (isEmpty) {
    return (
      <ScrollingPage {...pageProps}>
        <EmptyState
          expression="sleepy"
          title={formatMessage("progress.emptyTitle")}
          message={formatMessage("progress.emptyMessage")}
        >
          <Button
            label={formatMessage("progress.findGame")}
            color={COLORS.yellow}
            onPress={navigateHome}
          />
        </EmptyState>
        <StreakSection />
      </ScrollingPage>
    );
  }
  return (
    <ScrollingPage {...pageProps} maxWidth={1000}>
      <View style={[styles.columns, isTablet && styles.tabletColumns]}>
        <View style={[styles.columns, isTablet && styles.tabletColumn]}>
          <StreakSection />
          <Section title={formatMessage("progress.levels")}>
            {GAMES.filter((game) => game.hasLevels).map((game) => (
              <LevelRow key={game.id} game={game} />
            ))}
          </Section>
        </View>
        <View style={isTablet && styles.tabletColumn}>
          <Section title={formatMessage("progress.bests")}>
            {gamesWithBestFirst.map((game) => (
              <BestRow key={game.id} game={game} />
            ))}
          </Section>
        </View>
      </View>
    </ScrollingPage>
  );
};

const styles = StyleSheet.create({
  section: { gap: 12, padding: 14 },
  statistics: { flexDirection: "row" },
  columns: { gap: 18 },
  tabletColumns: { flexDirection: "row" },
  tabletColumn: { flex: 1 },
});

export default Progress;
