import { getOutlinePath } from "../../../src/engine/numberPuzzle/geometry";

const METRICS = { grid: { columnCount: 3, rowCount: 3 }, cellSize: 10 };

const listCorners = (cells) =>
  [...getOutlinePath(METRICS, cells, 1, 2).matchAll(/Q(\d+ \d+)/g)].map(
    ([, corner]) => corner
  );

test("an outline follows an L shape, inset at convex and concave corners", () => {
  expect(listCorners([0, 3, 4]).join(", ")).toBe(
    "9 1, 9 11, 19 11, 19 19, 1 19, 1 1"
  );
});

test("separate cells get one closed loop each", () => {
  expect(getOutlinePath(METRICS, [0, 2], 0, 0).match(/Z/g)).toHaveLength(2);
});
