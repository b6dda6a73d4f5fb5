const LETTER_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
const COLUMN_COUNT = LETTER_ROWS[0].length;
const ROW_GAP = 6;
const COLUMN_GAP_RATIO = 0.01;
const ACTION_KEY_COLUMN_SPAN = 1.5;

export const getKeyboardHeight = (keyHeight) =>
  LETTER_ROWS.length * (keyHeight + ROW_GAP) - ROW_GAP;

/** Returns `{ name, frame }` for each key in reading order. `name` is a letter, "delete" or "enter". */
export const listKeys = (width, keyHeight, hasActionKeys) => {
  const gap = width * COLUMN_GAP_RATIO;
  const columnWidth = (width + gap) / COLUMN_COUNT;
  const createKey = (name, rowIndex, column, columnSpan = 1) => ({
    name,
    frame: {
      left: column * columnWidth,
      top: rowIndex * (keyHeight + ROW_GAP),
      width: columnSpan * columnWidth - gap,
      height: keyHeight,
    },
  });
  return LETTER_ROWS.flatMap((letters, rowIndex) => {
    const firstColumn = (COLUMN_COUNT - letters.length) / 2;
    const endColumn = firstColumn + letters.length;
    const letterKeys = [...letters].map((letter, index) =>
      createKey(letter, rowIndex, firstColumn + index)
    );
    return hasActionKeys && rowIndex === LETTER_ROWS.length - 1
      ? [
          createKey("delete", rowIndex, 0, ACTION_KEY_COLUMN_SPAN),
          ...letterKeys,
          createKey("enter", rowIndex, endColumn, ACTION_KEY_COLUMN_SPAN),
        ]
      : letterKeys;
  });
};

/** Returns the key at (`x`, `y`), or undefined. The gaps belong to the keys beside them. */
export const findKey = (keys, { x, y }) => {
  const getDistance = ({ frame: { left, top, width, height } }) =>
    Math.max(left - x, x - left - width, top - y, y - top - height);
  const nearestKey = keys.reduce((bestKey, key) =>
    getDistance(key) < getDistance(bestKey) ? key : bestKey
  );
  return getDistance(nearestKey) <= ROW_GAP ? nearestKey : undefined;
};
