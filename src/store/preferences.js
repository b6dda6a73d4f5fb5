import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
  name: "preferences",
  initialState: {
    sound: true,
    vibration: true,
    playerName: "",
    playerId: null,
    lastCategory: null,
  },
  reducers: {
    preferencesChanged: (preferences, { payload }) => {
      Object.assign(preferences, payload);
    },
    playerNamed: (preferences, { payload }) => {
      preferences.playerName = payload.playerName;
      preferences.playerId ??= payload.playerId;
    },
  },
});

export const { preferencesChanged, playerNamed } = slice.actions;

export const selectPreferences = (state) => state.preferences;

export default slice.reducer;
