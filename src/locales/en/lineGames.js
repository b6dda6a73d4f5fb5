export default {
  playerPrompt: "Player %{number}: %{prompt}",
  thinking: "Thinking…",
  computerTurn: "The computer is thinking…",
  computerWins: "The computer wins this one",
  nextRound: "Next round",
};
