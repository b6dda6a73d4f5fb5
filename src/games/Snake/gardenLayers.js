import {
  createFill,
  createShape,
  createStroke,
  formatEllipse,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";
import { getCellCenter, getCheckerPath } from "../../engine/cellGeometry";
import { listIndexes } from "../../engine/grid";

import { GRID } from "./game";

// The drawing's origin is the top left corner of the grid.
export const CELL_UNITS = 20;
export const VIEW_BOX = { x: -13, y: -50, width: 246, height: 343 };

const DAY_COLORS = {
  sky: "#BFE4FF",
  cloud: COLORS.white,
  fence: COLORS.surface,
  lawn: "#D9F3C2",
  checker: "#C5EBAC",
  tuft: "#7CC685",
  daisy: COLORS.white,
  hedge: "#4CB274",
  leaf: "#8FDB94",
};
const NIGHT_COLORS = {
  sky: "#36468C",
  cloud: "#6676BD",
  fence: COLORS.gray,
  lawn: "#357358",
  checker: "#2F674F",
  tuft: "#55A07A",
  daisy: "#8FC7AE",
  hedge: "#1E4B42",
  leaf: "#3C8566",
};

const formatShapes = (points, formatShape) =>
  points.map(({ x, y }) => formatShape(x, y)).join("");

const listCenters = (cells) =>
  cells.map((cell) => getCellCenter(GRID, cell, CELL_UNITS));

/** Lists points on the four sides of the hedge, `pitch` apart and starting at `offset`. */
const listHedgePoints = (offset, pitch) =>
  listIndexes(Math.ceil((280 - offset) / pitch)).flatMap((index) => {
    const distance = offset + index * pitch;
    return [
      { x: -7, y: distance },
      { x: 227, y: 280 - distance },
      { x: distance, y: 287 },
      { x: 220 - distance, y: -7 },
    ];
  });

const formatFlower = (x, y, radius) =>
  `M${x - radius} ${y - radius}${[
    [2, 0],
    [0, 2],
    [-2, 0],
    [0, -2],
  ]
    .map(
      ([stepX, stepY]) =>
        `a${radius} ${radius} 0 1 1 ${stepX * radius} ${stepY * radius}`
    )
    .join("")}z`;

const createFlowers = (points, radius, color, strokeWidth) => [
  createShape(
    formatShapes(points, (x, y) => formatFlower(x, y, radius)),
    color,
    strokeWidth
  ),
  createFill(
    formatShapes(points, (x, y) => formatEllipse(x, y, radius * 0.7)),
    COLORS.orange
  ),
];

const FENCE_PATH = listIndexes(21)
  .map((index) => `M${index * 12 - 14}-6v-19l4.5-5l4.5 5v19z`)
  .join("");

// The inner contour runs against the outer one, which leaves the lawn unfilled.
const HEDGE_PATH =
  `M-20-11${"q6.5-7 13 0".repeat(20)}V300H-20z` +
  `M-2-2${"q5 7.1 0 14.2".repeat(20)}${"q7-5 14 0".repeat(16)}` +
  `${"q-5-7.1 0-14.2".repeat(20)}${"q-7 5-14 0".repeat(16)}z`;

const SUNFLOWERS = [
  { x: 47, y: -33 },
  { x: 63, y: -26 },
];

const createLayers = (colors) => [
  createFill("M-20-60h260v60h-260z", colors.sky),
  createShape(formatEllipse(212, -37, 9), COLORS.yellow, 1.4),
  createFill(
    "M64-38a5 5 0 0 1 7-5a6 6 0 0 1 11 0a4 4 0 0 1 5 5zM188-32a5 5 0 0 1 7-5a6 6 0 0 1 11 0a4 4 0 0 1 5 5z",
    colors.cloud
  ),
  createShape(`M-20-22h260v5h-260z${FENCE_PATH}`, colors.fence, 1.2),
  createShape("M8-8l2-20h7l2 20z", COLORS.brown, 1.4),
  createShape(
    "M-2-25a7 7 0 0 1-2-13a8 8 0 0 1 11-6a9 9 0 0 1 14 0a8 8 0 0 1 10 7a7 7 0 0 1-3 12q-7 5-15 1q-8 4-15-1z",
    COLORS.emerald,
    1.4
  ),
  createShape(
    formatEllipse(2, -33, 3) +
      formatEllipse(14, -39, 3) +
      formatEllipse(24, -31, 3),
    COLORS.coral,
    1
  ),
  createStroke("M47-30v22M63-24v16M47-17l-6-5", 2.4, "#2E8B62"),
  ...createFlowers(SUNFLOWERS, 3.4, COLORS.yellow, 1.2),
  createFill("M-9-9h240v300H-9z", colors.lawn),
  {
    ...createFill(getCheckerPath(GRID), colors.checker),
    transform: `scale(${CELL_UNITS})`,
  },
  createStroke(
    formatShapes(
      listCenters([13, 19, 35, 64, 70, 89, 107, 114, 130, 146]),
      (x, y) => `M${x - 3} ${y + 4}l-2-4m5 4v-6m3 6l2-4`
    ),
    1.2,
    colors.tuft
  ),
  ...createFlowers(
    listCenters([5, 23, 42, 83, 97, 111, 127, 141]),
    1.5,
    colors.daisy,
    0
  ),
  createShape(HEDGE_PATH, colors.hedge, 1.5),
  createStroke(
    formatShapes(listHedgePoints(4, 14), (x, y) => `M${x - 2} ${y}q2 3 4 0`),
    1.2,
    colors.leaf
  ),
  ...createFlowers(listHedgePoints(18, 70), 2, COLORS.pink, 0.9),
  ...createFlowers(listHedgePoints(53, 70), 2, COLORS.white, 0.9),
];

export const createGardenLayers = (isDark) =>
  createLayers(isDark ? NIGHT_COLORS : DAY_COLORS);
