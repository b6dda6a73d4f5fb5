import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

import { APPLE_LAYERS, FRUIT_VIEW_BOX } from "./fruitLayers";

/** The sign on the garden fence. */
const AppleCounter = ({ count, cellSize }) => (
  <View
    accessible
    role="img"
    aria-label={formatMessage("games.snake.appleCount", { count })}
    style={[
      styles.sign,
      {
        borderRadius: cellSize * 0.35,
        gap: cellSize * 0.12,
        height: cellSize * 1.5,
        top: cellSize * 0.45,
        width: cellSize * 3.1,
      },
    ]}
  >
    <Svg width={cellSize} height={cellSize} viewBox={FRUIT_VIEW_BOX}>
      <Drawing layers={APPLE_LAYERS} />
    </Svg>
    <Text variant="display" size={cellSize * 0.85} color={COLORS.textPrimary}>
      {count}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  sign: {
    alignItems: "center",
    alignSelf: "center",
    backgroundColor: "#FFE0A8",
    borderColor: COLORS.outline,
    borderWidth: 2.5,
    boxShadow: "inset 0 -4px 0 #E8B877",
    flexDirection: "row",
    justifyContent: "center",
    position: "absolute",
  },
});

export default memo(AppleCounter);
