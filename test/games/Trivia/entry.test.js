import { applyKey } from "../../../src/games/Trivia/entry";

test.each([
  ["a digit is appended", "1", "2", "12"],
  ["minus starts a negative number", "", "minus", "-"],
  ["minus negates digits already typed", "7", "minus", "-7"],
  ["a second minus removes the sign", "-7", "minus", "7"],
  ["backspace removes the last character", "-7", "backspace", "-"],
  ["backspace leaves empty text empty", "", "backspace", ""],
  ["a digit replaces a leading zero", "-0", "5", "-5"],
  ["a fourth digit is ignored", "-123", "4", "-123"],
])("%s", (_, text, key, expectedText) => {
  expect(applyKey(text, key)).toBe(expectedText);
});
