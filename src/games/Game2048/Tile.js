import { memo, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { getColumn, getRow } from "../../engine/grid";
import { formatMessage } from "../../i18n";

import { GRID } from "./game";
import TileFace from "./TileFace";

const SLIDE = { duration: 110, easing: Easing.out(Easing.quad) };
const POP = { duration: 90 };
const SHRINK = { duration: 160, easing: Easing.in(Easing.exp) };
const MERGE_SCALE = 1.2;

/** Returns a shared value that slides to each new `coordinate`. */
const useSlidingValue = (coordinate) => {
  const slidingValue = useSharedValue(coordinate);
  const targetRef = useRef(coordinate);
  useEffect(() => {
    if (coordinate !== targetRef.current) {
      targetRef.current = coordinate;
      slidingValue.set(withTiming(coordinate, SLIDE));
    }
  }, [coordinate, slidingValue]);
  return slidingValue;
};

const Tile = ({ cell, value, drawnValue, isAbsorbed, cellSize, gap }) => {
  const column = getColumn(GRID, cell);
  const row = getRow(GRID, cell);
  const animatedColumn = useSlidingValue(column);
  const animatedRow = useSlidingValue(row);
  const scale = useSharedValue(0);
  const previousValueRef = useRef(drawnValue);

  useEffect(() => {
    const hasGrown = drawnValue > previousValueRef.current;
    previousValueRef.current = drawnValue;
    const finalScale = isAbsorbed ? withTiming(0, SHRINK) : withTiming(1, POP);
    scale.set(
      hasGrown
        ? withSequence(withTiming(MERGE_SCALE, POP), finalScale)
        : finalScale
    );
  }, [drawnValue, isAbsorbed, scale]);

  const pitch = cellSize + gap;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: gap + animatedColumn.get() * pitch },
      { translateY: gap + animatedRow.get() * pitch },
      { scale: scale.get() },
    ],
  }));

  const cellLabel = formatMessage("common.cellPosition", {
    row: row + 1,
    column: column + 1,
  });
  return (
    <Animated.View
      accessible={!isAbsorbed}
      aria-hidden={isAbsorbed}
      role="img"
      aria-label={`${cellLabel}: ${value}`}
      // Ears and hats overlap the row above.
      style={[styles.tile, { zIndex: isAbsorbed ? 0 : row + 1 }, motionStyle]}
    >
      <TileFace value={drawnValue} size={cellSize} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({ tile: { position: "absolute" } });

export default memo(Tile);
