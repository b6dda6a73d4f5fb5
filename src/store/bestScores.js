import { createReducer, createSelector } from "@reduxjs/toolkit";

import { scoresReset, sessionRecorded } from "./actions";

const INITIAL_BEST_SCORES = [];

const findBestScore = (bestScores, gameId, level) =>
  bestScores.find((best) => best.gameId === gameId && best.level === level);

/** Returns whether `session` replaces `previousBest`, which may be undefined. */
export const isNewBest = (session, scoreDirection, previousBest) => {
  const isLowerBetter = scoreDirection === "lower";
  if (session.mode !== "solo" || (isLowerBetter && session.result === "lose")) {
    return false;
  }
  if (!previousBest) {
    return true;
  }
  return isLowerBetter
    ? session.score < previousBest.value
    : session.score > previousBest.value;
};

export const selectBestScore = (state, gameId, level) =>
  findBestScore(state.bestScores, gameId, level);

/** Selects a game's only best, or that of its highest level that has one. */
export const selectLatestBestScore = createSelector(
  [(state) => state.bestScores, (_, gameId) => gameId],
  (bestScores, gameId) =>
    bestScores
      .filter((best) => best.gameId === gameId)
      .sort((first, second) => second.level - first.level)[0]
);

export default createReducer(INITIAL_BEST_SCORES, (builder) =>
  builder
    .addCase(sessionRecorded, (bestScores, { payload }) => {
      const { gameId, level, score, endedAt } = payload.session;
      const previousBest = findBestScore(bestScores, gameId, level);
      if (!isNewBest(payload.session, payload.scoreDirection, previousBest)) {
        return;
      }
      const best = { gameId, level, value: score, achievedAt: endedAt };
      if (previousBest) {
        Object.assign(previousBest, best);
      } else {
        bestScores.push(best);
      }
    })
    .addCase(scoresReset, () => INITIAL_BEST_SCORES)
);
