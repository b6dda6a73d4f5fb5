import { View } from "react-native";
import {
  createCSSAnimatedComponent,
  useReducedMotion,
} from "react-native-reanimated";

const CssView = createCSSAnimatedComponent(View);

const INSTANT_MOTION = {
  animationDelay: 0,
  animationDuration: 1,
  animationIterationCount: 1,
  transitionDuration: 0,
};

/**
 * A view whose `style` may hold a Reanimated CSS animation or transition. These
 * run in native code, and need no worklet or shared value to mount. Reanimated
 * does not apply Reduce Motion to them, so this view does.
 */
const MotionView = ({ style, ...viewProps }) => (
  <CssView
    style={[style, useReducedMotion() && INSTANT_MOTION]}
    {...viewProps}
  />
);

export default MotionView;
