import { createAction } from "@reduxjs/toolkit";

// Actions that more than one slice handles.

/** Payload: stored values by record key. */
export const recordsLoaded = createAction("recordsLoaded");

/** Payload: `{ session, playedDate, scoreDirection, levelCount }`. */
export const sessionRecorded = createAction("sessionRecorded");

/** Payload: `{ gameId, level, levelCount }`. */
export const levelCompleted = createAction("levelCompleted");

export const scoresReset = createAction("scoresReset");
