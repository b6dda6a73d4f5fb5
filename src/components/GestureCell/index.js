import { View } from "react-native";

/**
 * A cell of a board whose touches go to one gesture. A screen reader cannot make
 * that gesture, so it calls `onActivate`, or `onLongPress` under `longPressLabel`.
 */
const GestureCell = ({
  label,
  onActivate,
  longPressLabel,
  onLongPress,
  ...viewProps
}) => (
  <View
    accessible
    role="button"
    aria-label={label}
    onAccessibilityTap={onActivate}
    accessibilityActions={[
      { name: "activate" },
      ...(longPressLabel ? [{ name: "longpress", label: longPressLabel }] : []),
    ]}
    onAccessibilityAction={({ nativeEvent }) =>
      nativeEvent.actionName === "longpress" ? onLongPress() : onActivate()
    }
    {...viewProps}
  />
);

export default GestureCell;
