import { useScreenSize } from "./useScreenSize";

/** Returns "compact", "regular" or "tablet", as a key for a table of sizes. */
export const useSizeClass = () => {
  const { isTablet, isCompact } = useScreenSize();
  if (isTablet) {
    return "tablet";
  }
  return isCompact ? "compact" : "regular";
};
