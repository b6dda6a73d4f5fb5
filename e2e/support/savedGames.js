import { createLevelProgress } from "../../dev/sampleRecords";
import { createTurnBasedSave } from "../../dev/sampleSaves";

import { getBoardCell } from "./boardCells";

/** Stores `savedGame` and `otherRecords`, unlocks the save's level, and taps Continue on the fake clock. */
export const continueSavedGame = async (
  app,
  gameId,
  savedGame,
  otherRecords
) => {
  const { level } = savedGame.options;
  await app.open(`/game/${gameId}`, {
    hasFakeClock: true,
    records: {
      ...(level && { levelProgress: [createLevelProgress(gameId, level)] }),
      [`savedGame.${gameId}`]: savedGame,
      ...otherRecords,
    },
  });
  await app.tapButton("Continue");
  await app.playfield.waitFor();
};

/** Continues `level` of a board made of buttons, with `fields` replaced in its G. */
export const continueLevel = async (
  app,
  { gameId, createGame },
  level,
  fields
) => {
  const options = { level, seed: 1 };
  const savedGame = createTurnBasedSave(createGame(options), fields, {
    options,
  });
  await continueSavedGame(app, gameId, savedGame);
  await getBoardCell(app, 0).waitFor();
  await app.waitForRender();
};
