// What the Cat Numbers and Sudoku level generators share.
import { writeFileSync } from "node:fs";

import { solveByDeduction } from "../src/engine/numberPuzzle/deduction";
import { findSolutions } from "../src/engine/numberPuzzle/search";
import { shuffleItems } from "../src/engine/random";

// A level's difficulty is the sum of these over the steps that solve it.
const TECHNIQUE_COSTS = {
  lastCell: 1,
  hiddenSingle: 2,
  nakedSingle: 4,
  commonNeighbor: 6,
  nakedPair: 10,
  hiddenPair: 14,
  pointing: 16,
  boxLine: 18,
  nakedTriple: 25,
  hiddenTriple: 35,
  xWing: 35,
};

// Proving that a basket layout has no solution can take minutes; drawing another is quicker.
const MAX_SEARCH_NODE_COUNT = 400;

/** Returns a random filled grid, or undefined if a short search finds none. */
export const createSolution = (generator, constraints) => {
  let nodeCount = 0;
  const orderBranches = (branches) => {
    nodeCount += 1;
    return nodeCount > MAX_SEARCH_NODE_COUNT
      ? []
      : shuffleItems(generator, branches);
  };
  const emptyGrid = constraints.cells.map(() => 0);
  return findSolutions(constraints, emptyGrid, 1, orderBranches)[0];
};

/** Empties each of `cellGroups` in turn, unless `isAcceptable(givens)` would then fail. */
export const removeGivens = (solution, cellGroups, isAcceptable) =>
  cellGroups.reduce((givens, cells) => {
    const fewerGivens = givens.map((value, cell) =>
      cells.includes(cell) ? 0 : value
    );
    return isAcceptable(fewerGivens) ? fewerGivens : givens;
  }, solution);

export const countGivens = (givens) => givens.filter(Boolean).length;

/** Returns the lowest `grade` (from 1) whose techniques solve `givens`, or null if none does. */
export const gradePuzzle = (constraints, gradeTechniques, givens) => {
  for (let grade = 1; grade <= gradeTechniques.length; grade += 1) {
    const techniques = gradeTechniques.slice(0, grade).flat();
    const steps = solveByDeduction(constraints, techniques, givens);
    if (steps) {
      const difficulty = steps.reduce(
        (sum, step) => sum + TECHNIQUE_COSTS[step.technique],
        0
      );
      return { grade, difficulty, steps };
    }
  }
  return null;
};

/** Calls `createLevel(band)`, which may return null, until each band has its `levelCount`. */
export const collectLevels = (bands, createLevel) =>
  bands.flatMap((band) => {
    const levels = [];
    while (levels.length < band.levelCount) {
      const level = createLevel(band);
      if (level) {
        levels.push(level);
      }
    }
    return levels;
  });

export const writeLevels = (path, levels) => {
  const lines = levels.map((level) => `  ${JSON.stringify(level)}`);
  writeFileSync(path, `[\n${lines.join(",\n")}\n]\n`);
};
