import { clearPlacedValue, getCandidates, hasConflict } from "./constraints";
import {
  countValues,
  getRangeMask,
  getValueMask,
  hasValue,
  listValues,
} from "./masks";

/** Returns [] if a value has no cell in `unit`, [placement] if one has a single cell, or null. */
const listForcedPlacements = (unit, values, candidates) => {
  let placedMask = 0;
  let onceMask = 0;
  let twiceMask = 0;
  for (const cell of unit.cells) {
    placedMask |= getValueMask(values[cell]);
    twiceMask |= onceMask & candidates[cell];
    onceMask |= candidates[cell];
  }
  if ((placedMask | onceMask) !== getRangeMask(unit.cells.length)) {
    return [];
  }
  if (onceMask === twiceMask) {
    return null;
  }
  const [value] = listValues(onceMask & ~twiceMask);
  const cell = unit.cells.find((index) => hasValue(candidates[index], value));
  return [{ cell, value }];
};

/** Returns a shortest list of placements of which each solution has exactly one. */
const listBranches = ({ cells, units }, values, candidates) => {
  for (const unit of units) {
    const placements = listForcedPlacements(unit, values, candidates);
    if (placements) {
      return placements;
    }
  }
  const cell = cells
    .filter((index) => values[index] === 0)
    .reduce((best, index) =>
      countValues(candidates[index]) < countValues(candidates[best])
        ? index
        : best
    );
  return listValues(candidates[cell]).map((value) => ({ cell, value }));
};

const areGivensLegal = (constraints, givens) =>
  givens.length === constraints.cells.length &&
  constraints.cells.every(
    (cell) =>
      Number.isInteger(givens[cell]) &&
      givens[cell] >= 0 &&
      givens[cell] <= constraints.maxValues[cell] &&
      !hasConflict(constraints, givens, cell)
  );

/**
 * Returns up to `maxSolutionCount` solutions by backtracking, and none if `givens`
 * break a rule. A generator passes a shuffle as `orderBranches`.
 */
export const findSolutions = (
  constraints,
  givens,
  maxSolutionCount,
  orderBranches = (branches) => branches
) => {
  const solutions = [];
  const values = [...givens];

  const searchFrom = (candidates) => {
    if (solutions.length >= maxSolutionCount) {
      return;
    }
    if (!values.includes(0)) {
      solutions.push([...values]);
      return;
    }
    const branches = listBranches(constraints, values, candidates);
    for (const { cell, value } of orderBranches(branches)) {
      const nextCandidates = [...candidates];
      clearPlacedValue(constraints, nextCandidates, cell, value);
      values[cell] = value;
      searchFrom(nextCandidates);
      values[cell] = 0;
    }
  };

  if (areGivensLegal(constraints, values)) {
    searchFrom(getCandidates(constraints, values));
  }
  return solutions;
};
