import { DIFFICULTIES } from "../../constants/games";

/**
 * Returns the `mode`, `level` and `difficulty` that route `params` ask for, with
 * defaults for those that are missing, or null if the level is not unlocked.
 */
export const parseOptions = (game, params, highestUnlocked) => {
  const level = game.hasLevels ? Number(params.level ?? highestUnlocked) : null;
  const isUnlocked =
    Number.isInteger(level) && level >= 1 && level <= highestUnlocked;
  if (game.hasLevels && !isUnlocked) {
    return null;
  }
  const isTwoPlayer = game.supportsLocal2P && params.mode === "local2p";
  const difficulty = DIFFICULTIES.includes(params.difficulty)
    ? params.difficulty
    : DIFFICULTIES[0];
  return {
    mode: isTwoPlayer ? "local2p" : "solo",
    level,
    difficulty: game.hasDifficulty && !isTwoPlayer ? difficulty : null,
  };
};
