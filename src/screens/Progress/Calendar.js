import { StyleSheet, View } from "react-native";

import DayMarker from "../../components/DayMarker";
import Text from "../../components/Text";
import { listIndexes } from "../../engine/grid";
import { useCurrentDate } from "../../hooks/useCurrentDate";
import { formatMessage } from "../../i18n";
import { addDaysToDate, getWeekdayIndex } from "../../store/dates";

import { formatDay, getDayOfMonth } from "./dateFormats";

const WEEK_COUNT = 4;
const MARKER_SIZE = 33;

/** Returns the dates of each of the last weeks, from Monday to Sunday. */
const listWeeks = (currentDate) => {
  const daysSinceMonday = (getWeekdayIndex(currentDate) + 6) % 7;
  const firstOffset = -daysSinceMonday - 7 * (WEEK_COUNT - 1);
  return listIndexes(WEEK_COUNT).map((week) =>
    listIndexes(7).map((day) =>
      addDaysToDate(currentDate, firstOffset + 7 * week + day)
    )
  );
};

const Day = ({ date, currentDate, isPlayed }) => {
  if (date > currentDate) {
    return <View style={styles.cell} />;
  }
  const label = formatMessage(
    isPlayed ? "progress.dayPlayed" : "progress.dayMissed",
    {
      date: formatDay(date),
    }
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      <DayMarker
        isPlayed={isPlayed}
        isToday={date === currentDate}
        size={MARKER_SIZE}
      >
        <Text size={13}>{getDayOfMonth(date)}</Text>
      </DayMarker>
    </View>
  );
};

const Calendar = ({ playedDates }) => {
  const currentDate = useCurrentDate();
  const weeks = listWeeks(currentDate);
  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <Text key={date} size={13} isSecondary isCentered style={styles.cell}>
            {formatMessage("weekdayInitials")[getWeekdayIndex(date)]}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <Day
              key={date}
              date={date}
              currentDate={currentDate}
              isPlayed={playedDates.includes(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: { gap: 6 },
  week: { flexDirection: "row" },
  cell: { alignItems: "center", flex: 1 },
});

export default Calendar;
