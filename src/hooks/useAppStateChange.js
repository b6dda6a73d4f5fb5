import { useEffect } from "react";
import { AppState } from "react-native";

import { useStableCallback } from "./useStableCallback";

/** Calls `onChange(isActive)` when the app enters or leaves the foreground. */
export const useAppStateChange = (onChange) => {
  const handleChange = useStableCallback((appState) =>
    onChange(appState === "active")
  );
  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleChange);
    return () => subscription.remove();
  }, [handleChange]);
};
