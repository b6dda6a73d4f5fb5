import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";

import { getTileLayers, TILE_MARGIN } from "./tileLayers";

const DRAWING_UNITS = 100 + 2 * TILE_MARGIN;
const VIEW_BOX = `${-TILE_MARGIN} ${-TILE_MARGIN} ${DRAWING_UNITS} ${DRAWING_UNITS}`;

/** The cat and number of the tile `value`, in a square of `size`. */
const TileFace = ({ value, size }) => {
  const scale = size / 100;
  const offset = -TILE_MARGIN * scale;
  return (
    <View
      style={[
        styles.face,
        { height: size, width: size, paddingTop: size * 0.3 },
      ]}
    >
      <Svg
        width={DRAWING_UNITS * scale}
        height={DRAWING_UNITS * scale}
        viewBox={VIEW_BOX}
        style={[styles.drawing, { left: offset, top: offset }]}
      >
        <Drawing layers={getTileLayers(value)} strokeWidth={3.8} />
      </Svg>
      <Text
        variant="display"
        size={size * Math.min(0.48, 1.42 / String(value).length)}
        color={COLORS.textPrimary}
      >
        {value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  face: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute" },
});

export default memo(TileFace);
