import { createSlice } from "@reduxjs/toolkit";

// State that lasts until the app closes and is never stored.
const slice = createSlice({
  name: "transient",
  initialState: { toast: null, lastResult: null },
  reducers: {
    toastShown: (state, { payload: messageKey }) => {
      state.toast = { messageKey };
    },
    toastHidden: (state) => {
      state.toast = null;
    },
    resultReached: (state, { payload }) => {
      state.lastResult = payload;
    },
  },
});

export const { toastShown, toastHidden, resultReached } = slice.actions;

export default slice.reducer;
