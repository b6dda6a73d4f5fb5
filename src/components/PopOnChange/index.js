import { useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

const POP_SPRING = { damping: 15, stiffness: 340, mass: 0.7 };

/** Springs its children from `fromScale` whenever `value` changes, without remounting them. */
const PopOnChange = ({ value, fromScale = 0.8, style, ...viewProps }) => {
  const scale = useSharedValue(1);
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (previousValueRef.current !== value) {
      previousValueRef.current = value;
      scale.set(fromScale);
      scale.set(withSpring(1, POP_SPRING));
    }
  }, [scale, value, fromScale]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={[style, scaleStyle]} {...viewProps} />;
};

export default PopOnChange;
