import { findKey, listKeys } from "../../src/engine/Keyboard/geometry";

// Columns are 30.3 wide with gaps of 3, and rows are 56 apart.
const WIDTH = 300;
const KEY_HEIGHT = 50;

test.each([
  [15, 25, "q"],
  [28, 25, "q"],
  [30, 25, "w"],
  [30, 55, "a"],
  [299, 25, "p"],
  [5, 140, "delete"],
  [150, 140, "v"],
  [295, 140, "enter"],
])("a touch at (%i, %i) finds the key %s", (x, y, name) => {
  expect(findKey(listKeys(WIDTH, KEY_HEIGHT, true), { x, y }).name).toBe(name);
});

test("without action keys, a touch in a bottom corner finds no key", () => {
  const keys = listKeys(WIDTH, KEY_HEIGHT, false);
  expect(keys).toHaveLength(26);
  expect(findKey(keys, { x: 5, y: 140 })).toBeUndefined();
});
