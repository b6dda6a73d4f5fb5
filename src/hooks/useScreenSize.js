import { createContext, useContext } from "react";

export const ScreenSizeContext = createContext(null);

/** Returns the safe area's `width`, `height` and `insets`, and `isTablet`, `isLandscape` and `isCompact`. */
export const useScreenSize = () => useContext(ScreenSizeContext);
