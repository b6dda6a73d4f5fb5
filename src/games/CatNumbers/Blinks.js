import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import { getCellOrigin } from "../../engine/numberPuzzle/geometry";
import { useStableCallback } from "../../hooks/useStableCallback";

import { Eyelids } from "./Cat";
import { PIECE_VIEW_BOX } from "./CatPiece";

const BLINK_DURATION_MS = 150;
// The periods differ so that the cats do not blink together.
const BLINK_PERIODS_MS = { 1: 3700, 2: 2900, 3: 4700, 4: 3300, 5: 4100 };

/** One pair of eyelids visits each cat numbered `value` in turn, without a React commit. */
const Blink = memo(function Blink({ value, cellSize, listOrigins }) {
  const origin = useSharedValue(null);
  useEffect(() => {
    let blinkCount = 0;
    let timeoutId;
    const intervalId = setInterval(() => {
      const origins = listOrigins(value);
      blinkCount += 1;
      origin.set(origins[blinkCount % origins.length] ?? null);
      timeoutId = setTimeout(() => origin.set(null), BLINK_DURATION_MS);
    }, BLINK_PERIODS_MS[value]);
    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
    };
  }, [listOrigins, origin, value]);
  const blinkStyle = useAnimatedStyle(() => ({
    opacity: origin.get() ? 1 : 0,
    transform: [
      { translateX: origin.get()?.left ?? 0 },
      { translateY: origin.get()?.top ?? 0 },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.eyelids, blinkStyle]}>
      <Svg width={cellSize} height={cellSize} viewBox={PIECE_VIEW_BOX}>
        <Eyelids value={value} />
      </Svg>
    </Animated.View>
  );
});

const Blinks = ({ puzzle, metrics, values, statuses }) => {
  const listOrigins = useStableCallback((value) =>
    puzzle.cells
      .filter((cell) => values[cell] === value && statuses[cell] === "normal")
      .map((cell) => getCellOrigin(metrics, cell))
  );
  return useReducedMotion()
    ? null
    : Object.keys(BLINK_PERIODS_MS).map((key) => (
        <Blink
          key={key}
          value={Number(key)}
          cellSize={metrics.cellSize}
          listOrigins={listOrigins}
        />
      ));
};

const styles = StyleSheet.create({
  eyelids: { left: 0, pointerEvents: "none", position: "absolute", top: 0 },
});

export default Blinks;
