import { tapMatch } from "../support/centers";
import { getLetterKey } from "../support/wordGames";

// Guessing only letters of the saved answer keeps the run going.
const selectLetter = async (app) => {
  const savedGame = await app.readRecord("savedGame.hangman");
  if (!savedGame) {
    return "e";
  }
  const { answer, guessedLetters } = savedGame.state.clientState.G;
  return [...answer].find((letter) => !guessedLetters.includes(letter));
};

export const playMove = async (app) => {
  const letter = await selectLetter(app);
  await tapMatch(
    app,
    letter ? getLetterKey(app, letter) : app.getButton("Next word")
  );
};
