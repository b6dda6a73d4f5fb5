import { memo, useDeferredValue } from "react";
import { css } from "react-native-reanimated";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import MotionView from "../../components/MotionView";
import { getPopStyle, OVERSHOOT_EASING } from "../../components/MotionView/pop";

import DrawnStroke, { DRAW_DURATION_MS } from "./DrawnStroke";
import { getCellSquare, TILE_SIZE } from "./geometry";
import { listFaceLayers, MARK_SHAPES, MARK_VIEW_BOX } from "./markShapes";

const MARK_SIZE = TILE_SIZE - 6;
// Part of the stroke shows in the first frame after the touch.
const START_PROGRESS = 0.3;
const PULSE_STAGGER_MS = 25;

const createFrame = (scale) => ({ transform: [{ scale }] });

const MOOD_ANIMATIONS = {
  calm: getPopStyle(1.25),
  winning: {
    animationDuration: 400,
    animationIterationCount: 3,
    animationName: css.keyframes({ "40%": createFrame(1.22) }),
    ...createFrame(1.04),
  },
  losing: {
    animationDuration: 300,
    animationFillMode: "both",
    animationName: css.keyframes({ from: createFrame(1) }),
    animationTimingFunction: OVERSHOOT_EASING,
    ...createFrame(0.84),
  },
};

/** The mark on `cell`. It draws itself on mount, pulses when it wins and shrinks when it loses. */
const PlacedMark = ({ cell, playerNumber, mood, scale }) => {
  const faceMood = useDeferredValue(mood, null);
  const animationDelay =
    mood === "winning" ? DRAW_DURATION_MS + cell * PULSE_STAGGER_MS : 0;
  return (
    <MotionView
      style={[
        getCellSquare(cell, MARK_SIZE, scale),
        MOOD_ANIMATIONS[mood],
        { animationDelay },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={MARK_VIEW_BOX}>
        <DrawnStroke
          {...MARK_SHAPES[playerNumber - 1].stroke}
          startProgress={START_PROGRESS}
        />
        {faceMood && (
          <Drawing layers={listFaceLayers(playerNumber, faceMood)} />
        )}
      </Svg>
    </MotionView>
  );
};

export default memo(PlacedMark);
