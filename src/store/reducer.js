import { combineReducers } from "@reduxjs/toolkit";

import { recordsLoaded } from "./actions";
import bestScores from "./bestScores";
import contentCursors from "./contentCursors";
import levelProgress from "./levelProgress";
import playedDates from "./playedDates";
import preferences from "./preferences";
import { setRecord } from "./records";
import savedGames from "./savedGames";
import sessions from "./sessions";
import streak from "./streak";
import transient from "./transient";

const reduceSlices = combineReducers({
  preferences,
  bestScores,
  streak,
  levelProgress,
  sessions,
  playedDates,
  contentCursors,
  savedGames,
  transient,
});

export const reduceState = (state, action) =>
  recordsLoaded.match(action)
    ? Object.entries(action.payload).reduce(
        (nextState, [key, value]) => setRecord(nextState, key, value),
        state
      )
    : reduceSlices(state, action);

export const DEFAULT_STATE = reduceSlices(undefined, { type: "default" });
