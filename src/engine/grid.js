"worklet";

// A grid is `{ columnCount, rowCount }`; its cells are indexed row-major.

export const DIRECTIONS = {
  up: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
};

/** Returns the integers from 0 to `count` - 1. */
export const listIndexes = (count) =>
  Array.from({ length: count }, (_, index) => index);

export const getColumn = (grid, cellIndex) => cellIndex % grid.columnCount;

export const getRow = (grid, cellIndex) =>
  Math.floor(cellIndex / grid.columnCount);

/** Returns the index of the cell at `column` and `row`, or -1 outside `grid`. */
export const getCellIndex = (grid, column, row) =>
  column >= 0 && column < grid.columnCount && row >= 0 && row < grid.rowCount
    ? row * grid.columnCount + column
    : -1;

/** Returns the index of the cell `offset` away, or -1 outside `grid`. */
export const getOffsetCellIndex = (grid, cellIndex, offset) =>
  getCellIndex(
    grid,
    getColumn(grid, cellIndex) + offset.x,
    getRow(grid, cellIndex) + offset.y
  );

const EDGE_OFFSETS = Object.values(DIRECTIONS);
const EDGE_AND_CORNER_OFFSETS = EDGE_OFFSETS.concat([
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
]);

const listOffsetCells = (grid, cellIndex, offsets) =>
  offsets
    .map((offset) => getOffsetCellIndex(grid, cellIndex, offset))
    .filter((neighborIndex) => neighborIndex !== -1);

/** Lists the up to four cells that share an edge with `cellIndex`. */
export const listEdgeNeighbors = (grid, cellIndex) =>
  listOffsetCells(grid, cellIndex, EDGE_OFFSETS);

/** Lists the up to eight cells that share an edge or a corner with `cellIndex`. */
export const listAllNeighbors = (grid, cellIndex) =>
  listOffsetCells(grid, cellIndex, EDGE_AND_CORNER_OFFSETS);
