import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";

const POP_SPRING = { damping: 15, stiffness: 340, mass: 0.7 };

/** Springs its children up from `fromScale` on mount; a new `key` replays it. */
const PopIn = ({ fromScale = 0.4, delayMs = 0, style, ...viewProps }) => {
  const scale = useSharedValue(fromScale);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, POP_SPRING)));
  }, [scale, delayMs]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={[style, scaleStyle]} {...viewProps} />;
};

export default PopIn;
