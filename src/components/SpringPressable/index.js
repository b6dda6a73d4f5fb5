import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { useFeedback } from "../../hooks/useFeedback";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.94;
const RELEASE_SPRING = { damping: 11, stiffness: 320, mass: 0.6 };

/** A button that shrinks under the finger. A null `feedback` makes it silent. */
const SpringPressable = ({
  feedback = "tap",
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) => {
  const playFeedback = useFeedback();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  const handlePress = () => {
    if (feedback) {
      playFeedback(feedback);
    }
    onPress();
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 70 }))}
      onPressOut={() => scale.set(withSpring(1, RELEASE_SPRING))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
};

export default SpringPressable;
