import { createGame, createTiles } from "../src/games/Game2048/game";

import { createTurnBasedSave } from "./sampleSaves";

const VALUES = [2, 0, 0, 0, 4, 2, 0, 0, 8, 16, 4, 0, 128, 32, 8, 2];

/** Returns a saved game of 2048 with 800 points and 16 row-major tile `values`. */
export const createSample2048Save = (values = VALUES) =>
  createTurnBasedSave(
    createGame(),
    { tiles: createTiles(values), nextTileId: values.length, score: 800 },
    { elapsedMs: 95_000 }
  );
