import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
  name: "contentCursors",
  initialState: {},
  reducers: {
    contentCursorChanged: (contentCursors, { payload }) => {
      contentCursors[payload.gameId] = payload.contentCursor;
    },
  },
});

export const { contentCursorChanged } = slice.actions;

export default slice.reducer;
