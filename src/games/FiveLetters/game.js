import { INVALID_MOVE } from "boardgame.io/core";

import { createWordRun, isLetter, solveWord } from "../../engine/wordRun";

import ANSWERS from "./answers.json";
import { isAcceptedGuess, WORD_LENGTH } from "./dictionary";

/** The points for a word, indexed by the guess that solves it. */
export const GUESS_POINTS = [100, 80, 60, 40, 20, 10];
export const MAX_GUESS_COUNT = GUESS_POINTS.length;
export const LETTER_REVEAL_MS = 170;

const STATE_RANKS = { absent: 1, present: 2, correct: 3 };

/**
 * Returns "correct", "present" or "absent" for each letter of `guess`. Each
 * letter of `answer` is matched once: exact positions first, then left to right.
 */
export const scoreGuess = (guess, answer) => {
  const unmatchedLetters = [...answer].filter(
    (letter, index) => letter !== guess[index]
  );
  return [...guess].map((letter, index) => {
    if (letter === answer[index]) {
      return "correct";
    }
    const unmatchedIndex = unmatchedLetters.indexOf(letter);
    if (unmatchedIndex === -1) {
      return "absent";
    }
    unmatchedLetters.splice(unmatchedIndex, 1);
    return "present";
  });
};

/** Maps each of the first `letterCount` guessed letters to the highest state that it has scored. */
export const getLetterStates = (guesses, answer, letterCount) => {
  const letters = guesses.join("");
  const states = guesses.flatMap((guess) => scoreGuess(guess, answer));
  const letterStates = {};
  states.slice(0, letterCount).forEach((state, index) => {
    const letter = letters[index];
    if (STATE_RANKS[state] > (STATE_RANKS[letterStates[letter]] ?? 0)) {
      letterStates[letter] = state;
    }
  });
  return letterStates;
};

/** Returns, for each position, the letter that one of `guesses` has there correctly, or null. */
export const getKnownLetters = (guesses, answer) =>
  [...answer].map((letter, index) =>
    guesses.some((guess) => guess[index] === letter) ? letter : null
  );

export const canTypeLetter = (G) =>
  G.status === "playing" && G.draft.length < WORD_LENGTH;

/** Returns why `G.draft` cannot be submitted, or null if it can. */
export const getDraftError = ({ draft, guesses }) => {
  if (draft.length < WORD_LENGTH) {
    return "tooShort";
  }
  if (guesses.includes(draft)) {
    return "repeated";
  }
  return isAcceptedGuess(draft) ? null : "unknown";
};

const typeLetter = ({ G }, letter) =>
  canTypeLetter(G) && isLetter(letter)
    ? { ...G, draft: G.draft + letter }
    : INVALID_MOVE;

const deleteLetter = ({ G }) =>
  G.draft ? { ...G, draft: G.draft.slice(0, -1) } : INVALID_MOVE;

const submitGuess = ({ G }) => {
  if (getDraftError(G)) {
    return INVALID_MOVE;
  }
  G.guesses.push(G.draft);
  if (G.draft === G.answer) {
    solveWord(G, GUESS_POINTS[G.guesses.length - 1]);
  } else if (G.guesses.length === MAX_GUESS_COUNT) {
    G.status = "missed";
  }
  G.draft = "";
  return undefined;
};

export const createGame = (options, contentCursor) =>
  createWordRun({
    gameId: "fiveletters",
    pool: ANSWERS,
    contentCursor,
    createRound: (answer) => ({ answer, guesses: [], draft: "" }),
    moves: { typeLetter, deleteLetter, submitGuess },
    // The last tile needs one more interval to finish its flip.
    missRevealMs: (WORD_LENGTH + 1) * LETTER_REVEAL_MS,
  });
