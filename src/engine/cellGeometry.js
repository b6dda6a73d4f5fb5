"worklet";

import { getColumn, getRow } from "./grid";

/** Returns the absolute position and size of `cell`, shrunk by `inset` on each side. */
export const getCellFrame = (grid, cell, cellSize, inset = 0) => ({
  position: "absolute",
  left: getColumn(grid, cell) * cellSize + inset,
  top: getRow(grid, cell) * cellSize + inset,
  width: cellSize - 2 * inset,
  height: cellSize - 2 * inset,
});

export const getCellCenter = (grid, cell, cellSize = 1) => ({
  x: (getColumn(grid, cell) + 0.5) * cellSize,
  y: (getRow(grid, cell) + 0.5) * cellSize,
});

/** Returns an SVG path, in cell widths, of every other cell as on a chessboard. */
export const getCheckerPath = ({ columnCount, rowCount }) => {
  let path = "";
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = row % 2; column < columnCount; column += 2) {
      path += `M${column} ${row}h1v1h-1z`;
    }
  }
  return path;
};
