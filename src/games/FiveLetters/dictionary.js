import ACCEPTED_GUESSES from "./acceptedGuesses.json";

export const WORD_LENGTH = 5;

/** Binary search in ACCEPTED_GUESSES: one string of sorted words, with no separator. */
export const isAcceptedGuess = (word) => {
  let lowIndex = 0;
  let highIndex = ACCEPTED_GUESSES.length / WORD_LENGTH - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const offset = middleIndex * WORD_LENGTH;
    const candidate = ACCEPTED_GUESSES.slice(offset, offset + WORD_LENGTH);
    if (candidate === word) {
      return true;
    }
    if (candidate < word) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return false;
};
