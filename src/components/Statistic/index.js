import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import Icon from "../Icon";
import Text from "../Text";

const Statistic = ({ icon, value, caption }) => {
  const { isCompact } = useScreenSize();
  return (
    <View accessible style={styles.statistic}>
      <Icon name={icon} size={isCompact ? 22 : 28} />
      <View style={styles.texts}>
        <Text variant="display" size={isCompact ? 18 : 21}>
          {value}
        </Text>
        <Text size={isCompact ? 12 : 13} isSecondary>
          {caption}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  statistic: {
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    gap: 7,
    justifyContent: "center",
  },
  texts: { flexShrink: 1 },
});

export default Statistic;
