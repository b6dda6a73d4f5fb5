import { getLetterKey, tapIfVisible } from "../support/wordGames";

const WORD = "plant";

// Typing and deleting never ends the run, and each tap changes one cell.
export const playMove = (app, moveIndex) => {
  const index = moveIndex % (2 * WORD.length);
  return tapIfVisible(
    index < WORD.length
      ? getLetterKey(app, WORD[index])
      : app.getButton("Delete")
  );
};
