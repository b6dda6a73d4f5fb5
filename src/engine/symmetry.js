import { getColumn, getRow, listIndexes } from "./grid";
import { createGenerator, getRandomInteger } from "./random";

// A symmetry is a bit set of these three operations.
const FLIP_COLUMNS = 1;
const FLIP_ROWS = 2;
const TRANSPOSE = 4;

/** A square has eight symmetries; any other grid has the four that keep its shape. */
export const countSymmetries = (grid) =>
  grid.columnCount === grid.rowCount ? 8 : 4;

/**
 * Returns the rotation or reflection `symmetryIndex` (0 is the identity) as a
 * mapping: cell `index` of the original moves to cell `mapping[index]`.
 */
export const getSymmetryMapping = (grid, symmetryIndex) => {
  const { columnCount, rowCount } = grid;
  return listIndexes(columnCount * rowCount).map((cellIndex) => {
    const column = getColumn(grid, cellIndex);
    const row = getRow(grid, cellIndex);
    const x = symmetryIndex & FLIP_COLUMNS ? columnCount - 1 - column : column;
    const y = symmetryIndex & FLIP_ROWS ? rowCount - 1 - row : row;
    return symmetryIndex & TRANSPOSE
      ? x * columnCount + y
      : y * columnCount + x;
  });
};

/** Returns the mapping of the symmetry that the integer `seed` selects. */
export const selectSymmetryMapping = (grid, seed) =>
  getSymmetryMapping(
    grid,
    getRandomInteger(createGenerator(seed), 0, countSymmetries(grid) - 1)
  );

/** Returns a copy of the row-major `cells` with each moved by `mapping`. */
export const transformCells = (cells, mapping) => {
  const transformedCells = cells.slice();
  mapping.forEach((targetIndex, sourceIndex) => {
    transformedCells[targetIndex] = cells[sourceIndex];
  });
  return transformedCells;
};
