import { createReducer } from "@reduxjs/toolkit";

import { scoresReset, sessionRecorded } from "./actions";
import { addDaysToDate } from "./dates";

const INITIAL_STREAK = { current: 0, longest: 0, lastPlayedDate: null };

const isUnbroken = ({ lastPlayedDate }, currentDate) =>
  lastPlayedDate !== null && currentDate <= addDaysToDate(lastPlayedDate, 1);

/** Returns `streak` after a solo session on `currentDate` (local yyyy-MM-dd). */
export const updateStreak = (streak, currentDate) => {
  if (streak.lastPlayedDate !== null && currentDate <= streak.lastPlayedDate) {
    return streak;
  }
  const current = isUnbroken(streak, currentDate) ? streak.current + 1 : 1;
  return {
    current,
    longest: Math.max(streak.longest, current),
    lastPlayedDate: currentDate,
  };
};

/** Returns the streak length to display, which is 0 once it has lapsed. */
export const getStreakLength = (streak, currentDate) =>
  isUnbroken(streak, currentDate) ? streak.current : 0;

export default createReducer(INITIAL_STREAK, (builder) =>
  builder
    .addCase(sessionRecorded, (streak, { payload }) =>
      payload.session.mode === "solo"
        ? updateStreak(streak, payload.playedDate)
        : streak
    )
    .addCase(scoresReset, () => INITIAL_STREAK)
);
