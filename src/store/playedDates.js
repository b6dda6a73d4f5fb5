import { createReducer } from "@reduxjs/toolkit";

import { sessionRecorded } from "./actions";

// Kept apart from the session list, which a busy week can fill.
const MAX_DATE_COUNT = 366;

export default createReducer([], (builder) =>
  builder.addCase(sessionRecorded, (playedDates, { payload }) => {
    const { session, playedDate } = payload;
    if (session.mode === "solo" && !playedDates.includes(playedDate)) {
      playedDates.push(playedDate);
      playedDates.splice(0, playedDates.length - MAX_DATE_COUNT);
    }
  })
);
