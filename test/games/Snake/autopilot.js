import { getColumn, getRow } from "../../../src/engine/grid";
import { GRID } from "../../../src/games/Snake/game";

/** Returns the direction of a route that visits every cell, returning up column 0. */
export const selectDirection = ({ body: [head] }) => {
  const column = getColumn(GRID, head);
  const row = getRow(GRID, head);
  if (column === 0) {
    return row === 0 ? "right" : "up";
  }
  if (row % 2 === 0) {
    return column === GRID.columnCount - 1 ? "down" : "right";
  }
  return column === 1 && row < GRID.rowCount - 1 ? "down" : "left";
};
