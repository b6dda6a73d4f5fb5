import { listEdgeNeighbors } from "../../engine/grid";

// A maze is a grid with `startCell`, `exitCell`, `startTotal`, `target`, `walls`
// (pairs of adjacent cells) and row-major `tiles`. A tile is an operator and an
// operand, such as "+3", "-2", "*2" or "/2", or "" on Start and Exit. A path
// lists its cells from `startCell`.

const OPERATIONS = {
  "+": (total, operand) => total + operand,
  "-": (total, operand) => total - operand,
  "*": (total, operand) => total * operand,
  "/": (total, operand) => total / operand,
};

export const parseTile = (tile) => ({
  operator: tile[0],
  operand: Number(tile.slice(1)),
});

/** Returns `total` after `tile`, or null for an inexact division. */
export const applyTile = (total, tile) => {
  if (tile === "") {
    return total;
  }
  const { operator, operand } = parseTile(tile);
  const result = OPERATIONS[operator](total, operand);
  return Number.isInteger(result) ? result : null;
};

export const getTotal = (maze, path) =>
  path.reduce(
    (total, cell) => applyTile(total, maze.tiles[cell]),
    maze.startTotal
  );

export const hasWall = (maze, cell, neighbor) =>
  maze.walls.some((wall) => wall.includes(cell) && wall.includes(neighbor));

/** Lists the cells that share an edge without a wall with `cell`. */
export const listOpenNeighbors = (maze, cell) =>
  listEdgeNeighbors(maze, cell).filter(
    (neighbor) => !hasWall(maze, cell, neighbor)
  );

/** Returns why `path` cannot be extended to `cell`, or null if it can. */
export const getBlockReason = (maze, path, cell) => {
  const lastCell = path.at(-1);
  if (lastCell === maze.exitCell) {
    return "exit";
  }
  if (!listEdgeNeighbors(maze, lastCell).includes(cell)) {
    return "distance";
  }
  if (hasWall(maze, lastCell, cell)) {
    return "wall";
  }
  if (path.includes(cell)) {
    return "revisit";
  }
  return applyTile(getTotal(maze, path), maze.tiles[cell]) === null
    ? "division"
    : null;
};

/** Checks `path` after its first `knownLength` cells, which are taken as valid. */
export const isValidPath = (maze, path, knownLength = 1) =>
  path[0] === maze.startCell &&
  path.every(
    (cell, index) =>
      index < knownLength ||
      getBlockReason(maze, path.slice(0, index), cell) === null
  );

export const isWinningPath = (maze, path) =>
  path.at(-1) === maze.exitCell && getTotal(maze, path) === maze.target;

/** Returns the number of leading cells that two paths have in common. */
export const getSharedLength = (firstPath, secondPath) => {
  const index = firstPath.findIndex(
    (cell, cellIndex) => cell !== secondPath[cellIndex]
  );
  return index === -1 ? firstPath.length : index;
};
