import Animated from "react-native-reanimated";

import { usePulse } from "../../hooks/usePulse";

/** Springs its children from `fromScale` whenever `value` changes, without remounting them. */
const PopOnChange = ({ value, fromScale = 0.8, style, ...viewProps }) => (
  <Animated.View style={[style, usePulse(value, fromScale)]} {...viewProps} />
);

export default PopOnChange;
