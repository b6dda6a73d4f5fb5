const SECTION_GAP = 12;
export const SIDE_PANEL_GAP = 32;

const SIDE_PANEL_WIDTH = 360;
const MAX_CONTROLS_WIDTH = 600;

/**
 * Fits the largest board of `aspectRatio` (width / height) into `size`, with
 * room for a header above and controls below, or for both beside it when `size`
 * is landscape. Without `aspectRatio` the board takes all the room that is left.
 */
export const getPlayfieldLayout = (
  size,
  {
    aspectRatio,
    headerHeight = 0,
    controlsHeight = 0,
    sidePanelWidth = SIDE_PANEL_WIDTH,
  }
) => {
  const hasSidePanel =
    size.width > size.height && headerHeight + controlsHeight > 0;
  const maxWidth = hasSidePanel
    ? size.width - sidePanelWidth - SIDE_PANEL_GAP
    : size.width;
  // The board is centred in its area, which leaves one gap above and one below.
  const sectionsHeight = headerHeight + controlsHeight;
  const maxHeight =
    hasSidePanel || sectionsHeight === 0
      ? size.height
      : size.height - sectionsHeight - 2 * SECTION_GAP;
  const ratio = aspectRatio ?? maxWidth / maxHeight;
  const boardWidth = Math.floor(Math.min(maxWidth, maxHeight * ratio));
  return {
    hasSidePanel,
    boardWidth,
    boardHeight: Math.floor(boardWidth / ratio),
    headerHeight,
    controlsHeight,
    controlsWidth: hasSidePanel
      ? sidePanelWidth
      : Math.min(size.width, MAX_CONTROLS_WIDTH),
  };
};
