import {
  countCellsWithStatus,
  COVERED,
  FLAGGED,
  getNeighborTable,
  isCleared,
  listCells,
  MINE,
  OPEN,
  openCells,
} from "./minefield";

// A constraint states that `mineCount` of the covered `cells` around `clueCell`
// are mines. A deduction is `{ kind, clueCells, safeCells, mineCells }`. Both
// read only open values, and treat every flag as correct.

const listConstraints = (board, clueCells) => {
  const { values, statuses } = board;
  const neighborTable = getNeighborTable(board);
  const constraints = [];
  for (const clueCell of clueCells) {
    const cells = [];
    let mineCount = values[clueCell];
    for (const neighbor of neighborTable[clueCell]) {
      if (statuses[neighbor] === COVERED) {
        cells.push(neighbor);
      } else if (statuses[neighbor] === FLAGGED) {
        mineCount -= 1;
      }
    }
    if (cells.length > 0) {
      constraints.push({ clueCell, cells, mineCount });
    }
  }
  return constraints;
};

const createDeduction = (kind, clueCells, safeCells, mineCells) => ({
  kind,
  clueCells,
  safeCells,
  mineCells,
});

const listSingleDeductions = (constraints) => [
  ...constraints
    .filter(({ mineCount }) => mineCount === 0)
    .map(({ clueCell, cells }) =>
      createDeduction("singleSafe", [clueCell], cells, [])
    ),
  ...constraints
    .filter(({ cells, mineCount }) => mineCount === cells.length)
    .map(({ clueCell, cells }) =>
      createDeduction("singleMine", [clueCell], [], cells)
    ),
];

const subtractCells = (cells, removedCells) =>
  cells.filter((cell) => !removedCells.includes(cell));

// The shared cells hold at most `second.mineCount` mines. If the rest of `first`
// is only just enough for the difference, it is all mines and the rest of
// `second` is safe.
const compareConstraints = (first, second) => {
  const mineCells = subtractCells(first.cells, second.cells);
  if (mineCells.length !== first.mineCount - second.mineCount) {
    return null;
  }
  const safeCells = subtractCells(second.cells, first.cells);
  const clueCells = [first.clueCell, second.clueCell];
  if (mineCells.length > 0) {
    return createDeduction("pairMine", clueCells, [], mineCells);
  }
  return safeCells.length > 0
    ? createDeduction("pairSafe", clueCells, safeCells, [])
    : null;
};

const listPairDeductions = (constraints) => {
  const constraintsByCell = [];
  const deductions = [];
  for (const first of constraints) {
    const overlappingConstraints = new Set();
    for (const cell of first.cells) {
      constraintsByCell[cell] ??= [];
      constraintsByCell[cell].forEach((second) =>
        overlappingConstraints.add(second)
      );
      constraintsByCell[cell].push(first);
    }
    for (const second of overlappingConstraints) {
      deductions.push(
        compareConstraints(first, second) ?? compareConstraints(second, first)
      );
    }
  }
  return deductions.filter(Boolean);
};

const listCellsWithStatus = (board, status) =>
  listCells(board).filter((cell) => board.statuses[cell] === status);

const listCounterDeductions = (board) => {
  if (countCellsWithStatus(board, FLAGGED) !== board.mineCount) {
    return [];
  }
  const safeCells = listCellsWithStatus(board, COVERED);
  return safeCells.length > 0
    ? [createDeduction("counter", [], safeCells, [])]
    : [];
};

/** Lists the deductions of the easiest technique that has any. */
const listDeductions = (board, constraints, allowsPairs) => {
  const singleDeductions = listSingleDeductions(constraints);
  if (singleDeductions.length > 0) {
    return singleDeductions;
  }
  const counterDeductions = listCounterDeductions(board);
  return counterDeductions.length > 0 || !allowsPairs
    ? counterDeductions
    : listPairDeductions(constraints);
};

/** Returns whether deduction alone clears `initialBoard` from its open cells. */
export const isSolvable = (initialBoard) => {
  const board = { ...initialBoard, statuses: [...initialBoard.statuses] };
  let clueCells = listCellsWithStatus(board, OPEN);
  let deductions;
  do {
    const constraints = listConstraints(board, clueCells);
    deductions = listDeductions(board, constraints, board.allowsPairs);
    clueCells = constraints.map(({ clueCell }) => clueCell);
    for (const { safeCells, mineCells } of deductions) {
      for (const cell of mineCells) {
        board.statuses[cell] = FLAGGED;
      }
      if (safeCells.length > 0) {
        clueCells.push(...openCells(board, safeCells));
      }
    }
  } while (deductions.length > 0);
  return isCleared(board);
};

/**
 * Returns a wrong flag as the only `safeCells` entry of a "wrongFlag" hint, or
 * else the easiest deduction. Opening or flagging more cells never removes a
 * deduction, so an unfinished generated board always has one.
 */
export const findHint = (board) => {
  const wrongCell = listCellsWithStatus(board, FLAGGED).find(
    (cell) => board.values[cell] !== MINE
  );
  if (wrongCell !== undefined) {
    return createDeduction("wrongFlag", [], [wrongCell], []);
  }
  const constraints = listConstraints(board, listCellsWithStatus(board, OPEN));
  return listDeductions(board, constraints, true)[0];
};
