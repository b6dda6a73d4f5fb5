import { useRef } from "react";

/**
 * Returns Pressable props that call `onActivate` once a press: at touch-down, or
 * at `onPress` for a screen reader, which sends no touch-down.
 */
export const useTouchDownProps = (onActivate) => {
  const hasTouchedRef = useRef(false);
  return {
    onPressIn: () => {
      hasTouchedRef.current = true;
      onActivate();
    },
    onPress: () => {
      if (!hasTouchedRef.current) {
        onActivate();
      }
      hasTouchedRef.current = false;
    },
  };
};
