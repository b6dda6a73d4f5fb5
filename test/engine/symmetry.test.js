import { listIndexes } from "../../src/engine/grid";
import {
  countSymmetries,
  getSymmetryMapping,
  selectSymmetryMapping,
  transformCells,
} from "../../src/engine/symmetry";

const listImages = (grid, text) =>
  listIndexes(countSymmetries(grid)).map((symmetryIndex) =>
    transformCells([...text], getSymmetryMapping(grid, symmetryIndex)).join("")
  );

test("a square has its four rotations and four reflections", () => {
  expect(listImages({ columnCount: 2, rowCount: 2 }, "abcd").join(" ")).toBe(
    "abcd badc cdab dcba acbd bdac cadb dbca"
  );
});

test("a rectangle keeps its shape", () => {
  expect(listImages({ columnCount: 3, rowCount: 2 }, "abcdef").join(" ")).toBe(
    "abcdef cbafed defabc fedcba"
  );
});

test("seeds select every symmetry", () => {
  const mappings = listIndexes(50).map((seed) =>
    selectSymmetryMapping({ columnCount: 3, rowCount: 3 }, seed).join()
  );
  expect(new Set(mappings).size).toBe(8);
});
