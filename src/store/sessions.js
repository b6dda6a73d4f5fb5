import { createReducer } from "@reduxjs/toolkit";

import { sessionRecorded } from "./actions";
import { formatLocalDate } from "./dates";

export const MAX_SESSION_COUNT = 200;

export const selectGameIdsPlayedOn = (state, localDate) =>
  state.sessions
    .filter((session) => formatLocalDate(session.endedAt) === localDate)
    .map((session) => session.gameId);

export default createReducer([], (builder) =>
  builder.addCase(sessionRecorded, (sessions, { payload }) => {
    sessions.push(payload.session);
    sessions.splice(0, sessions.length - MAX_SESSION_COUNT);
  })
);
