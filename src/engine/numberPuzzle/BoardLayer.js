import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** An SVG canvas over the whole board that takes no touches. */
const BoardLayer = ({ metrics, children }) => (
  <View aria-hidden style={styles.layer}>
    <Svg width={metrics.size} height={metrics.size}>
      {children}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  layer: { inset: 0, pointerEvents: "none", position: "absolute" },
});

export default BoardLayer;
