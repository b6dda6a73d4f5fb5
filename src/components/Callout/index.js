import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import Panel from "../Panel";
import PopIn from "../PopIn";

/** A yellow panel that pops up over the middle of its parent and lets touches through. */
const Callout = (panelProps) => (
  <View style={styles.layer}>
    <PopIn>
      <Panel color={COLORS.yellow} {...panelProps} />
    </PopIn>
  </View>
);

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    inset: 0,
    justifyContent: "center",
    pointerEvents: "none",
    position: "absolute",
  },
});

export default Callout;
