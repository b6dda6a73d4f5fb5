import { StyleSheet, View } from "react-native";

import Icon from "../Icon";
import Text from "../Text";

const Statistic = ({ icon, value, caption }) => (
  <View accessible style={styles.statistic}>
    <Icon name={icon} size={28} />
    <View style={styles.texts}>
      <Text variant="display" size={21}>
        {value}
      </Text>
      <Text size={13} isSecondary>
        {caption}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  statistic: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: 7,
    justifyContent: "center",
  },
  texts: { flexShrink: 1 },
});

export default Statistic;
