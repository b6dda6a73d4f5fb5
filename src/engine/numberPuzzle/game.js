import { INVALID_MOVE } from "boardgame.io/core";

import { clearPlacedValue } from "./constraints";
import { getValueMask } from "./masks";

// A puzzle is a result of `createConstraints` plus `givens`, `solution` and
// `techniques`. G has three arrays by cell: `values` (0 is empty), the masks of the
// player's `notes`, and the masks of the `eliminations` that hints have shown.

const UNDO_LIMIT = 50;
const RESULT_DELAY_MS = 1800;

export const isEditable = (puzzle, cell) => puzzle.givens[cell] === 0;

const canHoldValue = (puzzle, cell, value) =>
  isEditable(puzzle, cell) &&
  Number.isInteger(value) &&
  value >= 1 &&
  value <= puzzle.maxValues[cell];

export const canPlaceValue = (puzzle, G, cell, value) =>
  canHoldValue(puzzle, cell, value) && G.values[cell] !== value;

export const canToggleNote = (puzzle, G, cell, value) =>
  canHoldValue(puzzle, cell, value) && G.values[cell] === 0;

export const canEraseCell = (puzzle, G, cell) =>
  isEditable(puzzle, cell) && (G.values[cell] !== 0 || G.notes[cell] !== 0);

export const createPuzzleGame = (puzzle) => ({
  undoLimit: UNDO_LIMIT,
  setup: () => ({
    values: [...puzzle.givens],
    notes: puzzle.cells.map(() => 0),
    eliminations: puzzle.cells.map(() => 0),
  }),
  moves: {
    placeValue: ({ G }, cell, value) => {
      if (!canPlaceValue(puzzle, G, cell, value)) {
        return INVALID_MOVE;
      }
      G.values[cell] = value;
      clearPlacedValue(puzzle, G.notes, cell, value);
    },
    toggleNote: ({ G }, cell, value) => {
      if (!canToggleNote(puzzle, G, cell, value)) {
        return INVALID_MOVE;
      }
      G.notes[cell] ^= getValueMask(value);
    },
    eraseCell: ({ G }, cell) => {
      if (!canEraseCell(puzzle, G, cell)) {
        return INVALID_MOVE;
      }
      G.values[cell] = 0;
      G.notes[cell] = 0;
    },
    eliminateCandidates: ({ G }, { cells, mask }) => {
      for (const cell of cells) {
        G.eliminations[cell] |= mask;
        G.notes[cell] &= ~mask;
      }
    },
  },
  endIf: ({ G }) =>
    G.values.every((value, cell) => value === puzzle.solution[cell])
      ? { result: "win", resultDelayMs: RESULT_DELAY_MS }
      : undefined,
});
