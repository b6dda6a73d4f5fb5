export default {
  playerPrompt: "Player %{number}: %{prompt}",
  thinking: "Thinking…",
  computerTurn: "The computer is thinking…",
  computerWins: "The computer wins this one",
  winHint: "You can win now! Can you see where?",
  blockHint: "Watch out! Block the computer's line.",
  runWins: "That's %{count} wins. Keep the run going!",
  soloDraw: "It's a draw! Your run goes on.",
  nextRound: "Next round",
};
