import { useState } from "react";

import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";

import { WORD_LENGTH } from "./dictionary";
import { LETTER_REVEAL_MS, scoreGuess } from "./game";

const STATE_FEEDBACK = { absent: "flip", present: "move", correct: "collect" };

/**
 * Reveals the letters of `G.guesses` one at a time, each with the sound of its
 * state, and calls `onSolve` after the last letter of the answer. Returns the
 * revealed `letterCount` and `guessCount`, and `isFlipping` while letters remain.
 */
export const useReveal = (G, isPaused, onSolve) => {
  const playFeedback = useFeedback();
  const { wordNumber, guesses } = G;
  const guessedLetterCount = guesses.length * WORD_LENGTH;
  const [progress, setProgress] = useState({
    wordNumber,
    letterCount: guessedLetterCount,
  });
  const letterCount =
    progress.wordNumber === wordNumber ? progress.letterCount : 0;
  const guessCount = Math.floor(letterCount / WORD_LENGTH);
  const isFlipping = letterCount < guessedLetterCount;

  const revealLetter = () => {
    setProgress({ wordNumber, letterCount: letterCount + 1 });
    if (G.status === "solved" && letterCount + 1 === guessedLetterCount) {
      onSolve();
    } else {
      const states = scoreGuess(guesses[guessCount], G.answer);
      playFeedback(STATE_FEEDBACK[states[letterCount % WORD_LENGTH]]);
    }
  };
  usePausableTimeout(revealLetter, isFlipping ? LETTER_REVEAL_MS : null, {
    isPaused,
    restartKey: letterCount,
  });

  return { letterCount, guessCount, isFlipping };
};
