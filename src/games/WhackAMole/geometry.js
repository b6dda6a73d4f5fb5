"worklet";

import { getCellIndex, getColumn, getRow } from "../../engine/grid";

import { GRID, PHASE_STEPS } from "./game";

/** The side of the square that a hole and its occupant are drawn in. */
export const HOLE_UNITS = 100;

const FENCE_HEIGHT_RATIO = 0.11;
const BOTTOM_MARGIN_RATIO = 0.025;
const SIDE_MARGIN_RATIO = 0.02;

/** Returns the measurements, in points, of a garden of `width` by `height`. */
export const getGardenMetrics = (width, height) => {
  const left = width * SIDE_MARGIN_RATIO;
  const top = height * FENCE_HEIGHT_RATIO;
  const cellWidth = (width - 2 * left) / GRID.columnCount;
  const cellHeight = (height * (1 - BOTTOM_MARGIN_RATIO) - top) / GRID.rowCount;
  const holeSize = Math.min(cellWidth * 0.96, cellHeight);
  return { width, height, left, top, cellWidth, cellHeight, holeSize };
};

export const getHoleCenter = (metrics, holeIndex) => ({
  x: metrics.left + (getColumn(GRID, holeIndex) + 0.5) * metrics.cellWidth,
  y: metrics.top + (getRow(GRID, holeIndex) + 0.5) * metrics.cellHeight,
});

const clampIndex = (position, count) =>
  Math.max(0, Math.min(count - 1, Math.floor(position)));

export const findNearestHole = (metrics, { x, y }) =>
  getCellIndex(
    GRID,
    clampIndex((x - metrics.left) / metrics.cellWidth, GRID.columnCount),
    clampIndex((y - metrics.top) / metrics.cellHeight, GRID.rowCount)
  );

/** Returns the occupant's `depth` (0 is fully up, 1 is hidden) and its vertical `stretch`. */
export const getPose = ({ phase, phaseStep }) => {
  const progress = phaseStep / (PHASE_STEPS[phase] ?? 1);
  switch (phase) {
    case "rising":
      return {
        depth: (1 - progress) ** 2,
        stretch: 1 + 0.1 * Math.sin(Math.PI * progress),
      };
    case "up":
      return { depth: 0, stretch: 1 + 0.02 * Math.sin(phaseStep / 9) };
    case "hit":
      return {
        depth: 0,
        stretch: 0.9 - 0.3 * (1 - progress) ** 2 * Math.cos(progress * 9),
      };
    case "sinking":
      return { depth: progress ** 2, stretch: 0.95 };
    default:
      return { depth: 1, stretch: 1 };
  }
};
