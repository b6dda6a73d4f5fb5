import lineGames from "../lineGames";

export default {
  ...lineGames,
  title: "Connect Four",
  rules: ["Take turns dropping discs.", "The first to line up four wins."],
  help: [
    "Tap a column to drop a disc. Or hold, slide to aim and let go.",
    "Line up four: across, down or on a slant.",
    "Watch out for three in a row, and block it!",
    "The fewer discs you need to beat the computer, the more you score.",
  ],
  prompt: "Tap a column to drop your disc",
  pieces: { 1: "Red", 2: "Yellow" },
  columns: {
    empty: "Column %{column}, empty",
    open: "Column %{column}, from the bottom: %{discs}",
    full: "Column %{column}, full, from the bottom: %{discs}",
  },
  move: "%{piece} in column %{column}",
  summaries: {
    win: "You won with %{discCount} discs.",
    draw: "The board is full and nobody has four.",
    lose: "The computer lined up four first.",
  },
};
