import { createSlice } from "@reduxjs/toolkit";

import { scoresReset, sessionRecorded } from "./actions";

const slice = createSlice({
  name: "savedGames",
  initialState: {},
  reducers: {
    gameSaved: (savedGames, { payload }) => {
      savedGames[payload.gameId] = payload.savedGame;
    },
    savedGameDiscarded: (savedGames, { payload: gameId }) => {
      delete savedGames[gameId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionRecorded, (savedGames, { payload: { session } }) => {
        if (savedGames[session.gameId]?.sessionId === session.id) {
          delete savedGames[session.gameId];
        }
      })
      .addCase(scoresReset, () => ({})),
});

export const { gameSaved, savedGameDiscarded } = slice.actions;

export const selectSavedGame = (state, gameId) => state.savedGames[gameId];

/** Selects the options of a saved game, which stay the same between moves. */
export const selectSavedOptions = (state, gameId) =>
  selectSavedGame(state, gameId)?.options;

export default slice.reducer;
