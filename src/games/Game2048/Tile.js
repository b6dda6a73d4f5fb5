import { memo, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { GOAL_VALUE, GRID } from "./game";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { getColumn, getRow } from "../../engine/grid";
import { formatMessage } from "../../i18n";

const SLIDE = { duration: 110, easing: Easing.out(Easing.quad) };
const POP_DELAY_MS = 70;
const MIN_SMILING_VALUE = 128;

// Indexed by the exponent of the value, from 2 to 2048.
const TILE_COLORS = [
  COLORS.white,
  "#FFEFC2",
  COLORS.teal,
  COLORS.green,
  COLORS.blue,
  COLORS.purple,
  COLORS.pink,
  COLORS.orange,
  COLORS.yellow,
  "#8FA8FF",
  COLORS.coral,
];

const getFacePath = (value) => {
  const eyes =
    value >= GOAL_VALUE ? "M3 6q3-5 6 0M23 6q3-5 6 0" : "M6 3v2M26 3v2";
  const mouth = value >= MIN_SMILING_VALUE ? "M11 5q5 7 10 0" : "M13 6q3 3 6 0";
  return eyes + mouth;
};

const Tile = ({ cell, value, isAbsorbed, cellSize, gap }) => {
  const column = getColumn(GRID, cell);
  const row = getRow(GRID, cell);
  const animatedColumn = useSharedValue(column);
  const animatedRow = useSharedValue(row);
  const scale = useSharedValue(0.2);
  const previousValueRef = useRef(null);

  useEffect(() => {
    animatedColumn.set(withTiming(column, SLIDE));
    animatedRow.set(withTiming(row, SLIDE));
  }, [column, row, animatedColumn, animatedRow]);

  useEffect(() => {
    const peakScale = previousValueRef.current === null ? 1.04 : 1.18;
    previousValueRef.current = value;
    scale.set(
      withDelay(
        POP_DELAY_MS,
        withSequence(
          withTiming(peakScale, { duration: 90 }),
          withTiming(1, { duration: 90 })
        )
      )
    );
  }, [value, scale]);

  const pitch = cellSize + gap;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: gap + animatedColumn.get() * pitch },
      { translateY: gap + animatedRow.get() * pitch },
      { scale: scale.get() },
    ],
  }));

  const position = formatMessage("common.cellPosition", {
    row: row + 1,
    column: column + 1,
  });
  return (
    <Animated.View
      accessible={!isAbsorbed}
      aria-hidden={isAbsorbed}
      role="img"
      aria-label={`${position}: ${value}`}
      style={[
        styles.tile,
        {
          backgroundColor:
            TILE_COLORS[(Math.log2(value) - 1) % TILE_COLORS.length],
          borderRadius: cellSize * 0.2,
          height: cellSize,
          width: cellSize,
          zIndex: isAbsorbed ? 1 : 2,
        },
        motionStyle,
      ]}
    >
      <View style={styles.shine} />
      <Text
        variant="display"
        size={cellSize * Math.min(0.46, 1.38 / String(value).length)}
        color={COLORS.textPrimary}
      >
        {value}
      </Text>
      <Svg width={cellSize * 0.4} height={cellSize * 0.15} viewBox="0 0 32 12">
        <Path
          d={getFacePath(value)}
          fill="none"
          stroke={COLORS.outline}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderWidth: 3,
    justifyContent: "center",
    position: "absolute",
  },
  shine: {
    backgroundColor: COLORS.white,
    borderRadius: 6,
    height: "6%",
    left: "13%",
    opacity: 0.75,
    position: "absolute",
    top: "9%",
    width: "22%",
  },
});

export default memo(Tile);
