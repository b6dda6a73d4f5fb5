import { getPlayfieldLayout } from "../../engine/layout";

// The room on a 320 × 568 phone. Every size in the game is given for it and multiplied by `scale`.
const BASE_SIZE = { width: 288, height: 460 };
const TRACK_HEIGHT = 24;
const CHOICES_HEIGHT = 180;
const KEYPAD_HEIGHT = 202;
const SIDE_PANEL_WIDTH = 440;

/** Returns a playfield layout with a `scale` for the board and a `controlsScale` for the rest. */
export const getQuizLayout = (size, hasKeypad) => {
  const isLandscape = size.width > size.height;
  const controlsScale = isLandscape
    ? SIDE_PANEL_WIDTH / BASE_SIZE.width
    : Math.min(size.width / BASE_SIZE.width, size.height / BASE_SIZE.height);
  const layout = getPlayfieldLayout(size, {
    headerHeight: TRACK_HEIGHT * controlsScale,
    controlsHeight:
      (hasKeypad ? KEYPAD_HEIGHT : CHOICES_HEIGHT) * controlsScale,
    sidePanelWidth: SIDE_PANEL_WIDTH,
  });
  if (isLandscape) {
    const scale =
      Math.min(layout.boardWidth, layout.boardHeight) / BASE_SIZE.width;
    return { ...layout, controlsScale, scale };
  }
  return {
    ...layout,
    controlsWidth: layout.boardWidth,
    controlsScale,
    scale: controlsScale,
  };
};
