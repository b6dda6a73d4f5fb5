import { createReducer } from "@reduxjs/toolkit";

import { levelCompleted, scoresReset, sessionRecorded } from "./actions";

const INITIAL_LEVEL_PROGRESS = [];
const NO_PROGRESS = { highestUnlocked: 1, completed: [] };

const findProgress = (levelProgress, gameId) =>
  levelProgress.find((progress) => progress.gameId === gameId);

const completeLevel = (levelProgress, { gameId, level, levelCount }) => {
  if (!findProgress(levelProgress, gameId)) {
    levelProgress.push({ gameId, highestUnlocked: 1, completed: [] });
  }
  const progress = findProgress(levelProgress, gameId);
  if (!progress.completed.includes(level)) {
    progress.completed.push(level);
  }
  progress.highestUnlocked = Math.max(
    progress.highestUnlocked,
    Math.min(level + 1, levelCount)
  );
};

export const selectLevelProgress = (state, gameId) =>
  findProgress(state.levelProgress, gameId) ?? NO_PROGRESS;

export default createReducer(INITIAL_LEVEL_PROGRESS, (builder) =>
  builder
    .addCase(levelCompleted, (levelProgress, { payload }) => {
      completeLevel(levelProgress, payload);
    })
    .addCase(sessionRecorded, (levelProgress, { payload }) => {
      const { gameId, level, mode, result } = payload.session;
      if (mode === "solo" && level !== null && result === "win") {
        const { levelCount } = payload;
        completeLevel(levelProgress, { gameId, level, levelCount });
      }
    })
    .addCase(scoresReset, () => INITIAL_LEVEL_PROGRESS)
);
