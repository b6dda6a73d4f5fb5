const MAX_DIGIT_COUNT = 3;

/** Returns the typed `text` after `key`: a digit, "minus" (which toggles the sign) or "backspace". */
export const applyKey = (text, key) => {
  const isNegative = text.startsWith("-");
  const digits = isNegative ? text.slice(1) : text;
  if (key === "backspace") {
    return text.slice(0, -1);
  }
  if (key === "minus") {
    return isNegative ? digits : `-${digits}`;
  }
  if (digits === "0") {
    return text.slice(0, -1) + key;
  }
  return digits.length < MAX_DIGIT_COUNT ? text + key : text;
};
