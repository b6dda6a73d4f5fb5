import { useState } from "react";

import GestureCell from "../GestureCell";
import { getKeyStyle } from "../Key/style";

/**
 * A Key that calls `onActivate` once a touch, when the finger lands, or when a
 * screen reader activates it. With `hasGesture`, a gesture around the key acts on
 * touches instead. Pressable's `onPressIn` repeats when a finger slides off and back.
 */
const TouchDownKey = ({
  color,
  isDisabled = false,
  hasGesture = false,
  onActivate,
  style,
  ...cellProps
}) => {
  const [isPressed, setIsPressed] = useState(false);

  const pressKey = () => {
    setIsPressed(true);
    if (!hasGesture) {
      onActivate();
    }
  };
  const releaseKey = () => setIsPressed(false);

  return (
    <GestureCell
      // eslint-disable-next-line no-restricted-syntax -- A disabled key takes no touch.
      aria-disabled={isDisabled}
      onActivate={() => !isDisabled && onActivate()}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={pressKey}
      onResponderRelease={releaseKey}
      onResponderTerminate={releaseKey}
      style={getKeyStyle({ color, isDisabled, isPressed, style })}
      {...cellProps}
    />
  );
};

export default TouchDownKey;
