import { getColumn, getOffsetCellIndex, getRow } from "../grid";

// The four sides of a cell, clockwise, in cell units from its top left corner.
const SIDES = [
  { outward: { x: 0, y: -1 }, start: [0, 0], end: [1, 0] },
  { outward: { x: 1, y: 0 }, start: [1, 0], end: [1, 1] },
  { outward: { x: 0, y: 1 }, start: [1, 1], end: [0, 1] },
  { outward: { x: -1, y: 0 }, start: [0, 1], end: [0, 0] },
];

// `metrics` is `{ grid, cellSize, size }` for a square board, without its frame.

export const getCellOrigin = ({ grid, cellSize }, cell) => ({
  left: getColumn(grid, cell) * cellSize,
  top: getRow(grid, cell) * cellSize,
});

/** Returns the path of a star with `pointCount` points, the first pointing up. */
export const getStarPath = ({ x, y }, pointCount, outerRadius, innerRadius) => {
  const points = Array.from({ length: 2 * pointCount }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / pointCount;
    return `${x + radius * Math.sin(angle)} ${y - radius * Math.cos(angle)}`;
  });
  return `M${points.join("L")}Z`;
};

const listSides = (grid, cells, isInner) =>
  cells.flatMap((cell) =>
    SIDES.filter(
      ({ outward }) =>
        cells.includes(getOffsetCellIndex(grid, cell, outward)) === isInner
    ).map(({ outward, start, end }) => {
      const column = getColumn(grid, cell);
      const row = getRow(grid, cell);
      return {
        outward,
        start: { x: column + start[0], y: row + start[1] },
        end: { x: column + end[0], y: row + end[1] },
      };
    })
  );

/** Removes one closed chain from `sides` and returns it. */
const extractLoop = (sides) => {
  const loop = [];
  let index = 0;
  while (index !== -1) {
    loop.push(...sides.splice(index, 1));
    const { x, y } = loop.at(-1).end;
    index = sides.findIndex(({ start }) => start.x === x && start.y === y);
  }
  return loop;
};

/** Returns the path around `cells`, moved inwards by `inset`, with corners of `radius`. */
export const getOutlinePath = ({ grid, cellSize }, cells, inset, radius) => {
  const getCornerPath = (side, index, loop) => {
    const next = loop[(index + 1) % loop.length];
    if (next.outward === side.outward) {
      return "";
    }
    const x = side.end.x * cellSize - inset * (side.outward.x + next.outward.x);
    const y = side.end.y * cellSize - inset * (side.outward.y + next.outward.y);
    const entry = `${x + radius * side.outward.y} ${y - radius * side.outward.x}`;
    const exit = `${x - radius * next.outward.y} ${y + radius * next.outward.x}`;
    return `L${entry}Q${x} ${y} ${exit}`;
  };

  const sides = listSides(grid, cells, false);
  let path = "";
  while (sides.length > 0) {
    path += `M${extractLoop(sides).map(getCornerPath).join("").slice(1)}Z`;
  }
  return path;
};

/** Returns the lines between adjacent `cells`, each shortened by `margin` at both ends. */
export const getDividerPath = ({ grid, cellSize }, cells, margin) =>
  listSides(grid, cells, true)
    .filter(({ outward }) => outward.x + outward.y < 0)
    .map(({ start, end }) => {
      const length = cellSize - 2 * margin;
      const [dx, dy] = [end.x - start.x, end.y - start.y];
      return `M${start.x * cellSize + dx * margin} ${start.y * cellSize + dy * margin}l${dx * length} ${dy * length}`;
    })
    .join("");

/** Returns the size of a note's slot in a cell, and the slot's offset for `value`. */
export const getNoteSlot = (cellSize, maxValue, value) => {
  const size = cellSize * 0.26;
  const rowCount = Math.ceil(maxValue / 3);
  const rowHeight = rowCount < 3 ? size * 1.25 : size;
  const row = Math.floor((value - 1) / 3);
  const slotCount = Math.min(3, maxValue - 3 * row);
  return {
    size,
    x: cellSize / 2 + (((value - 1) % 3) - (slotCount - 1) / 2) * size,
    y: cellSize / 2 + (row - (rowCount - 1) / 2) * rowHeight,
  };
};
