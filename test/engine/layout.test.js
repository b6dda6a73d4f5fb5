import { getPlayfieldLayout } from "../../src/engine/layout";

const SQUARE_WITH_CONTROLS = { aspectRatio: 1, controlsHeight: 100 };

test.each([
  ["the width of a tall screen", { width: 358, height: 700 }, 358],
  [
    "the height left by the controls on a short screen",
    { width: 288, height: 400 },
    276,
  ],
  ["the height of a landscape screen", { width: 1148, height: 700 }, 700],
])("a square board fills %s", (_, size, expectedSide) => {
  expect(getPlayfieldLayout(size, SQUARE_WITH_CONTROLS)).toMatchObject({
    boardWidth: expectedSide,
    boardHeight: expectedSide,
  });
});
