const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 16;

// Bounds the work done on pasted or received text before it is normalised.
const MAX_INPUT_LENGTH = 256;

// Words of letters and digits, each with optional combining marks.
const NAME_PATTERN = /^(?:[\p{L}\p{Nd}]\p{M}*| )+$/u;
// Includes Hangul fillers and variation selectors, which are letters or marks.
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/u;

/** Returns `text` in NFC with its spaces normalised, or null if it is not a valid name. */
export const parsePlayerName = (text) => {
  if (typeof text !== "string" || text.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const name = text
    .normalize("NFC")
    .trim()
    .replace(/\p{Zs}/gu, " ");
  const codePointCount = [...name].length;
  const isValid =
    codePointCount >= MIN_NAME_LENGTH &&
    codePointCount <= MAX_NAME_LENGTH &&
    NAME_PATTERN.test(name) &&
    !INVISIBLE_PATTERN.test(name);
  return isValid ? name : null;
};
