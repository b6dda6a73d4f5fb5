import {
  createBest,
  createLevelProgress,
  createSavedGame,
  createStreakRecords,
} from "./sampleRecords";
import { GAMES } from "../src/games/catalog";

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
  "broken-save": () => ({
    "savedGame.2048": createSavedGame({ clientState: {} }),
  }),
};
