import { getPlayfieldLayout } from "./layout";

/**
 * Returns a playfield layout whose board is `court` (in game units) plus
 * `zoneCount` drag zones, which take the spare height within `zoneRange`. It
 * adds `scale`, in points a unit, and `zoneHeight`, in points.
 */
export const getCourtLayout = (
  size,
  { court, zoneCount, zoneRange, headerHeight }
) => {
  const layout = getPlayfieldLayout(size, { headerHeight });
  const scale = Math.min(
    layout.boardWidth / court.width,
    layout.boardHeight / (court.height + zoneCount * zoneRange.min)
  );
  const zoneHeight = Math.min(
    zoneRange.max * scale,
    (layout.boardHeight - court.height * scale) / zoneCount
  );
  return {
    ...layout,
    boardWidth: court.width * scale,
    boardHeight: court.height * scale + zoneCount * zoneHeight,
    scale,
    zoneHeight,
  };
};
