import { createGameClient } from "../src/engine/gameClient";

import { createSavedGame } from "./sampleRecords";

/** Returns a saved game of the boardgame.io `game`, with `fields` replaced in its initial G. */
export const createTurnBasedSave = (game, fields, savedGameFields) => {
  const setup = (context) => ({ ...game.setup(context), ...fields });
  const clientState = createGameClient({ ...game, setup }, 1).store.getState();
  return createSavedGame(
    { clientState, undoCount: 0 },
    { score: clientState.G.score ?? 0, ...savedGameFields }
  );
};
