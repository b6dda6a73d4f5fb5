import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

const JUMP_STAGGER_MS = 80;
const RISE_DURATION_MS = 150;
const LANDING_SPRING = { damping: 9, stiffness: 300, mass: 0.6 };

/** Lifts `children` by `distance` and drops them on mount, after a delay set by `columnIndex`. */
const JumpTransition = ({ distance, columnIndex, children }) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        columnIndex * JUMP_STAGGER_MS,
        withSequence(
          withTiming(1, { duration: RISE_DURATION_MS }),
          withSpring(0, LANDING_SPRING)
        )
      )
    );
  }, [progress, columnIndex]);
  const jumpStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -distance * progress.get() }],
  }));
  return <Animated.View style={jumpStyle}>{children}</Animated.View>;
};

export default JumpTransition;
