import { memo, useDeferredValue, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";

import DrawnStroke, { DRAW_DURATION_MS } from "./DrawnStroke";
import { getCellSquare, TILE_SIZE } from "./geometry";
import { listFaceLayers, MARK_SHAPES, MARK_VIEW_BOX } from "./markShapes";

const MARK_SIZE = TILE_SIZE - 6;
// Part of the stroke shows in the first frame after the touch.
const START_PROGRESS = 0.3;
const START_SCALE = 1.25;
const LANDING_SPRING = { damping: 12, stiffness: 320, mass: 0.6 };
const PULSE_COUNT = 3;
const PULSE_STAGGER_MS = 25;

const animateMood = (mood, cell) => {
  if (mood === "winning") {
    const pulse = withSequence(
      withTiming(1.22, { duration: 170 }),
      withTiming(1.04, { duration: 230 })
    );
    return withDelay(
      DRAW_DURATION_MS + cell * PULSE_STAGGER_MS,
      withRepeat(pulse, PULSE_COUNT)
    );
  }
  return withSpring(mood === "losing" ? 0.84 : 1, LANDING_SPRING);
};

/** The mark on `cell`. It draws itself on mount, pulses when it wins and shrinks when it loses. */
const PlacedMark = ({ cell, playerNumber, mood, scale }) => {
  const faceMood = useDeferredValue(mood, null);
  const markScale = useSharedValue(START_SCALE);
  useEffect(() => {
    markScale.set(animateMood(mood, cell));
  }, [markScale, mood, cell]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: markScale.get() }],
  }));
  return (
    <Animated.View style={[getCellSquare(cell, MARK_SIZE, scale), scaleStyle]}>
      <Svg width="100%" height="100%" viewBox={MARK_VIEW_BOX}>
        <DrawnStroke
          {...MARK_SHAPES[playerNumber - 1].stroke}
          startProgress={START_PROGRESS}
        />
        {faceMood && (
          <Drawing layers={listFaceLayers(playerNumber, faceMood)} />
        )}
      </Svg>
    </Animated.View>
  );
};

export default memo(PlacedMark);
