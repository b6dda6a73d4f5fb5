import { listAllNeighbors, listIndexes } from "../../engine/grid";

// A board is a grid with `mineCount`, `values` and `statuses`. A value is MINE
// or the number of adjacent mines; `values` is null before the first dig.

export const MINE = -1;

export const COVERED = 0;
export const FLAGGED = 1;
export const OPEN = 2;

export const listCells = (grid) =>
  listIndexes(grid.columnCount * grid.rowCount);

const neighborTables = new Map();

/** Returns the neighbours of every cell, computed once for each grid size. */
export const getNeighborTable = (grid) => {
  const key = `${grid.columnCount}x${grid.rowCount}`;
  if (!neighborTables.has(key)) {
    neighborTables.set(
      key,
      listCells(grid).map((cell) => listAllNeighbors(grid, cell))
    );
  }
  return neighborTables.get(key);
};

export const createValues = (grid, mineCells) => {
  const neighborTable = getNeighborTable(grid);
  const values = neighborTable.map(() => 0);
  for (const cell of mineCells) {
    for (const neighbor of neighborTable[cell]) {
      values[neighbor] += 1;
    }
  }
  for (const cell of mineCells) {
    values[cell] = MINE;
  }
  return values;
};

export const listNeighborsWithStatus = (board, cell, status) =>
  getNeighborTable(board)[cell].filter(
    (neighbor) => board.statuses[neighbor] === status
  );

export const countCellsWithStatus = (board, status) =>
  board.statuses.filter((cellStatus) => cellStatus === status).length;

/**
 * Opens `cells` in `board.statuses`, in place, and spreads from each empty cell.
 * Flagged cells stay shut. Returns the opened cells.
 */
export const openCells = (board, cells) => {
  const { values, statuses } = board;
  const neighborTable = getNeighborTable(board);
  const openedCells = [];
  const pendingCells = [...cells];
  while (pendingCells.length > 0) {
    const cell = pendingCells.pop();
    if (statuses[cell] === COVERED) {
      statuses[cell] = OPEN;
      openedCells.push(cell);
      if (values[cell] === 0) {
        pendingCells.push(...neighborTable[cell]);
      }
    }
  }
  return openedCells;
};

/** Returns the adjacent flags of the open `cell` minus its number. */
export const getFlagSurplus = (board, cell) =>
  listNeighborsWithStatus(board, cell, FLAGGED).length - board.values[cell];

export const hasOpenMine = ({ values, statuses }) =>
  statuses.some((status, cell) => status === OPEN && values[cell] === MINE);

export const isCleared = ({ values, statuses }) =>
  values !== null &&
  statuses.every(
    (status, cell) => (status === OPEN) === (values[cell] !== MINE)
  );

/** Returns how `cell` is shown; `result` is "win" or "lose" once the game is over. */
export const getCellKind = (board, cell, result) => {
  const status = board.statuses[cell];
  const value = board.values?.[cell];
  if (status === FLAGGED) {
    if (result === "win") {
      return "sleepingMine";
    }
    return result && value !== MINE ? "wrongFlag" : "flagged";
  }
  if (status === COVERED) {
    if (!result || value !== MINE) {
      return "covered";
    }
    return result === "win" ? "sleepingMine" : "mine";
  }
  if (value <= 0) {
    return value === MINE ? "explodedMine" : "empty";
  }
  const surplus = getFlagSurplus(board, cell);
  if (surplus !== 0) {
    return surplus > 0 ? "overflagged" : "number";
  }
  return listNeighborsWithStatus(board, cell, COVERED).length > 0
    ? "satisfied"
    : "finished";
};
