// Writes the 60 Cat Numbers levels, ordered by difficulty.
import { listEdgeNeighbors, listIndexes } from "../src/engine/grid";
import { solveByDeduction } from "../src/engine/numberPuzzle/deduction";
import {
  createGenerator,
  getRandomItem,
  shuffleItems,
} from "../src/engine/random";
import {
  createBasketConstraints,
  GRADE_TECHNIQUES,
} from "../src/games/CatNumbers/solver";

import {
  collectLevels,
  countGivens,
  createSolution,
  gradePuzzle,
  removeGivens,
  writeLevels,
} from "./numberPuzzleLevels";

const SEED = 5;
const BANDS = [
  { size: 4, grade: 1, levelCount: 1, minGivenCount: 9, isTutorial: true },
  { size: 4, grade: 1, levelCount: 3, minGivenCount: 7 },
  { size: 4, grade: 1, levelCount: 3, minGivenCount: 4 },
  { size: 5, grade: 1, levelCount: 4, minGivenCount: 10 },
  { size: 5, grade: 1, levelCount: 5, minGivenCount: 6 },
  { size: 5, grade: 2, levelCount: 6, minGivenCount: 6 },
  { size: 6, grade: 1, levelCount: 4, minGivenCount: 9 },
  { size: 6, grade: 2, levelCount: 9, minGivenCount: 9 },
  { size: 6, grade: 3, levelCount: 5, minGivenCount: 7 },
  { size: 7, grade: 2, levelCount: 10, minGivenCount: 11 },
  { size: 7, grade: 3, levelCount: 10, minGivenCount: 7 },
];
// The ranges do not overlap, so the grid never shrinks from one level to the next.
const DIFFICULTY_RANGES = {
  4: [0, 22],
  5: [23, 46],
  6: [47, 110],
  7: [111, Infinity],
};
// Grids of small baskets rarely have a solution, so five cells is the likeliest size.
const BASKET_SIZES = [3, 4, 4, 5, 5, 5, 5, 5, 5, 5];
const MAX_SINGLE_CELL_BASKET_COUNT = 1;
const UNASSIGNED = -1;

const generator = createGenerator(SEED);

/** Grows each basket from the most enclosed free cell, which leaves few gaps. */
const createRegions = (grid) => {
  const cells = listIndexes(grid.columnCount * grid.rowCount);
  const regions = cells.map(() => UNASSIGNED);
  const isFree = (cell) => regions[cell] === UNASSIGNED;
  const listFreeNeighbors = (cell) =>
    listEdgeNeighbors(grid, cell).filter(isFree);

  for (let region = 0; regions.includes(UNASSIGNED); region += 1) {
    const basketSize = getRandomItem(generator, BASKET_SIZES);
    const basketCells = [];
    let frontier = shuffleItems(generator, cells.filter(isFree))
      .map((cell) => ({ cell, count: listFreeNeighbors(cell).length }))
      .sort((first, second) => first.count - second.count)
      .slice(0, 1)
      .map(({ cell }) => cell);
    while (frontier.length > 0 && basketCells.length < basketSize) {
      const cell = getRandomItem(generator, frontier);
      regions[cell] = region;
      basketCells.push(cell);
      frontier = basketCells.flatMap(listFreeNeighbors);
    }
  }
  return regions;
};

/** The level 1 prompts teach the basket rule first and the touching rule second. */
const matchesTutorial = ([first, second]) =>
  first.technique === "lastCell" && second.technique === "hiddenSingle";

const createLevel = ({ size, grade, minGivenCount, isTutorial }) => {
  const grid = { columnCount: size, rowCount: size };
  const regions = createRegions(grid);
  const constraints = createBasketConstraints({ ...grid, regions });
  const singleCellBaskets = constraints.units.filter(
    (unit) => unit.cells.length === 1
  );
  const solution =
    singleCellBaskets.length <= MAX_SINGLE_CELL_BASKET_COUNT &&
    createSolution(generator, constraints);
  if (!solution || (isTutorial && singleCellBaskets.length > 0)) {
    return null;
  }
  const techniques = GRADE_TECHNIQUES.slice(0, grade).flat();
  const givens = removeGivens(
    solution,
    shuffleItems(generator, constraints.cells).map((cell) => [cell]),
    (cells) =>
      countGivens(cells) >= minGivenCount &&
      solveByDeduction(constraints, techniques, cells) !== null
  );
  const { steps, ...rating } = gradePuzzle(
    constraints,
    GRADE_TECHNIQUES,
    givens
  );
  const [minDifficulty, maxDifficulty] = DIFFICULTY_RANGES[size];
  const isInBand =
    rating.grade === grade &&
    rating.difficulty >= minDifficulty &&
    rating.difficulty <= maxDifficulty;
  return isInBand && (!isTutorial || matchesTutorial(steps))
    ? { ...grid, ...rating, regions, givens, solution }
    : null;
};

writeLevels(
  "src/games/CatNumbers/levels.json",
  collectLevels(BANDS, createLevel).sort(
    (first, second) => first.difficulty - second.difficulty
  )
);
