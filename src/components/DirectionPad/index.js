import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { MIN_TARGET_SIZE, OUTLINE_WIDTH } from "../../constants/theme";
import DirectionKey from "../DirectionKey";
import Panel from "../Panel";

const KEY_GAP = 4;
const MAX_ASPECT_RATIO = 2.7;
const MIN_CROSS_HEIGHT = 2 * (MIN_TARGET_SIZE + OUTLINE_WIDTH) + 3 * KEY_GAP;

const OUTER_CORNERS = {
  left: ["borderTopLeftRadius", "borderBottomLeftRadius"],
  right: ["borderTopRightRadius", "borderBottomRightRadius"],
  up: ["borderTopLeftRadius", "borderTopRightRadius"],
  down: ["borderBottomLeftRadius", "borderBottomRightRadius"],
};

/** Four arrow keys: a cross on a base of `color`, or one row if `height` is too small for that. */
const DirectionPad = ({ height, color, onSelect }) => {
  if (height < MIN_CROSS_HEIGHT) {
    return (
      <View style={[styles.row, { height }]}>
        {["left", "up", "down", "right"].map((direction) => (
          <DirectionKey
            key={direction}
            direction={direction}
            onSelect={onSelect}
            style={styles.key}
          />
        ))}
      </View>
    );
  }

  const renderKey = (direction, outerRadius, iconSize, backgroundColor) => (
    <DirectionKey
      direction={direction}
      onSelect={onSelect}
      iconSize={iconSize}
      style={[
        styles.key,
        { backgroundColor },
        ...OUTER_CORNERS[direction].map((name) => ({ [name]: outerRadius })),
      ]}
    />
  );
  const sideRadius = height / 2 - OUTLINE_WIDTH - KEY_GAP;
  return (
    <Panel
      color={color}
      style={[
        styles.cross,
        {
          height,
          borderRadius: height / 2,
          maxWidth: height * MAX_ASPECT_RATIO,
        },
      ]}
    >
      {renderKey("left", sideRadius, height * 0.36, COLORS.blue)}
      <View style={styles.middleColumn}>
        {renderKey("up", height * 0.18, height * 0.28, COLORS.purple)}
        {renderKey("down", height * 0.18, height * 0.28, COLORS.purple)}
      </View>
      {renderKey("right", sideRadius, height * 0.36, COLORS.blue)}
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  cross: {
    alignSelf: "center",
    flexDirection: "row",
    gap: KEY_GAP,
    padding: KEY_GAP,
    width: "100%",
  },
  middleColumn: { flex: 1.1, gap: KEY_GAP },
  key: {
    boxShadow: "inset 0 4px 0 #FFFFFF80, inset 0 -4px 0 #241F3A1F",
    flex: 1,
  },
});

export default memo(DirectionPad);
