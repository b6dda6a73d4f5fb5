import { getColumn, getRow, listIndexes } from "../../engine/grid";

import { GRID, LINES } from "./rules";

// The search addresses a disc by slot, `column * 8 + height`, with height 0 at
// the bottom. Side 0 moves when the number of empty cells is even, so it is the
// side that started; side 1 is the other.

const { columnCount, rowCount } = GRID;
const SLOTS_PER_COLUMN = 8;
export const HEIGHT_MASK = SLOTS_PER_COLUMN - 1;
export const SLOT_COUNT = columnCount * SLOTS_PER_COLUMN;

const getSlot = (cell) =>
  getColumn(GRID, cell) * SLOTS_PER_COLUMN + rowCount - 1 - getRow(GRID, cell);

const LINE_SLOTS = LINES.map((line) => line.map(getSlot));
const LINE_INDEXES_BY_SLOT = listIndexes(SLOT_COUNT).map((slot) =>
  listIndexes(LINES.length).filter((index) => LINE_SLOTS[index].includes(slot))
);

// A line's state packs three bits of disc count for each side, and above them
// the sum of its empty slots. With three discs, that sum is the winning slot.
const COUNT_UNITS = [1, 8];
const COUNT_BITS = 6;
const COUNT_MASK = 63;
const EMPTY_LINE_STATES = LINE_SLOTS.map(
  (slots) => slots.reduce((sum, slot) => sum + slot) << COUNT_BITS
);

// The value of a line that holds only one side's discs, by disc count.
const OPEN_LINE_VALUES = [0, 1, 4, 8, 8];

const getLineValue = (counts) => {
  const [firstCount, secondCount] = [counts & 7, counts >> 3];
  return firstCount > 0 && secondCount > 0
    ? 0
    : (OPEN_LINE_VALUES[firstCount] ?? 0) -
        (OPEN_LINE_VALUES[secondCount] ?? 0);
};

const LINE_GAINS = COUNT_UNITS.map((unit) =>
  listIndexes(COUNT_MASK + 1).map(
    (counts) => getLineValue(counts + unit) - getLineValue(counts)
  )
);

// Each column is a bijective base-2 numeral below 128, so the 49-bit sum
// identifies a position exactly and fits a double.
const SLOT_KEYS = listIndexes(SLOT_COUNT).map(
  (slot) =>
    2 ** (7 * Math.floor(slot / SLOTS_PER_COLUMN) + (slot & HEIGHT_MASK))
);

/**
 * Returns a mutable position for the search, with `playerNumber` to move.
 * `threatCounts[side][slot]` counts the lines that `side` completes at `slot`,
 * and `lineScore` values the open lines for side 0.
 */
export const createPosition = (board, playerNumber) => {
  const lineStates = Int32Array.from(EMPTY_LINE_STATES);
  const threatCounts = COUNT_UNITS.map(() => new Uint8Array(SLOT_COUNT));
  const nextSlots = listIndexes(columnCount).map(
    (column) => column * SLOTS_PER_COLUMN
  );
  const previousLineScores = new Int32Array(SLOT_COUNT);
  const position = {
    nextSlots,
    threatCounts,
    emptyCount: board.length,
    lineScore: 0,
    key: 0,
  };

  position.addDisc = (column, side) => {
    const slot = nextSlots[column]++;
    const lineIndexes = LINE_INDEXES_BY_SLOT[slot];
    const gains = LINE_GAINS[side];
    const threatState = 3 * COUNT_UNITS[side];
    const change = COUNT_UNITS[side] - (slot << COUNT_BITS);
    let lineScore = position.lineScore;
    previousLineScores[slot] = lineScore;
    for (let index = lineIndexes.length - 1; index >= 0; index--) {
      const lineIndex = lineIndexes[index];
      const previousState = lineStates[lineIndex];
      const state = previousState + change;
      lineStates[lineIndex] = state;
      lineScore += gains[previousState & COUNT_MASK];
      if ((state & COUNT_MASK) === threatState) {
        threatCounts[side][state >> COUNT_BITS]++;
      }
    }
    position.lineScore = lineScore;
    position.emptyCount--;
    position.key += SLOT_KEYS[slot] * (side + 1);
  };

  position.removeDisc = (column, side) => {
    const slot = --nextSlots[column];
    const lineIndexes = LINE_INDEXES_BY_SLOT[slot];
    const threatState = 3 * COUNT_UNITS[side];
    const change = COUNT_UNITS[side] - (slot << COUNT_BITS);
    for (let index = lineIndexes.length - 1; index >= 0; index--) {
      const lineIndex = lineIndexes[index];
      const state = lineStates[lineIndex];
      lineStates[lineIndex] = state - change;
      if ((state & COUNT_MASK) === threatState) {
        threatCounts[side][state >> COUNT_BITS]--;
      }
    }
    position.lineScore = previousLineScores[slot];
    position.emptyCount++;
    position.key -= SLOT_KEYS[slot] * (side + 1);
  };

  const movingSide = board.filter((value) => value === 0).length % 2;
  for (let cell = board.length - 1; cell >= 0; cell--) {
    if (board[cell] !== 0) {
      const side = board[cell] === playerNumber ? movingSide : 1 - movingSide;
      position.addDisc(getColumn(GRID, cell), side);
    }
  }
  return position;
};

const CENTER_FIRST_COLUMNS = [3, 2, 4, 1, 5, 0, 6];

/**
 * Lists the columns after which the opponent cannot win at once, centre first.
 * It assumes that the side to move has no immediate win.
 */
export const listSafeColumns = ({ nextSlots, threatCounts, emptyCount }) => {
  const opponentThreats = threatCounts[1 - (emptyCount & 1)];
  const safeColumns = [];
  let forcedColumn = -1;
  for (let index = 0; index < columnCount; index++) {
    const column = CENTER_FIRST_COLUMNS[index];
    const slot = nextSlots[column];
    if (opponentThreats[slot] > 0) {
      if (forcedColumn >= 0 || opponentThreats[slot + 1] > 0) {
        return [];
      }
      forcedColumn = column;
    } else if (
      (slot & HEIGHT_MASK) < rowCount &&
      opponentThreats[slot + 1] === 0
    ) {
      safeColumns.push(column);
    }
  }
  return forcedColumn >= 0 ? [forcedColumn] : safeColumns;
};
