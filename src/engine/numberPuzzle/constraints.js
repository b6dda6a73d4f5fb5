import { listIndexes } from "../grid";

import { getRangeMask, getValueMask } from "./masks";

/**
 * Describes a number puzzle's rules. A unit `{ kind, cells }` of N cells holds
 * each value from 1 to N once. Peers are cells that must differ: those that share
 * a unit, and those in `listExtraPeers(cell)`.
 */
export const createConstraints = (grid, units, listExtraPeers = () => []) => {
  const cells = listIndexes(grid.columnCount * grid.rowCount);
  const cellUnits = cells.map(() => []);
  units.forEach((unit) =>
    unit.cells.forEach((cell) => cellUnits[cell].push(unit))
  );
  const peers = cells.map((cell) => {
    const peerSet = new Set([
      ...cellUnits[cell].flatMap((unit) => unit.cells),
      ...listExtraPeers(cell),
    ]);
    peerSet.delete(cell);
    return [...peerSet];
  });
  const maxValues = cellUnits.map(([unit]) => unit.cells.length);
  return { grid, cells, units, cellUnits, peers, maxValues };
};

/** Returns for each cell the mask of values that no peer holds; 0 for a filled cell. */
export const getCandidates = ({ peers, maxValues }, values) => {
  const valueMasks = values.map(getValueMask);
  return values.map((value, cell) =>
    value === 0
      ? peers[cell].reduce(
          (mask, peer) => mask & ~valueMasks[peer],
          getRangeMask(maxValues[cell])
        )
      : 0
  );
};

/** Mutates `masks`: clears `cell`, and removes `value` from its peers. */
export const clearPlacedValue = ({ peers }, masks, cell, value) => {
  const keptMask = ~getValueMask(value);
  masks[cell] = 0;
  for (const peer of peers[cell]) {
    masks[peer] &= keptMask;
  }
};

export const hasConflict = ({ peers }, values, cell) =>
  values[cell] !== 0 &&
  peers[cell].some((peer) => values[peer] === values[cell]);

export const isUnitComplete = (constraints, values, unit) =>
  unit.cells.every((cell) => values[cell] !== 0) &&
  !unit.cells.some((cell) => hasConflict(constraints, values, cell));

export const countCells = (values, value) =>
  values.filter((cellValue) => cellValue === value).length;

export const countEmptyCells = (values) => countCells(values, 0);
