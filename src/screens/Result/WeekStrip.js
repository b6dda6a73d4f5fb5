import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import DayMarker from "../../components/DayMarker";
import Text from "../../components/Text";
import { listIndexes } from "../../engine/grid";
import { useCurrentDate } from "../../hooks/useCurrentDate";
import { formatMessage } from "../../i18n";
import { addDaysToDate, getWeekdayIndex } from "../../store/dates";

const WeekStrip = () => {
  const currentDate = useCurrentDate();
  const playedDates = useSelector((state) => state.playedDates);
  const dates = listIndexes(7).map((index) =>
    addDaysToDate(currentDate, index - 6)
  );
  const count = dates.filter((date) => playedDates.includes(date)).length;
  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage("result.daysPlayed", { count })}
      style={styles.strip}
    >
      {dates.map((date) => (
        <View key={date} style={styles.day}>
          <DayMarker
            isPlayed={playedDates.includes(date)}
            isToday={date === currentDate}
            size={34}
          />
          <Text size={12} isSecondary>
            {formatMessage("weekdayInitials")[getWeekdayIndex(date)]}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", justifyContent: "space-between" },
  day: { alignItems: "center", gap: 2 },
});

export default WeekStrip;
