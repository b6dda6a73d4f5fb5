import { COLORS } from "../../constants/colors";

// A layer holds the props of one SVG path.

export const formatEllipse = (x, y, radiusX, radiusY = radiusX) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0z`;

/** Formats two ellipses, `offsetX` to the left and to the right of `x`. */
export const formatEllipsePair = (x, y, offsetX, radiusX, radiusY) =>
  formatEllipse(x - offsetX, y, radiusX, radiusY) +
  formatEllipse(x + offsetX, y, radiusX, radiusY);

export const createShape = (d, fill, strokeWidth) => ({ d, fill, strokeWidth });

export const createFill = (d, fill) => ({ d, fill, stroke: "none" });

export const createStroke = (d, strokeWidth, stroke = COLORS.outline) => ({
  d,
  fill: "none",
  stroke,
  strokeWidth,
});
