import fc from "fast-check";

import {
  createSwipe,
  endSwipe,
  moveSwipe,
} from "../../../src/games/FallingBlocks/swipe";

const CELL_SIZE = 27;

/** Lists the samples of a straight swipe from the origin. */
const listSamples = (x, y, durationMs, moveCount = 10) =>
  Array.from({ length: moveCount + 1 }, (_, index) => ({
    x: (x * index) / moveCount,
    y: (y * index) / moveCount,
    timeMs: (durationMs * index) / moveCount,
    pieceId: 0,
  }));

const listCommands = (samples, cellSize = CELL_SIZE) => {
  const swipe = createSwipe(samples[0]);
  return [
    ...samples.slice(1).flatMap((sample) => moveSwipe(swipe, sample, cellSize)),
    ...endSwipe(swipe, samples.at(-1), cellSize),
  ];
};

test("a tap rotates", () => {
  expect(listCommands(listSamples(3, 4, 80))).toEqual(["rotate"]);
});

test("a sideways drag moves one column for each cell", () => {
  expect(listCommands(listSamples(-85, 10, 300))).toEqual([
    "left",
    "left",
    "left",
  ]);
});

test("a slow drag down only soft-drops", () => {
  expect(listCommands(listSamples(0, 60, 600))).toEqual(["down", "down"]);
});

test("a flick down hard-drops", () => {
  expect(listCommands(listSamples(0, 60, 80)).at(-1)).toBe("drop");
});

test("a flick after resting the finger hard-drops", () => {
  const [start, ...flick] = listSamples(0, 90, 80);
  expect(listCommands([{ ...start, timeMs: -900 }, ...flick]).at(-1)).toBe(
    "drop"
  );
});

test("a swipe up holds", () => {
  expect(listCommands(listSamples(0, -90, 150))).toEqual(["hold"]);
});

test("a swipe of 200 pt down and 25 pt across keeps the column", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(-25, 25),
      fc.integer({ min: 50, max: 2000 }),
      fc.integer({ min: 1, max: 40 }),
      fc.integer({ min: 18, max: 56 }),
      (x, durationMs, moveCount, cellSize) => {
        const samples = listSamples(x, 200, durationMs, moveCount);
        expect(listCommands(samples, cellSize).join()).toMatch(
          /^(down,)+(down|drop)$/
        );
      }
    ),
    { seed: 1 }
  );
});

test("a swipe does not carry over to the next piece", () => {
  const samples = listSamples(0, 200, 100).map((sample, index) => ({
    ...sample,
    pieceId: index < 3 ? 0 : 1,
  }));
  expect(listCommands(samples)).toEqual(["down"]);
});
