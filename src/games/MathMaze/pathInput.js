import { getCellCenter } from "../../engine/cellGeometry";
import { getCellIndex } from "../../engine/grid";

import { getBlockReason, isWinningPath, listOpenNeighbors } from "./maze";

// A point is `{ x, y }` in cell widths from the top left of the grid. An input
// result is `{ path, block }`, where `block` is `{ reason, cell }` or null.

/** Lists the cells that the line from `from` to `to` enters, in order. */
export const listCrossedCells = (grid, from, to) => {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const getExitRatio = (index, origin, delta, endIndex) =>
    index === endIndex
      ? Infinity
      : (index + (delta > 0 ? 1 : 0) - origin) / delta;
  const endColumn = Math.floor(to.x);
  const endRow = Math.floor(to.y);
  let column = Math.floor(from.x);
  let row = Math.floor(from.y);
  const cells = [];
  while (column !== endColumn || row !== endRow) {
    if (
      getExitRatio(column, from.x, deltaX, endColumn) <
      getExitRatio(row, from.y, deltaY, endRow)
    ) {
      column += Math.sign(deltaX);
    } else {
      row += Math.sign(deltaY);
    }
    cells.push(getCellIndex(grid, column, row));
  }
  return cells.filter((cell) => cell !== -1);
};

const stepToCell = (maze, path, cell) => {
  if (cell === path.at(-1)) {
    return { path, block: null };
  }
  if (cell === path.at(-2)) {
    return { path: path.slice(0, -1), block: null };
  }
  const reason = getBlockReason(maze, path, cell);
  return reason
    ? { path, block: { reason, cell } }
    : { path: [...path, cell], block: null };
};

// A finger that cuts a corner misses the corner cell. It is filled in when only
// one two-step walk reaches `cell`.
const dragToCell = (maze, path, cell) => {
  const result = stepToCell(maze, path, cell);
  if (!result.block || result.block.reason === "wall") {
    return result;
  }
  if (cell === path.at(-3)) {
    return { path: path.slice(0, -2), block: null };
  }
  const detours = listOpenNeighbors(maze, path.at(-1))
    .map((cornerCell) => stepToCell(maze, path, cornerCell).path)
    .filter((cornerPath) => cornerPath.length > path.length)
    .map((cornerPath) => stepToCell(maze, cornerPath, cell))
    .filter(({ block }) => !block);
  return detours.length === 1 ? detours[0] : result;
};

/** Follows a finger through `cells`, forwards or back, and stops at a win. */
export const dragThroughCells = (maze, initialPath, cells) =>
  cells.reduce(
    (previous, cell) => {
      if (isWinningPath(maze, previous.path)) {
        return previous;
      }
      const { path, block } = dragToCell(maze, previous.path, cell);
      // A finger that runs on past an obstacle keeps that obstacle as the reason.
      const isPastObstacle = block?.reason === "distance";
      return { path, block: isPastObstacle ? previous.block : block };
    },
    { path: initialPath, block: null }
  );

/** Goes back to `cell` if it is on `path`, or else walks straight towards it. */
export const tapCell = (maze, path, cell) => {
  if (path.includes(cell)) {
    return { path: path.slice(0, path.indexOf(cell) + 1), block: null };
  }
  const from = getCellCenter(maze, path.at(-1));
  const to = getCellCenter(maze, cell);
  if (from.x !== to.x && from.y !== to.y) {
    return stepToCell(maze, path, cell);
  }
  const nextPath = [...path];
  for (const nextCell of listCrossedCells(maze, from, to)) {
    const reason = getBlockReason(maze, nextPath, nextCell);
    if (reason) {
      return { path: nextPath, block: { reason, cell: nextCell } };
    }
    nextPath.push(nextCell);
  }
  return { path: nextPath, block: null };
};
