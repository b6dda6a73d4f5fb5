import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenSizeContext } from "../../hooks/useScreenSize";

const MIN_TABLET_SIDE = 600;
const MAX_COMPACT_HEIGHT = 660;
// Keeps content off the edge of a screen that has no status bar or home bar.
const MIN_VERTICAL_INSET = 12;

const getScreenSize = (windowSize, safeAreaInsets) => {
  const insets = {
    ...safeAreaInsets,
    top: Math.max(safeAreaInsets.top + 4, MIN_VERTICAL_INSET),
    bottom: Math.max(safeAreaInsets.bottom, MIN_VERTICAL_INSET),
  };
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top - insets.bottom;
  return {
    width,
    height,
    insets,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isLandscape: width > height,
    isCompact: height < MAX_COMPACT_HEIGHT,
  };
};

/** Holds the app's one subscription to the window's size, for `useScreenSize`. */
const ScreenSizeProvider = ({ children }) => {
  const windowSize = useWindowDimensions();
  const safeAreaInsets = useSafeAreaInsets();
  const screenSize = useMemo(
    () => getScreenSize(windowSize, safeAreaInsets),
    [windowSize, safeAreaInsets]
  );
  return <ScreenSizeContext value={screenSize}>{children}</ScreenSizeContext>;
};

export default ScreenSizeProvider;
