// A mask is a set of cell values: bit `value` - 1 is set for each member.

export const getValueMask = (value) => (value === 0 ? 0 : 1 << (value - 1));

/** Returns the mask of the values from 1 to `maxValue`. */
export const getRangeMask = (maxValue) => 2 ** maxValue - 1;

export const hasValue = (mask, value) => (mask & getValueMask(value)) !== 0;

export const countValues = (mask) => {
  let count = 0;
  for (let bits = mask; bits !== 0; bits &= bits - 1) {
    count += 1;
  }
  return count;
};

export const listValues = (mask) => {
  const values = [];
  for (let bits = mask, value = 1; bits !== 0; bits >>>= 1, value += 1) {
    if (bits & 1) {
      values.push(value);
    }
  }
  return values;
};

/** Returns the union of `masks[cell]` over `cells`. */
export const mergeMasks = (masks, cells) =>
  cells.reduce((union, cell) => union | masks[cell], 0);
