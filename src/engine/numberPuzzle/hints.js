import { getCandidates } from "./constraints";
import { listSteps } from "./deduction";
import { getRangeMask, listValues } from "./masks";

const isPremiseOf = ({ elimination }, { premise }) =>
  (elimination.mask & premise.mask) !== 0 &&
  elimination.cells.some((cell) => premise.cells.includes(cell));

/** Returns the earliest of `steps` that the last depends on, so no hint is spent on a dead end. */
const findFirstRequiredStep = (steps) =>
  steps.reduceRight(
    (requiredSteps, step) =>
      requiredSteps.length === 0 ||
      requiredSteps.some((laterStep) => isPremiseOf(step, laterStep))
        ? [step, ...requiredSteps]
        : requiredSteps,
    []
  )[0];

/** Lists the filled cells that exclude the candidates in `premise`, one for each candidate. */
const listBlockingCells = ({ peers, maxValues }, values, premise) => {
  const blockingCells = [];
  for (const cell of premise.cells.filter((index) => values[index] === 0)) {
    const mask = premise.mask & getRangeMask(maxValues[cell]);
    for (const value of listValues(mask)) {
      const holders = peers[cell].filter((peer) => values[peer] === value);
      if (!holders.some((holder) => blockingCells.includes(holder))) {
        blockingCells.push(...holders.slice(0, 1));
      }
    }
  }
  return blockingCells;
};

const createMistakeHint = (cell) => ({
  technique: "mistake",
  units: [],
  patternCells: [cell],
  valueMask: 0,
  blockingCells: [],
  targetCell: cell,
});

/**
 * Returns the hint for an unsolved position: a wrong value if there is one, or else
 * the next step (see techniques.js) towards a placement. It adds to the step:
 *   blockingCells     the filled cells that the reasoning uses
 *   targetCell        the cell to fill or erase; null for an elimination
 *   usesEliminations  whether it relies on the `eliminations` of earlier hints
 */
export const findHint = (puzzle, { values, eliminations }) => {
  const wrongCell = values.findIndex(
    (value, cell) => value !== 0 && value !== puzzle.solution[cell]
  );
  if (wrongCell !== -1) {
    return createMistakeHint(wrongCell);
  }
  const candidates = getCandidates(puzzle, values);
  const step = findFirstRequiredStep(
    listSteps(
      puzzle,
      puzzle.techniques,
      candidates.map((mask, cell) => mask & ~eliminations[cell]),
      ({ placement }) => placement
    )
  );
  const { premise } = step;
  return {
    ...step,
    blockingCells: listBlockingCells(puzzle, values, premise),
    targetCell: step.placement?.cell ?? null,
    usesEliminations: premise.cells.some(
      (cell) => (candidates[cell] & eliminations[cell] & premise.mask) !== 0
    ),
  };
};
