import {
  applyTile,
  getSharedLength,
  getTotal,
  listOpenNeighbors,
} from "./maze";

/** Lists every valid path from Start to Exit as a route, `{ path, total }`. */
export const listRoutes = (maze) => {
  const neighborTable = maze.tiles.map((_, cell) =>
    listOpenNeighbors(maze, cell)
  );
  const routes = [];
  const extendPath = (path, total) => {
    const lastCell = path.at(-1);
    if (lastCell === maze.exitCell) {
      routes.push({ path, total });
      return;
    }
    for (const cell of neighborTable[lastCell]) {
      const nextTotal = applyTile(total, maze.tiles[cell]);
      if (nextTotal !== null && !path.includes(cell)) {
        extendPath([...path, cell], nextTotal);
      }
    }
  };
  extendPath([maze.startCell], maze.startTotal);
  return routes;
};

const getRejectionKind = (rejectedTotals, target) => {
  if (rejectedTotals.length === 0) {
    return "onlyWay";
  }
  if (rejectedTotals.every((total) => total > target)) {
    return "othersHigh";
  }
  return rejectedTotals.every((total) => total < target)
    ? "othersLow"
    : "othersMiss";
};

/**
 * Returns `{ kind, cells, total }` for an unfinished `path` of a maze with one
 * solution. A "wrongTurn" has the first wrong cell and the `returnCell` before
 * it. Otherwise `cells` lead through the next branch of the routes and up to the
 * one after, `total` is the total there, and `kind` is why the other routes fail.
 */
export const findHint = (maze, path) => {
  const routes = listRoutes(maze);
  const solution = routes.find(({ total }) => total === maze.target).path;
  const correctLength = getSharedLength(path, solution);
  if (correctLength < path.length) {
    return {
      kind: "wrongTurn",
      cells: [path[correctLength]],
      returnCell: path[correctLength - 1],
    };
  }
  const branches = routes
    .filter(({ total }) => total !== maze.target)
    .map((route) => ({
      total: route.total,
      index: getSharedLength(route.path, solution),
    }))
    .filter(({ index }) => index >= path.length);
  const branchIndexes = branches.map(({ index }) => index);
  const firstIndex = Math.min(...branchIndexes);
  const endIndex = Math.min(
    solution.length,
    ...branchIndexes.filter((index) => index > firstIndex)
  );
  const rejectedTotals = branches
    .filter(({ index }) => index === firstIndex)
    .map(({ total }) => total);
  return {
    kind: getRejectionKind(rejectedTotals, maze.target),
    cells: solution.slice(path.length, endIndex),
    total: getTotal(maze, solution.slice(0, endIndex)),
  };
};
