import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import PopOnChange from "../../components/PopOnChange";

import BalloonBurst from "./BalloonBurst";
import Balloons from "./Balloons";
import Cat from "./Cat";
import { BALLOONS, getAltitude, SPRITE_SIZE } from "./geometry";

const ALTITUDE_SPRING = { damping: 9, stiffness: 60, mass: 1 };
const SWAY_TIMING = { duration: 3600, easing: Easing.linear };
const SWAY_DEGREES = 2.5;
const SWAY_DISTANCE = 2.5;

/** The cat under its balloons. It sinks as `balloonCount` falls, and sits down at 0. */
const FloatingCat = ({
  balloonCount,
  wordNumber,
  expression,
  scale,
  isPaused,
}) => {
  const hasLanded = balloonCount === 0;
  const altitude = useSharedValue(getAltitude(balloonCount));
  const swayPhase = useSharedValue(0);
  // A continued game must not replay the last burst.
  const [initialState] = useState({ wordNumber, balloonCount });
  const hasBurst =
    balloonCount <
    (wordNumber === initialState.wordNumber
      ? initialState.balloonCount
      : BALLOONS.length);

  useEffect(() => {
    altitude.set(withSpring(getAltitude(balloonCount), ALTITUDE_SPRING));
  }, [altitude, balloonCount]);

  useEffect(() => {
    if (isPaused || hasLanded) {
      return undefined;
    }
    swayPhase.set(0);
    swayPhase.set(withRepeat(withTiming(2 * Math.PI, SWAY_TIMING), -1));
    return () => cancelAnimation(swayPhase);
  }, [swayPhase, isPaused, hasLanded]);

  const motionStyle = useAnimatedStyle(() => {
    const verticalOffset = SWAY_DISTANCE * Math.sin(2 * swayPhase.get());
    return {
      transform: [
        { translateY: (verticalOffset - altitude.get()) * scale },
        { rotate: `${SWAY_DEGREES * Math.sin(swayPhase.get())}deg` },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.sprite,
        {
          height: SPRITE_SIZE.height * scale,
          width: SPRITE_SIZE.width * scale,
        },
        motionStyle,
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
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sprite: { alignSelf: "center", bottom: 0, position: "absolute" },
});

export default FloatingCat;
