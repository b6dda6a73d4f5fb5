import { useSizeClass } from "../../hooks/useSizeClass";
import { getKeyboardHeight } from "../Keyboard/geometry";
import { getPlayfieldLayout } from "../layout";

const SIDE_PANEL_WIDTH_RATIO = 0.48;

const METRICS = {
  compact: { keyHeight: 42, headerHeight: 46, fontScale: 0.9 },
  regular: { keyHeight: 54, headerHeight: 48, fontScale: 1 },
  tablet: { keyHeight: 68, headerHeight: 60, fontScale: 1.35 },
};

/**
 * Returns a playfield layout with room for the keyboard, plus `keyHeight` and
 * `fontScale`. `legendHeight`, before scaling, is extra room above the keyboard.
 */
export const useWordRunLayout = (
  size,
  { aspectRatio, legendHeight = 0 } = {}
) => {
  const { keyHeight, headerHeight, fontScale } = METRICS[useSizeClass()];
  const layout = getPlayfieldLayout(size, {
    aspectRatio,
    headerHeight,
    controlsHeight: getKeyboardHeight(keyHeight) + legendHeight * fontScale,
    sidePanelWidth: Math.round(size.width * SIDE_PANEL_WIDTH_RATIO),
  });
  return { ...layout, keyHeight, fontScale };
};
