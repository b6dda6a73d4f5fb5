import lineGames from "../lineGames";

export default {
  ...lineGames,
  title: "Tic-Tac-Toe",
  rules: ["Take turns marking a square.", "Three in a row wins the round."],
  help: [
    "Get three in a row: across, down or corner to corner.",
    "Against the computer, a win is 100 points and a draw is 40. Medium doubles them and Hard triples them.",
    "Keep playing rounds until you lose one, or tap Finish.",
    "You take turns to go first.",
  ],
  prompt: "Tap a square to mark it",
  round: "Round %{number}",
  trophies: {
    0: "Round %{number}: a draw",
    1: "Round %{number}: X won",
    2: "Round %{number}: O won",
  },
  pieces: { 1: "X", 2: "O" },
  cell: "%{position}, %{content}",
  winningCell: "%{position}, %{content}, winning line",
  empty: "empty",
  summary: "Rounds won: %{winCount}. Draws: %{drawCount}.",
};
