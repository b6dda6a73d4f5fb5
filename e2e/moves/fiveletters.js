import { tapMatch } from "../support/centers";
import { getLetterKey } from "../support/wordGames";

const WORD = "plant";

// Typing and deleting never ends the run, and each tap changes one cell.
export const playMove = (app, moveIndex) => {
  const index = moveIndex % (2 * WORD.length);
  return tapMatch(
    app,
    index < WORD.length
      ? getLetterKey(app, WORD[index])
      : app.getButton("Delete")
  );
};
