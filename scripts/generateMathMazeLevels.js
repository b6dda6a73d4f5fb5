// Writes src/games/MathMaze/levels.json: mazes with one solution, in rising difficulty.
import { writeFileSync } from "node:fs";

import { listEdgeNeighbors, listIndexes } from "../src/engine/grid";
import {
  createGenerator,
  getRandomInteger,
  getRandomItem,
  shuffleItems,
} from "../src/engine/random";
import { getTotal, listOpenNeighbors } from "../src/games/MathMaze/maze";
import { listRoutes } from "../src/games/MathMaze/solver";

const OUTPUT_PATH = "src/games/MathMaze/levels.json";
const SEED = 1;
const LEVELS_PER_STAGE = 5;
const CANDIDATES_PER_STAGE = 40;
// The hardest candidates are skipped, which leaves room for the next stage.
const SELECTED_RATIO = 0.5;
const MAX_START_TOTAL = 5;
const MIN_TARGET = 5;
const MAX_MULTIPLICATION_COUNT = 4;
const OPERATOR_COSTS = { "+": 1, "-": 1.25, "*": 1.5, "/": 2 };

// A repeated operator is drawn more often, and the last one must be on the
// solution. `loopCount` is the number of passages beyond a spanning tree.
const STAGES = [
  { size: 3, loopCount: 1, operators: "+", maxOperand: 3, maxTotal: 10 },
  { size: 3, loopCount: 2, operators: "++-", maxOperand: 4, maxTotal: 12 },
  { size: 4, loopCount: 2, operators: "++-", maxOperand: 5, maxTotal: 15 },
  { size: 4, loopCount: 3, operators: "++--*", maxOperand: 5, maxTotal: 20 },
  { size: 4, loopCount: 4, operators: "++--*", maxOperand: 6, maxTotal: 24 },
  { size: 4, loopCount: 4, operators: "+++--*/", maxOperand: 6, maxTotal: 24 },
  { size: 5, loopCount: 4, operators: "+++--*/", maxOperand: 6, maxTotal: 30 },
  { size: 5, loopCount: 5, operators: "+++--*/", maxOperand: 7, maxTotal: 36 },
  { size: 5, loopCount: 6, operators: "+++--*/", maxOperand: 8, maxTotal: 40 },
  { size: 6, loopCount: 6, operators: "+++--*/", maxOperand: 8, maxTotal: 48 },
  { size: 6, loopCount: 7, operators: "+++--*/", maxOperand: 9, maxTotal: 54 },
  { size: 6, loopCount: 8, operators: "+++--*/", maxOperand: 9, maxTotal: 60 },
];

const generator = createGenerator(SEED);

/** Returns random walls that leave every cell at least two passages. */
const createWalls = (grid, cells, loopCount) => {
  const edges = cells.flatMap((cell) =>
    listEdgeNeighbors(grid, cell)
      .filter((neighbor) => neighbor > cell)
      .map((neighbor) => [cell, neighbor])
  );
  const wallCount = edges.length - (cells.length - 1) - loopCount;
  const walls = [];
  for (const edge of shuffleItems(generator, edges)) {
    const hasSparePassages = edge.every(
      (cell) => listOpenNeighbors({ ...grid, walls }, cell).length > 2
    );
    if (hasSparePassages && walls.length < wallCount) {
      walls.push(edge);
    }
  }
  return walls;
};

const createTile = ({ size, operators, maxOperand }) => {
  const operator = getRandomItem(generator, operators);
  const maxFactor = size > 4 ? 3 : 2;
  const operand = "*/".includes(operator)
    ? getRandomInteger(generator, 2, maxFactor)
    : getRandomInteger(generator, 1, maxOperand);
  return `${operator}${operand}`;
};

const createRandomMaze = (stage) => {
  const grid = { columnCount: stage.size, rowCount: stage.size };
  const cells = listIndexes(stage.size ** 2);
  const startCell = getRandomInteger(generator, 0, Math.floor(stage.size / 4));
  const exitCell = cells.at(-1);
  return {
    ...grid,
    startCell,
    exitCell,
    startTotal: getRandomInteger(generator, 1, MAX_START_TOTAL),
    tiles: cells.map((cell) =>
      cell === startCell || cell === exitCell ? "" : createTile(stage)
    ),
    walls: createWalls(grid, cells, stage.loopCount),
  };
};

const isSuitableSolution = (stage, maze, routes, { path, total }) =>
  total >= MIN_TARGET &&
  path.length <= 3 * stage.size - 1 &&
  routes.filter((route) => route.total === total).length === 1 &&
  path.some((cell) => maze.tiles[cell][0] === stage.operators.at(-1)) &&
  path
    .map((_, index) => getTotal(maze, path.slice(0, index + 1)))
    .every((subtotal) => subtotal >= 1 && subtotal <= stage.maxTotal);

/** Returns the arithmetic cost of `path` times the bits needed to select it. */
const measureDifficulty = (maze, routes, path) => {
  const cost = path
    .slice(1, -1)
    .reduce((sum, cell) => sum + OPERATOR_COSTS[maze.tiles[cell][0]], 0);
  const largestTotal = Math.max(
    ...path.map((_, index) => getTotal(maze, path.slice(0, index + 1)))
  );
  const difficulty = (cost + largestTotal / 10) * Math.log2(routes.length);
  return Number(difficulty.toFixed(2));
};

/** Returns a level of `stage`, or null if the drawn maze is unsuitable. */
const createCandidate = (stage) => {
  const maze = createRandomMaze(stage);
  const routes = listRoutes(maze);
  const usedCells = new Set(routes.flatMap(({ path }) => path));
  const multiplications = maze.tiles.filter((tile) => tile[0] === "*");
  if (
    usedCells.size < maze.tiles.length ||
    multiplications.length > MAX_MULTIPLICATION_COUNT
  ) {
    return null;
  }
  const solution = shuffleItems(generator, routes).find((route) =>
    isSuitableSolution(stage, maze, routes, route)
  );
  if (!solution) {
    return null;
  }
  const difficulty = measureDifficulty(maze, routes, solution.path);
  return { ...maze, target: solution.total, difficulty };
};

const createStageLevels = (stage, minDifficulty) => {
  const candidates = [];
  while (candidates.length < CANDIDATES_PER_STAGE) {
    const candidate = createCandidate(stage);
    if (candidate?.difficulty > minDifficulty) {
      candidates.push(candidate);
    }
  }
  candidates.sort((first, second) => first.difficulty - second.difficulty);
  const stride = (CANDIDATES_PER_STAGE * SELECTED_RATIO) / LEVELS_PER_STAGE;
  return listIndexes(LEVELS_PER_STAGE).map(
    (index) => candidates[Math.floor(index * stride)]
  );
};

const levels = [];
for (const stage of STAGES) {
  levels.push(...createStageLevels(stage, levels.at(-1)?.difficulty ?? 0));
}
const lines = levels.map((level) => JSON.stringify(level));
writeFileSync(OUTPUT_PATH, `[\n${lines.join(",\n")}\n]\n`);
console.log(`Wrote ${levels.length} levels to ${OUTPUT_PATH}`);
