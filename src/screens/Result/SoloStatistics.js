import { StyleSheet, View } from "react-native";

import Statistic from "../../components/Statistic";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStreakLength } from "../../hooks/useStreakLength";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage, formatScore } from "../../i18n";

import WeekStrip from "./WeekStrip";

const SoloStatistics = ({ game, previousBestValue }) => {
  const theme = useTheme();
  const { isCompact } = useScreenSize();
  const streakLength = useStreakLength();
  return (
    <>
      <View
        style={[
          styles.statistics,
          { backgroundColor: theme.card, paddingVertical: isCompact ? 4 : 11 },
        ]}
      >
        <Statistic
          icon="trophy"
          value={
            previousBestValue === null
              ? formatMessage("detail.noBest")
              : formatScore(game.scoreUnit, previousBestValue)
          }
          caption={formatMessage("result.previousBest")}
        />
        <Statistic
          icon="flame"
          value={formatMessage("common.dayCount", { count: streakLength })}
          caption={formatMessage("common.streak")}
        />
      </View>
      {!isCompact && <WeekStrip />}
    </>
  );
};

const styles = StyleSheet.create({
  statistics: { borderRadius: 16, flexDirection: "row", paddingHorizontal: 4 },
});

export default SoloStatistics;
