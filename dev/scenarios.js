import { GAMES } from "../src/games/catalog";

import { FRIENDS_SCENARIOS } from "./friendsScenarios";
import {
  createBest,
  createLevelProgress,
  createPreferences,
  createSavedGame,
  createStreakRecords,
} from "./sampleRecords";

const createBestRecords = () => ({
  bestScores: [
    createBest("catnumbers", 102, 7),
    createBest("snake", 310),
    createBest("2048", 500),
    createBest("reactiontime", 250),
    createBest("memorymatch", 14, 3),
  ],
  levelProgress: [
    createLevelProgress("catnumbers", 8),
    createLevelProgress("memorymatch", 4),
  ],
});

const createProgressRecords = async () => {
  const { createSample2048Save } = await import("./sample2048Save");
  return {
    ...createBestRecords(),
    ...createStreakRecords(3),
    "savedGame.2048": createSample2048Save(),
  };
};

const createPlayerRecords = () => ({
  preferences: createPreferences({
    playerName: "Leo",
    playerId: "b3f1c9d2-5a47-4e80-9c16-7d2e8f0a4b63",
  }),
});

/** The stored records that each `?scenario=` starts from. */
export const SCENARIOS = {
  fresh: () => ({}),
  "failing-write": () => ({}),
  bests: createBestRecords,
  streak: () => createStreakRecords(3),
  "game-in-progress": createProgressRecords,
  "all-levels": () => ({
    levelProgress: GAMES.filter((game) => game.hasLevels).map((game) =>
      createLevelProgress(game.id, game.levelCount)
    ),
  }),
  ...Object.fromEntries(
    Object.keys(FRIENDS_SCENARIOS).map((name) => [name, createPlayerRecords])
  ),
  "broken-save": () => ({
    "savedGame.2048": createSavedGame({ clientState: {} }),
  }),
};
