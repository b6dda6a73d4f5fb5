import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import Text from "../../components/Text";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { formatInteger, formatMessage } from "../../i18n";

const PlayerScores = ({ playerScores, winnerNumber }) => (
  <View style={styles.row}>
    {playerScores.map((score, index) => (
      <Panel
        key={index}
        accessible
        color={PLAYER_COLORS[index]}
        style={styles.player}
      >
        <Text variant="display" size={52} color={COLORS.textPrimary}>
          {formatInteger(score)}
        </Text>
        <View style={styles.name}>
          {winnerNumber === index + 1 && <Icon name="trophy" size={20} />}
          <Text variant="display" size={17} color={COLORS.textPrimary}>
            {formatMessage("common.playerNumber", { number: index + 1 })}
          </Text>
        </View>
      </Panel>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 14, marginBottom: 6 },
  player: { alignItems: "center", flex: 1, paddingVertical: 10 },
  name: { alignItems: "center", flexDirection: "row", gap: 4 },
});

export default PlayerScores;
