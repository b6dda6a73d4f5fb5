import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { LETTER_REVEAL_MS } from "./game";

const TYPED_SCALE = 1.18;
const JUMP_STAGGER_MS = 80;
const RISE_DURATION_MS = 150;
const SETTLE_SPRING = { damping: 11, stiffness: 320, mass: 0.6 };

/**
 * Pops `children` on mount, holds them edge-on while `isFlipping`, and makes
 * them jump by `jumpHeight` when `isWinning` becomes true.
 */
const AnimatedTile = ({
  isFlipping,
  isWinning,
  jumpHeight,
  columnIndex,
  children,
}) => {
  const scale = useSharedValue(TYPED_SCALE);
  const flipScale = useSharedValue(1);
  const lift = useSharedValue(0);

  useEffect(() => {
    scale.set(withSpring(1, SETTLE_SPRING));
  }, [scale]);

  useEffect(() => {
    if (!isFlipping) {
      return undefined;
    }
    flipScale.set(withTiming(0, { duration: LETTER_REVEAL_MS }));
    return () => flipScale.set(withSpring(1, SETTLE_SPRING));
  }, [flipScale, isFlipping]);

  useEffect(() => {
    if (isWinning) {
      const jump = withSequence(
        withTiming(1, { duration: RISE_DURATION_MS }),
        withSpring(0, SETTLE_SPRING)
      );
      lift.set(withDelay(columnIndex * JUMP_STAGGER_MS, jump));
    }
  }, [lift, isWinning, columnIndex]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -lift.get() * jumpHeight },
      { scaleX: scale.get() },
      { scaleY: scale.get() * flipScale.get() },
    ],
  }));
  return <Animated.View style={motionStyle}>{children}</Animated.View>;
};

export default AnimatedTile;
