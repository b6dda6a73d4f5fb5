import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";

import { formatGameMessage } from "./messages";
import { TOPICS } from "./topics";

/** The topic's emblem and name, side by side or, with `isStacked`, one above the other. */
const TopicLabel = ({ topic, isStacked, scale }) => {
  const size = (isStacked ? 84 : 38) * scale;
  return (
    <View style={[styles.label, { gap: 5 * scale }, !isStacked && styles.row]}>
      <Svg width={size} height={size} viewBox="-9 -9 66 66">
        <G
          stroke={COLORS.outline}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={24} cy={24} r={31} fill={COLORS.surface} />
          {TOPICS[topic].emblem.map(([path, fill], index) => (
            <Path key={index} d={path} fill={fill} />
          ))}
        </G>
      </Svg>
      <Text variant="heading" size={13 * scale} isSecondary>
        {formatGameMessage(`topics.${topic}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { alignItems: "center" },
  row: { flexDirection: "row" },
});

export default memo(TopicLabel);
