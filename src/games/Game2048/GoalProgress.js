import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Panel from "../../components/Panel";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import { GOAL_VALUE } from "./game";
import TileFace from "./TileFace";
import { STAGE_COLORS } from "./tileLayers";

const MAX_TILE_SIZE = 64;

/** Shows `message` over one bar for each tile from 2 to 2048, filled up to `highestValue`. */
const GoalProgress = ({ highestValue, message, width, height }) => {
  const theme = useTheme();
  const stageCount = Math.min(Math.log2(highestValue), STAGE_COLORS.length);
  const tileSize = Math.min(height * 0.64, width * 0.15, MAX_TILE_SIZE);
  useAnnouncement(message);
  return (
    <Panel
      accessible
      role="img"
      aria-label={formatMessage("games.2048.progress", {
        message,
        value: highestValue,
      })}
      style={[styles.panel, { height, borderRadius: height * 0.26 }]}
    >
      <TileFace value={highestValue} size={tileSize} />
      <View style={styles.middleColumn}>
        <Text
          variant="display"
          size={Math.min(height * 0.27, width * 0.05)}
          isCentered
        >
          {message}
        </Text>
        <View style={[styles.bars, { height: height * 0.36 }]}>
          {STAGE_COLORS.map((color, index) => (
            <View
              key={color}
              style={[
                styles.bar,
                { height: `${40 + 6 * index}%` },
                index < stageCount
                  ? [styles.filledBar, { backgroundColor: color }]
                  : { backgroundColor: theme.divider },
              ]}
            />
          ))}
        </View>
      </View>
      <TileFace
        value={Math.max(GOAL_VALUE, highestValue * 2)}
        size={tileSize}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    flexDirection: "row",
    gap: 8,
    paddingHorizontal: 10,
  },
  middleColumn: { flex: 1, gap: 2 },
  bars: { alignItems: "flex-end", flexDirection: "row", gap: 2 },
  bar: { borderRadius: 5, flex: 1 },
  filledBar: { borderColor: COLORS.outline, borderWidth: 2 },
});

export default memo(GoalProgress);
