import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

const MARKER_PITCH = 24;
const MIN_COLUMN_COUNT = 14;
const MAX_ROW_COUNT = 3;
const CIRCLE_PATH = "m-9 0a9 9 0 1 0 18 0a9 9 0 1 0-18 0z";
const CHECK_PATH = "m-4 .5l3 3l5-6.5";

/** Draws one marker for each pad of the sequence, the first `completedCount` ticked. */
const SequenceProgress = ({ sequenceLength, completedCount, height }) => {
  const theme = useTheme();
  const rowCount = Math.min(
    MAX_ROW_COUNT,
    Math.ceil(sequenceLength / MIN_COLUMN_COUNT)
  );
  const columnCount = Math.ceil(sequenceLength / rowCount);
  const centers = listIndexes(sequenceLength).map((index) => {
    const x = ((index % columnCount) + 0.5) * MARKER_PITCH;
    const y = (Math.floor(index / columnCount) + 0.5) * MARKER_PITCH;
    return `M${x} ${y}`;
  });
  const getPath = (count, shapePath) =>
    centers
      .slice(0, count)
      .reduce((path, center) => path + center + shapePath, "M0 0");
  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage("games.simon.progress", {
        completedCount,
        sequenceLength,
      })}
      style={styles.progress}
    >
      <Text variant="display" size={height * 0.3}>
        {formatMessage("games.simon.round", { number: sequenceLength })}
      </Text>
      <Svg
        width="100%"
        height={height * 0.52}
        viewBox={`0 0 ${columnCount * MARKER_PITCH} ${rowCount * MARKER_PITCH}`}
      >
        <G stroke={COLORS.outline} strokeWidth={2} strokeLinejoin="round">
          <Path
            d={getPath(sequenceLength, CIRCLE_PATH)}
            fill={theme.isDark ? theme.divider : theme.card}
          />
          <Path d={getPath(completedCount, CIRCLE_PATH)} fill={COLORS.yellow} />
          <Path
            d={getPath(completedCount, CHECK_PATH)}
            fill="none"
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { alignItems: "center", gap: 4 },
});

export default memo(SequenceProgress);
