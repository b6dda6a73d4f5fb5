import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import Text from "../Text";

const MIN_THICK_OUTLINE_WIDTH = 40;

/** An outlined tile with one capital letter. `children` are drawn over it. */
const LetterTile = ({
  letter,
  color = COLORS.white,
  width,
  height = width,
  children,
}) => (
  <View
    style={[
      styles.tile,
      {
        backgroundColor: color,
        borderRadius: width * 0.22,
        borderWidth: width >= MIN_THICK_OUTLINE_WIDTH ? 3 : 2,
        height,
        width,
      },
    ]}
  >
    <View style={styles.highlight} />
    <Text
      variant="heading"
      size={Math.min(width * 0.75, height * 0.6)}
      color={COLORS.textPrimary}
    >
      {letter}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderColor: COLORS.outline,
    justifyContent: "center",
  },
  highlight: {
    backgroundColor: COLORS.white,
    borderRadius: 6,
    height: "7%",
    left: "12%",
    opacity: 0.75,
    position: "absolute",
    top: "8%",
    width: "24%",
  },
});

export default memo(LetterTile);
