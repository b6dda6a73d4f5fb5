import { memo, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { COLORS } from "../../constants/colors";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useTouchGesture } from "../useTouchGesture";

import { findKey, getKeyboardHeight, listKeys } from "./geometry";
import KeyboardKey from "./KeyboardKey";
import KeyPreview from "./KeyPreview";

/**
 * The keyboard of the word games. It calls `onKeyPress(name)` when any finger
 * touches down, so overlapping taps all count. `name` is a lowercase letter or,
 * if `enterColor` is set, "delete" or "enter". `letterStates` maps a letter to
 * "correct", "present" or "absent". `getKeyLabel(name, state)` and `onKeyPress`
 * must keep their identity, because keys are memoised.
 */
const Keyboard = ({
  width,
  keyHeight,
  letterStates,
  enterColor,
  isHidden,
  getKeyLabel,
  onKeyPress,
}) => {
  const hasActionKeys = Boolean(enterColor);
  const keys = useMemo(
    () => listKeys(width, keyHeight, hasActionKeys),
    [width, keyHeight, hasActionKeys]
  );
  const previewRef = useRef(null);

  const pressKey = useStableCallback((touch) => {
    const key = findKey(keys, touch);
    if (key) {
      previewRef.current?.showKey(key, touch.id);
      onKeyPress(key.name);
    }
  });
  const releaseKey = useStableCallback((touch) =>
    previewRef.current?.hideKey(touch.id)
  );
  const gesture = useTouchGesture(
    useMemo(
      () => ({
        onTouchDown: (touch) => {
          "worklet";
          scheduleOnRN(pressKey, touch);
        },
        onTouchUp: (touch) => {
          "worklet";
          scheduleOnRN(releaseKey, touch);
        },
      }),
      [pressKey, releaseKey]
    )
  );

  const actionColors = { delete: COLORS.pink, enter: enterColor };
  const keysElement = (
    <View
      style={
        isHidden ? styles.hidden : { height: getKeyboardHeight(keyHeight) }
      }
    >
      {keys.map(({ name, frame }) => (
        <KeyboardKey
          key={name}
          name={name}
          frame={frame}
          state={letterStates[name]}
          color={actionColors[name]}
          getLabel={getKeyLabel}
          onPress={onKeyPress}
        />
      ))}
      <KeyPreview ref={previewRef} />
    </View>
  );

  // `display: "none"` removes a native view, so the gesture's view is never the hidden one.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{keysElement}</View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  hidden: { display: "none" },
});

export default memo(Keyboard);
