"worklet";

// A generator is any object with a `randomState` integer, so a game state can
// be its own generator and remain plain JSON.

export const createGenerator = (seed) => ({ randomState: seed | 0 });

/** Advances `generator` (Mulberry32) and returns a number in [0, 1). */
export const getRandomNumber = (generator) => {
  generator.randomState = (generator.randomState + 0x6d2b79f5) | 0;
  let bits = generator.randomState;
  bits = Math.imul(bits ^ (bits >>> 15), bits | 1);
  bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
  return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
};

/** Returns a number in [min, max). */
export const getRandomInRange = (generator, min, max) =>
  min + getRandomNumber(generator) * (max - min);

/** Returns an integer from `min` to `max`, both inclusive. */
export const getRandomInteger = (generator, min, max) =>
  Math.floor(getRandomInRange(generator, min, max + 1));

export const getRandomItem = (generator, items) =>
  items[getRandomInteger(generator, 0, items.length - 1)];

/** Returns a shuffled copy of `items`. */
export const shuffleItems = (generator, items) => {
  const shuffledItems = items.slice();
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const swapIndex = getRandomInteger(generator, 0, index);
    const item = shuffledItems[index];
    shuffledItems[index] = shuffledItems[swapIndex];
    shuffledItems[swapIndex] = item;
  }
  return shuffledItems;
};
