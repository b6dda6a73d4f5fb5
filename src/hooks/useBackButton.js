import { useEffect } from "react";

import { useServices } from "./useServices";
import { useStableCallback } from "./useStableCallback";

/** Replaces Android's Back action with `onPress`; the newest subscriber wins. */
export const useBackButton = (onPress) => {
  const { backButton } = useServices();
  const handlePress = useStableCallback(onPress);
  useEffect(() => backButton.subscribe(handlePress), [backButton, handlePress]);
};
