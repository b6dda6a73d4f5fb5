import { clearPlacedValue, getCandidates } from "./constraints";
import { findFirstResult } from "./techniques";

/**
 * Applies the first of `techniques` that makes progress, repeatedly, to a copy of
 * `initialCandidates`. Stops when none does, or after a step that `isFinalStep` accepts.
 */
export const listSteps = (
  constraints,
  techniques,
  initialCandidates,
  isFinalStep = () => false
) => {
  const candidates = [...initialCandidates];
  const findNextStep = () =>
    findFirstResult(techniques, (findStep) =>
      findStep(constraints, candidates)
    );
  const steps = [];
  for (let step = findNextStep(); step; step = findNextStep()) {
    steps.push(step);
    if (isFinalStep(step)) {
      break;
    }
    const { placement, elimination } = step;
    if (placement) {
      clearPlacedValue(
        constraints,
        candidates,
        placement.cell,
        placement.value
      );
    } else {
      elimination.cells.forEach((cell) => {
        candidates[cell] &= ~elimination.mask;
      });
    }
  }
  return steps;
};

/** Returns the steps that fill every cell of `givens`, or null if `techniques` cannot. */
export const solveByDeduction = (constraints, techniques, givens) => {
  const candidates = getCandidates(constraints, givens);
  const steps = listSteps(constraints, techniques, candidates);
  const values = [...givens];
  steps
    .filter((step) => step.placement)
    .forEach(({ placement }) => {
      values[placement.cell] = placement.value;
    });
  return values.includes(0) ? null : steps;
};
