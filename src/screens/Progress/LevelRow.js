import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";
import { selectLevelProgress } from "../../store/levelProgress";

import GameRow from "./GameRow";

const LevelRow = ({ game }) => {
  const theme = useTheme();
  const { levelCount } = game;
  const completedCount = useSelector(
    (state) => selectLevelProgress(state, game.id).completed.length
  );
  const counts = { completedCount, levelCount };
  return (
    <GameRow
      game={game}
      label={formatMessage("detail.levelsDone", counts)}
      value={formatMessage("progress.levelFraction", counts)}
    >
      <View style={[styles.track, { backgroundColor: theme.divider }]}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * completedCount) / levelCount}%` },
          ]}
        />
      </View>
    </GameRow>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: 6, height: 12, overflow: "hidden" },
  bar: { backgroundColor: COLORS.emerald, borderRadius: 6, flex: 1 },
});

export default LevelRow;
