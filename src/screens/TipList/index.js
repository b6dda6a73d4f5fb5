import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { formatMessage } from "../../i18n";

const TipList = ({ game, size = 15 }) => (
  <View style={styles.tips}>
    {formatMessage(`games.${game.id}.help`).map((tip) => (
      <View key={tip} style={styles.tip}>
        <Icon name="star" size={size + 3} />
        <Text size={size} style={styles.tipText}>
          {tip}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tips: { gap: 8 },
  tip: { flexDirection: "row", gap: 8 },
  tipText: { flex: 1 },
});

export default TipList;
