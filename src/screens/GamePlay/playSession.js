import uuid from "react-native-uuid";

import { levelCompleted } from "../../store/actions";
import { contentCursorChanged } from "../../store/contentCursors";
import { gameSaved, savedGameDiscarded } from "../../store/savedGames";
import { recordSession } from "../../store/thunks";

import { createStopwatch } from "./stopwatch";

/**
 * Creates one play of `game`, new with `newOptions` or continued from `savedGame`.
 * It owns the timer and the score, and makes every store update of that play.
 */
export const createPlaySession = ({ store, game, savedGame, newOptions }) => {
  const { id: gameId, scoreDirection, levelCount } = game;
  const options = savedGame?.options ?? newOptions;
  const sessionId = savedGame?.sessionId ?? uuid.v4();
  const startedAt = savedGame?.startedAt ?? new Date().toISOString();
  const stopwatch = createStopwatch(savedGame?.elapsedMs ?? 0);
  const isSolo = options.mode === "solo";
  const listeners = new Set();
  let score = savedGame?.score ?? 0;
  let latestState = savedGame?.state;
  let hasProgress = Boolean(savedGame);
  let isClosed = false;

  const notifyListeners = () => listeners.forEach((listener) => listener());

  const getElapsedSeconds = () => Math.floor(stopwatch.getElapsedMs() / 1000);

  const saveState = (state, { hasProgress: isProgress = true } = {}) => {
    latestState = state;
    hasProgress ||= isProgress;
    if (isSolo && !isClosed) {
      const elapsedMs = Math.round(stopwatch.getElapsedMs());
      store.dispatch(
        gameSaved({
          gameId,
          savedGame: { sessionId, startedAt, options, elapsedMs, score, state },
        })
      );
    }
  };

  /** Records the session; returns false if it was already ended or discarded. */
  const endSession = ({ result, score: finalScore = score, ...details }) => {
    if (isClosed) {
      return false;
    }
    isClosed = true;
    stopwatch.stop();
    const { mode, level } = options;
    const session = {
      id: sessionId,
      gameId,
      level,
      mode,
      score: game.scoreUnit === "seconds" ? getElapsedSeconds() : finalScore,
      startedAt,
      result,
    };
    store.dispatch(
      recordSession({
        session,
        scoreDirection,
        levelCount,
        details: { ...details, options },
      })
    );
    return true;
  };

  const discardSession = () => {
    isClosed = true;
    if (isSolo) {
      store.dispatch(savedGameDiscarded(gameId));
    }
  };

  return {
    sessionId,
    options,
    stopwatch,
    savedState: savedGame?.state,
    contentCursor: store.getState().contentCursors[gameId] ?? {
      seed: options.seed,
      index: 0,
    },
    saveState,
    endSession,
    discardSession,
    getElapsedSeconds,
    getScore: () => score,
    hasProgress: () => hasProgress,
    /** Calls `listener` when the score changes or a time penalty is added. */
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setScore: (newScore) => {
      score = newScore;
      notifyListeners();
    },
    addTimePenalty: (penaltyMs) => {
      stopwatch.addTime(penaltyMs);
      hasProgress = true;
      if (latestState) {
        saveState(latestState);
      }
      notifyListeners();
    },
    completeLevel: () => {
      if (isSolo) {
        const { level } = options;
        store.dispatch(levelCompleted({ gameId, level, levelCount }));
      }
    },
    setContentCursor: (contentCursor) => {
      store.dispatch(contentCursorChanged({ gameId, contentCursor }));
    },
    /** Keeps the points earned before an error, and drops the save that may have caused it. */
    recoverFromError: () => {
      if (scoreDirection === "higher" && score > 0) {
        endSession({ result: "done" });
      }
      discardSession();
    },
  };
};
