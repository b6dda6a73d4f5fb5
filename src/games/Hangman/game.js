import { INVALID_MOVE } from "boardgame.io/core";

import { createWordRun, isLetter, solveWord } from "../../engine/wordRun";

import { WORDS } from "./words";

const BALLOON_COUNT = 7;

const POINTS_PER_BALLOON = 10;
const LANDING_MS = 600;

/** Returns the number of balloons that have not popped. */
export const getBalloonCount = ({ answer, guessedLetters }) =>
  BALLOON_COUNT -
  guessedLetters.filter((letter) => !answer.includes(letter)).length;

export const getWordPoints = (G) => getBalloonCount(G) * POINTS_PER_BALLOON;

/** Returns the letters of the answer, with null for each that is not guessed. */
export const getRevealedLetters = ({ answer, guessedLetters }) =>
  [...answer].map((letter) =>
    guessedLetters.includes(letter) ? letter : null
  );

export const getLetterStates = ({ answer, guessedLetters }) =>
  Object.fromEntries(
    guessedLetters.map((letter) => [
      letter,
      answer.includes(letter) ? "correct" : "absent",
    ])
  );

const guessLetter = ({ G }, letter) => {
  if (G.status !== "playing" || !isLetter(letter)) {
    return INVALID_MOVE;
  }
  if (!G.guessedLetters.includes(letter)) {
    G.guessedLetters.push(letter);
  }
  if (!getRevealedLetters(G).includes(null)) {
    solveWord(G, getWordPoints(G));
  } else if (getBalloonCount(G) === 0) {
    G.status = "missed";
  }
  return undefined;
};

export const createGame = (options, contentCursor) =>
  createWordRun({
    gameId: "hangman",
    pool: WORDS,
    contentCursor,
    createRound: (word) => ({ ...word, guessedLetters: [] }),
    moves: { guessLetter },
    missRevealMs: LANDING_MS,
  });
