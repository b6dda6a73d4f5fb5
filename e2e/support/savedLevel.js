import { createLevelProgress } from "../../dev/sampleRecords";
import { createTurnBasedSave } from "../../dev/sampleSaves";

import { getBoardCell } from "./boardCells";

/** Continues, on the fake clock, a save of `level` with `fields` replaced in its G. */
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
  await app.open(`/game/${gameId}`, {
    hasFakeClock: true,
    records: {
      levelProgress: [createLevelProgress(gameId, level)],
      [`savedGame.${gameId}`]: savedGame,
    },
  });
  await app.tapButton("Continue");
  await getBoardCell(app, 0).waitFor();
  await app.waitForRender();
};
