// Builders of stored records, for the preview's scenarios and for tests.
import { listIndexes } from "../src/engine/grid";
import { addDaysToDate, formatLocalDate } from "../src/store/dates";

const SAMPLE_TIMESTAMP = "2027-01-05T16:20:00.000Z";

export const createBest = (gameId, value, level = null) => ({
  gameId,
  level,
  value,
  achievedAt: SAMPLE_TIMESTAMP,
});

/** Returns the progress of a player who has completed every level below `highestUnlocked`. */
export const createLevelProgress = (gameId, highestUnlocked) => ({
  gameId,
  highestUnlocked,
  completed: listIndexes(highestUnlocked - 1).map((index) => index + 1),
});

/** Returns the records of a streak of `dayCount` days that ended yesterday. */
export const createStreakRecords = (dayCount) => {
  const today = formatLocalDate(Date.now());
  const playedDates = listIndexes(dayCount).map((index) =>
    addDaysToDate(today, index - dayCount)
  );
  return {
    playedDates,
    streak: {
      current: dayCount,
      longest: dayCount,
      lastPlayedDate: playedDates.at(-1),
    },
  };
};

export const createPreferences = (fields) => ({
  sound: true,
  vibration: true,
  playerName: "",
  playerId: null,
  lastCategory: null,
  ...fields,
});

/** `state` is what the playfield passed to `onSave`. */
export const createSavedGame = (state, { options, ...fields } = {}) => ({
  sessionId: "sample-session",
  startedAt: SAMPLE_TIMESTAMP,
  options: { mode: "solo", level: null, difficulty: null, seed: 1, ...options },
  elapsedMs: 0,
  score: 0,
  state,
  ...fields,
});
