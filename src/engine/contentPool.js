import { createGenerator, shuffleItems } from "./random";

/**
 * Returns the item at `index` of an endless sequence of shuffled passes over
 * `pool`, so that no item repeats until the pool is used up.
 */
export const getPoolItem = (pool, { seed, index }) => {
  const passIndex = Math.floor(index / pool.length);
  return shuffleItems(createGenerator(seed + passIndex), pool)[
    index % pool.length
  ];
};

export const advanceCursor = (cursor) => ({
  ...cursor,
  index: cursor.index + 1,
});
