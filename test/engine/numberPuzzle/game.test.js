import fc from "fast-check";

import {
  canEraseCell,
  canPlaceValue,
  canToggleNote,
} from "../../../src/engine/numberPuzzle/game";
import { createBasketConstraints } from "../../../src/games/CatNumbers/solver";
import { createPuzzleClient } from "../../support/numberPuzzle";

// One row: a basket of three cells and a basket of two.
const PUZZLE = {
  ...createBasketConstraints({
    columnCount: 5,
    rowCount: 1,
    regions: [0, 0, 0, 1, 1],
  }),
  givens: [3, 0, 0, 0, 0],
  solution: [3, 1, 2, 1, 2],
};
const GUARDS = {
  placeValue: canPlaceValue,
  toggleNote: canToggleNote,
  eraseCell: canEraseCell,
};

let client;
const getG = () => client.store.getState().G;

beforeEach(() => {
  client = createPuzzleClient(PUZZLE);
});

test.each(Object.keys(GUARDS))("%s refuses a given", (moveName) => {
  expect(GUARDS[moveName](PUZZLE, getG(), 0, 1)).toBe(false);
});

test.each(Object.keys(GUARDS))("%s refuses a null cell", (moveName) => {
  expect(GUARDS[moveName](PUZZLE, getG(), null, 1)).toBe(false);
});

test.each([0, 3, 1.5])("a unit of two cells refuses the value %d", (value) => {
  expect(canPlaceValue(PUZZLE, getG(), 4, value)).toBe(false);
});

test("a second toggle removes a note", () => {
  client.moves.toggleNote(1, 1);
  client.moves.toggleNote(1, 2);
  client.moves.toggleNote(1, 1);
  expect(getG().notes).toEqual([0, 0b10, 0, 0, 0]);
});

describe("with a note of 2 in each empty cell", () => {
  beforeEach(() => {
    [1, 2, 3, 4].forEach((cell) => client.moves.toggleNote(cell, 2));
  });

  test("a value clears its note from its peers only", () => {
    client.moves.placeValue(2, 2);
    expect(getG().notes).toEqual([0, 0, 0, 0, 0b10]);
  });

  test("undo restores the notes that a value cleared", () => {
    client.moves.placeValue(2, 2);
    client.undo();
    expect(getG().notes).toEqual([0, 0b10, 0b10, 0b10, 0b10]);
  });

  test("erase clears the notes of one cell", () => {
    client.moves.eraseCell(1);
    expect(getG().notes).toEqual([0, 0, 0b10, 0b10, 0b10]);
  });

  test("an elimination is recorded and removes the note", () => {
    client.moves.eliminateCandidates({ cells: [1, 3], mask: 0b10 });
    expect(getG()).toMatchObject({
      notes: [0, 0, 0b10, 0, 0b10],
      eliminations: [0, 0b10, 0, 0b10, 0],
    });
  });
});

test("a full grid with a wrong value stays in play until it is corrected", () => {
  [1, 2, 1, 1].forEach((value, index) =>
    client.moves.placeValue(index + 1, value)
  );
  expect(client.store.getState().ctx.gameover).toBeUndefined();
  client.moves.placeValue(4, 2);
  expect(client.store.getState().ctx.gameover.result).toBe("win");
});

test("undoing any legal moves restores the initial state", () => {
  // Cell 4 stays empty, so the game cannot end.
  const moveArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(GUARDS)),
    fc.integer({ min: 0, max: 3 }),
    fc.integer({ min: 1, max: 3 })
  );
  fc.assert(
    fc.property(fc.array(moveArbitrary, { maxLength: 20 }), (moves) => {
      client = createPuzzleClient(PUZZLE);
      const initialG = getG();
      let moveCount = 0;
      for (const [name, cell, value] of moves) {
        if (GUARDS[name](PUZZLE, getG(), cell, value)) {
          client.moves[name](cell, value);
          moveCount += 1;
        }
      }
      for (; moveCount > 0; moveCount -= 1) {
        client.undo();
      }
      expect(getG()).toEqual(initialG);
    }),
    { seed: 1, numRuns: 30 }
  );
});
