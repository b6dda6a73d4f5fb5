import { countSolutions } from "../../../src/games/CatNumbers/solver";

const countInSquare = (regions, givens, maxSolutionCount = 100) =>
  countSolutions(
    { columnCount: 2, rowCount: 2, regions, givens },
    maxSolutionCount
  );

test("an empty basket of four has 24 solutions", () => {
  expect(countInSquare([0, 0, 0, 0], [0, 0, 0, 0])).toBe(24);
});

test("counting stops at maxSolutionCount", () => {
  expect(countInSquare([0, 0, 0, 0], [0, 0, 0, 0], 2)).toBe(2);
});

test("equal numbers cannot touch", () => {
  expect(countInSquare([0, 0, 0, 1], [0, 0, 0, 0])).toBe(0);
});

test("givens that touch at a corner have no solution", () => {
  const level = {
    columnCount: 3,
    rowCount: 2,
    regions: [0, 0, 1, 0, 0, 1],
  };
  expect(countSolutions({ ...level, givens: [1, 3, 1, 2, 4, 2] }, 2)).toBe(1);
  expect(countSolutions({ ...level, givens: [3, 2, 1, 1, 4, 2] }, 2)).toBe(0);
});

test("a given above its basket's size has no solution", () => {
  expect(countInSquare([0, 0, 0, 0], [5, 0, 0, 0])).toBe(0);
});

test("a basket may exceed five cells", () => {
  const level = {
    columnCount: 7,
    rowCount: 1,
    regions: [9, 9, 9, 9, 9, 9, 9],
    givens: [1, 2, 3, 4, 0, 0, 0],
  };
  expect(countSolutions(level, 100)).toBe(6);
});
