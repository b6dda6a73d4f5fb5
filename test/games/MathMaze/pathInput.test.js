import fc from "fast-check";

import { createMaze } from "../../../src/games/MathMaze/game";
import { isValidPath } from "../../../src/games/MathMaze/maze";
import {
  dragThroughCells,
  listCrossedCells,
  tapCell,
} from "../../../src/games/MathMaze/pathInput";

import { SAMPLE_MAZE } from "./sampleMaze";

const dragPath = (path, cells) => dragThroughCells(SAMPLE_MAZE, path, cells);

test("a fast drag skips no cell", () => {
  expect(
    listCrossedCells(SAMPLE_MAZE, { x: 0.5, y: 0.4 }, { x: 2.9, y: 1.5 })
  ).toEqual([1, 4, 5]);
});

test("a drag beyond the board lists only its cells", () => {
  expect(
    listCrossedCells(SAMPLE_MAZE, { x: 1.5, y: 0.5 }, { x: -3, y: 0.5 })
  ).toEqual([0]);
});

test("dragging back undoes", () => {
  expect(dragPath([0, 1, 2, 5], [2, 1]).path).toEqual([0, 1]);
});

test("dragging onto an older cell of the path changes nothing", () => {
  expect(dragPath([0, 1, 2, 5, 4], [1])).toEqual({
    path: [0, 1, 2, 5, 4],
    block: { reason: "revisit", cell: 1 },
  });
});

test("a drag through a wall stops at it and reports it", () => {
  expect(dragPath([0, 3], [4, 5])).toEqual({
    path: [0, 3],
    block: { reason: "wall", cell: 4 },
  });
});

test("a drag that cuts a corner takes the only way around it", () => {
  expect(dragPath([0, 3], [4, 7]).path).toEqual([0, 3, 6, 7]);
});

test("a drag that runs on past a win stays at Exit", () => {
  expect(dragPath([0, 1, 4], [5, 8, 5]).path).toEqual([0, 1, 4, 5, 8]);
});

test("tapping a cell of the path goes back to it", () => {
  expect(tapCell(SAMPLE_MAZE, [0, 1, 2, 5], 1).path).toEqual([0, 1]);
});

test("tapping along a straight line walks every cell of it", () => {
  expect(tapCell(SAMPLE_MAZE, [0], 6).path).toEqual([0, 3, 6]);
});

test("tapping a diagonal cell does not move", () => {
  expect(tapCell(SAMPLE_MAZE, [0], 4).path).toEqual([0]);
});

test("any taps and drags leave a valid path", () => {
  const coordinate = fc.integer({ min: -10, max: 70 }).map((x) => x / 10);
  const point = fc.record({ x: coordinate, y: coordinate });
  const input = fc.record({ tapIndex: fc.nat(), from: point, to: point });
  const level = fc.integer({ min: 1, max: 60 });
  fc.assert(
    fc.property(
      fc.record({ level, seed: fc.nat() }),
      fc.array(input),
      (options, inputs) => {
        const maze = createMaze(options);
        let path = [maze.startCell];
        for (const { tapIndex, from, to } of inputs) {
          const cells = listCrossedCells(maze, from, to);
          path = tapCell(maze, path, tapIndex % maze.tiles.length).path;
          path = dragThroughCells(maze, path, cells).path;
          expect(isValidPath(maze, path)).toBe(true);
        }
      }
    )
  );
});
