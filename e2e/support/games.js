import { readdirSync } from "node:fs";
import path from "node:path";

/** The id of every game; test/sourceConsistency.test.js checks that none lacks its moves file. */
export const GAME_IDS = readdirSync("e2e/moves").map(
  (file) => path.parse(file).name
);

export const loadPlayMove = (gameId) => require(`../moves/${gameId}`).playMove;
