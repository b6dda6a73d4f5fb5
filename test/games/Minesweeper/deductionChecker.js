// Checks boards with no code of the game's solver: a cell is decided only when
// a backtracking search finds that the opposite value contradicts the numbers.

const MINE_VALUE = -1;

const listNeighbors = ({ columnCount, rowCount }, cell) => {
  const neighbors = [];
  for (const rowOffset of [-1, 0, 1]) {
    for (const columnOffset of [-1, 0, 1]) {
      const row = Math.floor(cell / columnCount) + rowOffset;
      const column = (cell % columnCount) + columnOffset;
      if (row >= 0 && row < rowCount && column >= 0 && column < columnCount) {
        neighbors.push(row * columnCount + column);
      }
    }
  }
  return neighbors.filter((neighbor) => neighbor !== cell);
};

/** Returns the first cell to dig for `seed`: a corner, an edge and the centre in turn. */
export const getFirstCell = ({ columnCount, rowCount }, seed) => {
  const rowStart = Math.floor(rowCount / 2) * columnCount;
  return [0, rowStart, rowStart + Math.floor(columnCount / 2)][seed % 3];
};

export const isSolvableByDeduction = (level, values, firstCell) => {
  const cells = values.map((_, cell) => cell);
  const neighbors = cells.map((cell) => listNeighbors(level, cell));
  // 1 is a mine, 0 is safe and null is undecided.
  const assignments = cells.map(() => null);
  const isOpen = cells.map(() => false);
  const isUndecided = (cell) => assignments[cell] === null;
  const listClues = (cell) => neighbors[cell].filter((clue) => isOpen[clue]);
  const listVariables = (clues) =>
    [...new Set(clues.flatMap((clue) => neighbors[clue]))].filter(isUndecided);

  const isClueFeasible = (clue) => {
    let minCount = 0;
    let maxCount = 0;
    for (const cell of neighbors[clue]) {
      minCount += assignments[cell] ?? 0;
      maxCount += assignments[cell] ?? 1;
    }
    return minCount <= values[clue] && values[clue] <= maxCount;
  };

  const canAssign = ([cell, ...otherCells], candidates) => {
    if (cell === undefined) {
      return true;
    }
    const isSatisfiable = candidates.some((candidate) => {
      assignments[cell] = candidate;
      return (
        listClues(cell).every(isClueFeasible) && canAssign(otherCells, [0, 1])
      );
    });
    assignments[cell] = null;
    return isSatisfiable;
  };

  const decideCell = (cell, listSearchCells) => {
    const searchCells = [...new Set([cell, ...listSearchCells(cell)])];
    const refutedValue = [0, 1].find(
      (candidate) => !canAssign(searchCells, [candidate])
    );
    if (refutedValue === undefined) {
      return false;
    }
    assignments[cell] = 1 - refutedValue;
    isOpen[cell] = assignments[cell] === 0;
    return true;
  };

  const decideFrontier = (listSearchCells) =>
    cells.filter(
      (cell) =>
        isUndecided(cell) &&
        neighbors[cell].some((clue) => isOpen[clue]) &&
        decideCell(cell, listSearchCells)
    ).length > 0;

  const listNearbyVariables = (cell) => listVariables(listClues(cell));

  assignments[firstCell] = 0;
  isOpen[firstCell] = true;
  let hasProgress = true;
  while (hasProgress) {
    hasProgress =
      decideFrontier(() => []) || decideFrontier(listNearbyVariables);
  }

  const foundMineCount = assignments.filter((value) => value === 1).length;
  return cells.every((cell) =>
    values[cell] === MINE_VALUE
      ? !isOpen[cell]
      : isOpen[cell] || foundMineCount === level.mineCount
  );
};
