import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { css } from "react-native-reanimated";

import MotionView from "../../components/MotionView";
import { OVERSHOOT_EASING } from "../../components/MotionView/pop";
import PopOnChange from "../../components/PopOnChange";

import BalloonBurst from "./BalloonBurst";
import Balloons from "./Balloons";
import Cat from "./Cat";
import { BALLOONS, getAltitude, SPRITE_SIZE } from "./geometry";

const ALTITUDE_TRANSITION = {
  transitionDuration: 900,
  transitionProperty: "transform",
  transitionTimingFunction: OVERSHOOT_EASING,
};

const createSwayFrame = (rise, degrees) => ({
  transform: [{ translateY: `${-rise}%` }, { rotate: `${degrees}deg` }],
});

const SWAY_ANIMATION = {
  animationDuration: 3600,
  animationIterationCount: "infinite",
  animationName: css.keyframes({
    from: createSwayFrame(0, -2.5),
    "50%": createSwayFrame(2.5, 2.5),
    to: createSwayFrame(0, -2.5),
  }),
  animationTimingFunction: "ease-in-out",
};

/** The cat under its balloons. It sinks as `balloonCount` falls, and sits down at 0. */
const FloatingCat = ({
  balloonCount,
  wordNumber,
  expression,
  scale,
  isPaused,
}) => {
  const hasLanded = balloonCount === 0;
  // A continued game must not replay the last burst.
  const [initialState] = useState({ wordNumber, balloonCount });
  const hasBurst =
    balloonCount <
    (wordNumber === initialState.wordNumber
      ? initialState.balloonCount
      : BALLOONS.length);

  const spriteStyle = {
    height: SPRITE_SIZE.height * scale,
    transform: [{ translateY: -getAltitude(balloonCount) * scale }],
    width: SPRITE_SIZE.width * scale,
  };

  return (
    <MotionView style={[styles.sprite, spriteStyle, ALTITUDE_TRANSITION]}>
      <MotionView
        style={[
          StyleSheet.absoluteFill,
          !isPaused && !hasLanded && SWAY_ANIMATION,
        ]}
      >
        {!hasLanded && (
          <PopOnChange value={wordNumber} fromScale={0.4}>
            <Balloons count={balloonCount} scale={scale} />
          </PopOnChange>
        )}
        <Cat expression={expression} isSeated={hasLanded} scale={scale} />
        {hasBurst && (
          <BalloonBurst
            key={balloonCount}
            balloon={BALLOONS[balloonCount]}
            scale={scale}
          />
        )}
      </MotionView>
    </MotionView>
  );
};

const styles = StyleSheet.create({
  sprite: { alignSelf: "center", bottom: 0, position: "absolute" },
});

export default memo(FloatingCat);
