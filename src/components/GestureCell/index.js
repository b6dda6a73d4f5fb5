import { View } from "react-native";

import { getActivationProps } from "./activation";

/**
 * A cell of a board whose touches go to one gesture. A screen reader cannot make
 * that gesture, so it calls `onActivate`, or the optional action `longPress`.
 */
const GestureCell = ({ label, onActivate, longPress, ...viewProps }) => (
  <View
    accessible
    role="button"
    aria-label={label}
    {...getActivationProps(onActivate, longPress)}
    {...viewProps}
  />
);

export default GestureCell;
