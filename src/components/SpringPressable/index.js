import { useState } from "react";
import { Pressable } from "react-native";
import {
  createCSSAnimatedComponent,
  useReducedMotion,
} from "react-native-reanimated";

import { useFeedback } from "../../hooks/useFeedback";
import { getPopStyle } from "../MotionView/pop";

const AnimatedPressable = createCSSAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.94;
// With a scale equal to PRESSED_SCALE, React would commit nothing for a second press.
const RELEASED_SCALE = 0.95;

const PRESS_STYLES = {
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
  released: getPopStyle(RELEASED_SCALE),
};

/** A button that shrinks under the finger. A null `feedback` makes it silent. */
const SpringPressable = ({
  feedback = "tap",
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) => {
  const playFeedback = useFeedback();
  const isMotionReduced = useReducedMotion();
  const [pressState, setPressState] = useState(null);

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
      android_disableSound
      onPressIn={() => setPressState("pressed")}
      onPressOut={() => setPressState(isMotionReduced ? null : "released")}
      style={[style, PRESS_STYLES[pressState]]}
      {...pressableProps}
    />
  );
};

export default SpringPressable;
