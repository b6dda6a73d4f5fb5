import {
  countValues,
  getValueMask,
  hasValue,
  listValues,
  mergeMasks,
} from "./masks";

// A technique takes `(constraints, candidates)` and returns a step or null:
//   technique     its name, which is also the key of its hint sentence
//   units         the units that it reasons about
//   patternCells  the cells that must hold the values of `valueMask`
//   premise       `{ cells, mask }`: the candidates whose absence it relies on
//   placement     `{ cell, value }`, or
//   elimination   `{ cells, mask }`: the candidates that it removes

/** Returns the first truthy result of `getResult` over `items`, or null. */
export const findFirstResult = (items, getResult) => {
  for (const item of items) {
    const result = getResult(item);
    if (result) {
      return result;
    }
  }
  return null;
};

export const listCombinations = (items, size) =>
  size === 1
    ? items.map((item) => [item])
    : items.flatMap((item, index) =>
        listCombinations(items.slice(index + 1), size - 1).map((rest) => [
          item,
          ...rest,
        ])
      );

/** Lists those of `cells` that have a candidate in `mask`. */
export const listCandidateCells = (candidates, cells, mask) =>
  cells.filter((cell) => (candidates[cell] & mask) !== 0);

/** Completes `step` with the removal of `mask` from `cells`; null if that removes nothing. */
export const createEliminationStep = (candidates, cells, mask, step) => {
  const targetCells = listCandidateCells(candidates, cells, mask);
  return targetCells.length > 0
    ? { ...step, elimination: { cells: targetCells, mask } }
    : null;
};

const ALL_VALUES_MASK = ~0;

const createPlacementStep = (cell, value, step) => ({
  ...step,
  patternCells: [cell],
  valueMask: getValueMask(value),
  placement: { cell, value },
});

const listOpenValues = (candidates, unit) =>
  listValues(mergeMasks(candidates, unit.cells));

/** A unit has one empty cell. */
const findLastCell = ({ units }, candidates) =>
  findFirstResult(units, (unit) => {
    const cells = listCandidateCells(candidates, unit.cells, ALL_VALUES_MASK);
    return (
      cells.length === 1 &&
      createPlacementStep(cells[0], listValues(candidates[cells[0]])[0], {
        technique: "lastCell",
        units: [unit],
        premise: { cells: [], mask: 0 },
      })
    );
  });

/** A value fits one cell of a unit. */
const findHiddenSingle = ({ units }, candidates) =>
  findFirstResult(units, (unit) =>
    findFirstResult(listOpenValues(candidates, unit), (value) => {
      const mask = getValueMask(value);
      const cells = listCandidateCells(candidates, unit.cells, mask);
      return (
        cells.length === 1 &&
        createPlacementStep(cells[0], value, {
          technique: "hiddenSingle",
          units: [unit],
          premise: { cells: unit.cells, mask },
        })
      );
    })
  );

/** A cell has one candidate. */
const findNakedSingle = ({ cellUnits }, candidates) => {
  const cell = candidates.findIndex((mask) => countValues(mask) === 1);
  return cell === -1
    ? null
    : createPlacementStep(cell, listValues(candidates[cell])[0], {
        technique: "nakedSingle",
        units: cellUnits[cell],
        premise: { cells: [cell], mask: ALL_VALUES_MASK },
      });
};

/** `size` cells of a unit have only `size` candidates between them. */
const createNakedSubsetFinder =
  (technique, size) =>
  ({ units }, candidates) =>
    findFirstResult(units, (unit) => {
      const eligibleCells = unit.cells.filter(
        (cell) => candidates[cell] && countValues(candidates[cell]) <= size
      );
      return findFirstResult(listCombinations(eligibleCells, size), (cells) => {
        const valueMask = mergeMasks(candidates, cells);
        if (countValues(valueMask) !== size) {
          return null;
        }
        const otherCells = unit.cells.filter((cell) => !cells.includes(cell));
        return createEliminationStep(candidates, otherCells, valueMask, {
          technique,
          units: [unit],
          patternCells: cells,
          valueMask,
          premise: { cells, mask: ~valueMask },
        });
      });
    });

/** `size` values fit only `size` cells of a unit. */
const createHiddenSubsetFinder =
  (technique, size) =>
  ({ units }, candidates) =>
    findFirstResult(units, (unit) => {
      const listCells = (mask) =>
        listCandidateCells(candidates, unit.cells, mask);
      const eligibleMasks = listOpenValues(candidates, unit)
        .map(getValueMask)
        .filter((mask) => listCells(mask).length <= size);
      return findFirstResult(listCombinations(eligibleMasks, size), (masks) => {
        const valueMask = masks.reduce((union, mask) => union | mask);
        const cells = listCells(valueMask);
        return (
          cells.length === size &&
          createEliminationStep(candidates, cells, ~valueMask, {
            technique,
            units: [unit],
            patternCells: cells,
            valueMask,
            premise: { cells: unit.cells, mask: valueMask },
          })
        );
      });
    });

export const findNakedPair = createNakedSubsetFinder("nakedPair", 2);
export const findNakedTriple = createNakedSubsetFinder("nakedTriple", 3);
export const findHiddenPair = createHiddenSubsetFinder("hiddenPair", 2);
export const findHiddenTriple = createHiddenSubsetFinder("hiddenTriple", 3);

/** Every cell that a value fits in a unit of `unitKinds` is a peer of some other cell. */
export const createCommonPeerFinder =
  (technique, unitKinds) =>
  ({ units, peers }, candidates) =>
    findFirstResult(
      units.filter((unit) => unitKinds.includes(unit.kind)),
      (unit) =>
        findFirstResult(listOpenValues(candidates, unit), (value) => {
          const valueMask = getValueMask(value);
          const cells = listCandidateCells(candidates, unit.cells, valueMask);
          const commonPeers = peers[cells[0]].filter(
            (peer) =>
              hasValue(candidates[peer], value) &&
              cells.every((cell) => peers[cell].includes(peer))
          );
          return createEliminationStep(candidates, commonPeers, valueMask, {
            technique,
            units: [unit],
            patternCells: cells,
            valueMask,
            premise: { cells: unit.cells, mask: valueMask },
          });
        })
    );

export const SINGLE_TECHNIQUES = [
  findLastCell,
  findHiddenSingle,
  findNakedSingle,
];
