import { createTurnBasedSave } from "../../dev/sampleSaves";

import { continueSavedGame } from "./savedGames";

/** Continues a saved run with `fields` replaced in its G, on the fake clock. */
export const continueWordRun = async (app, gameId, createGame, fields) => {
  const game = createGame({}, { seed: 1, index: 0 });
  await continueSavedGame(app, gameId, createTurnBasedSave(game, fields));
  await app.advanceTime(500);
};

/** Returns the key of `letter`, whose label gains its state once it is used. */
export const getLetterKey = (app, letter) =>
  app.page.getByRole("button", { name: new RegExp(`^${letter}(,|$)`, "i") });

export const typeLetters = async (app, letters) => {
  for (const letter of letters) {
    await getLetterKey(app, letter).tap();
  }
};
