import { Platform } from "react-native";

// VoiceOver would list "activate" as an extra, untranslated action.
const ACTIVATE_ACTIONS = Platform.OS === "ios" ? [] : [{ name: "activate" }];

/**
 * Returns the props with which a screen reader's double tap calls `onActivate`.
 * `longPress` is an optional second action, `{ label, onActivate }`.
 */
export const getActivationProps = (onActivate, longPress) => ({
  accessibilityActions: longPress
    ? [...ACTIVATE_ACTIONS, { name: "longpress", label: longPress.label }]
    : ACTIVATE_ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) =>
    nativeEvent.actionName === "longpress"
      ? longPress.onActivate()
      : onActivate(),
  onAccessibilityTap: () => onActivate(),
  // Android sends a click only for a hardware keyboard's Enter.
  ...(Platform.OS === "android" && {
    focusable: true,
    onClick: () => onActivate(),
  }),
});
