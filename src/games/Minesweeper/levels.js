const LAST_SINGLE_TECHNIQUE_LEVEL = 6;

// Each entry is [columnCount, rowCount, mineCount].
const LEVEL_SIZES = [
  [5, 6, 3],
  [6, 6, 4],
  [6, 7, 5],
  [6, 8, 6],
  [7, 8, 7],
  [7, 9, 8],
  [7, 10, 9],
  [8, 10, 11],
  [8, 11, 13],
  [8, 12, 15],
  [9, 12, 17],
  [9, 13, 19],
  [9, 14, 21],
  [9, 14, 22],
  [10, 14, 25],
  [10, 15, 27],
  [10, 15, 28],
  [10, 16, 30],
  [10, 16, 31],
  [10, 16, 32],
];

/** `allowsPairs` is whether a board may need two numbers to be compared. */
export const LEVELS = LEVEL_SIZES.map(
  ([columnCount, rowCount, mineCount], index) => ({
    columnCount,
    rowCount,
    mineCount,
    allowsPairs: index >= LAST_SINGLE_TECHNIQUE_LEVEL,
  })
);
