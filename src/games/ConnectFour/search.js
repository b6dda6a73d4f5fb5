import { evaluatePosition } from "./evaluation";
import { listSafeColumns, SLOT_COUNT } from "./position";

// A decided position is worth this plus its empty cells, so a quicker win is better.
const WIN_VALUE = 10_000;
const MAX_VALUE = 2 * WIN_VALUE;

/**
 * Returns the best of `rootColumns`, which must be safe, by iterative-deepening
 * principal variation search to `maxDepth` plies or `maxNodeCount` nodes.
 */
export const searchBestColumn = (
  position,
  rootColumns,
  { maxDepth, maxNodeCount }
) => {
  const { nextSlots, addDisc, removeDisc } = position;
  const transpositions = new Map();
  const cutoffScores = [new Int32Array(SLOT_COUNT), new Int32Array(SLOT_COUNT)];
  let remainingNodeCount = maxNodeCount;

  /** Moves the most promising of `columns` from `startIndex` on to `startIndex`. */
  const promoteColumn = (columns, startIndex, scores, preferredColumn) => {
    let bestIndex = columns.indexOf(preferredColumn, startIndex);
    if (bestIndex < 0) {
      bestIndex = startIndex;
      for (let index = startIndex + 1; index < columns.length; index++) {
        if (
          scores[nextSlots[columns[index]]] >
          scores[nextSlots[columns[bestIndex]]]
        ) {
          bestIndex = index;
        }
      }
    }
    const column = columns[bestIndex];
    for (let index = bestIndex; index > startIndex; index--) {
      columns[index] = columns[index - 1];
    }
    columns[startIndex] = column;
    return column;
  };

  /** Returns the value for the side to move; it is meaningless once the nodes run out. */
  const searchNode = (depth, alpha, beta) => {
    remainingNodeCount--;
    const { emptyCount, key } = position;
    const side = emptyCount & 1;
    const columns = listSafeColumns(position);
    if (columns.length === 0) {
      return emptyCount === 0 ? 0 : -WIN_VALUE - emptyCount;
    }
    // A forced move costs no depth.
    const childDepth = columns.length === 1 ? depth : depth - 1;
    if (childDepth < 0) {
      return side === 0
        ? evaluatePosition(position)
        : 0 - evaluatePosition(position);
    }

    const entry = transpositions.get(key);
    if (entry && (entry.depth >= depth || entry.isDecided)) {
      const { value } = entry;
      if (
        (entry.isLowerBound && value >= beta) ||
        (entry.isUpperBound && value <= alpha) ||
        (entry.isLowerBound && entry.isUpperBound)
      ) {
        return value;
      }
    }

    const scores = cutoffScores[side];
    let bestValue = -MAX_VALUE;
    let bestColumn = entry ? entry.column : -1;
    let floor = alpha;
    for (let index = 0; index < columns.length && floor < beta; index++) {
      const column = promoteColumn(columns, index, scores, bestColumn);
      addDisc(column, side);
      let value = floor + 1;
      if (index > 0) {
        value = 0 - searchNode(childDepth, -floor - 1, 0 - floor);
      }
      if (index === 0 || (value > floor && value < beta)) {
        value = 0 - searchNode(childDepth, 0 - beta, 0 - floor);
      }
      removeDisc(column, side);
      if (remainingNodeCount <= 0) {
        return 0;
      }
      if (value > bestValue) {
        bestValue = value;
        bestColumn = column;
        floor = value > floor ? value : floor;
      }
      if (value >= beta) {
        scores[nextSlots[column]] += index;
        for (let failedIndex = 0; failedIndex < index; failedIndex++) {
          scores[nextSlots[columns[failedIndex]]]--;
        }
      }
    }

    const isLowerBound = bestValue > alpha;
    const isUpperBound = bestValue < beta;
    transpositions.set(key, {
      depth,
      value: bestValue,
      column: bestColumn,
      isLowerBound,
      isUpperBound,
      isDecided:
        (isLowerBound && bestValue >= WIN_VALUE) ||
        (isUpperBound && bestValue <= -WIN_VALUE),
    });
    return bestValue;
  };

  const rootSide = position.emptyCount & 1;
  let bestColumn = rootColumns[0];

  /** Updates `bestColumn`, which is searched first so that an unfinished pass is usable. */
  const searchRoot = (depth) => {
    let bestValue = -MAX_VALUE;
    for (const column of new Set([bestColumn, ...rootColumns])) {
      addDisc(column, rootSide);
      const isBetter =
        bestValue === -MAX_VALUE ||
        -searchNode(depth - 1, -bestValue - 1, -bestValue) > bestValue;
      const value = isBetter
        ? -searchNode(depth - 1, -MAX_VALUE, -bestValue)
        : bestValue;
      removeDisc(column, rootSide);
      if (remainingNodeCount <= 0) {
        break;
      }
      if (value > bestValue) {
        bestValue = value;
        bestColumn = column;
      }
    }
    return bestValue;
  };

  const lastDepth = Math.min(maxDepth, position.emptyCount + 1);
  for (
    let depth = 2;
    depth <= lastDepth && remainingNodeCount > 0;
    depth += 2
  ) {
    if (Math.abs(searchRoot(depth)) >= WIN_VALUE) {
      break;
    }
  }
  return bestColumn;
};
