// Spread into the strings of each game that uses engine/wordRun.js.
export default {
  pointsAvailable: "Word %{wordNumber} · Win %{points} points",
  pointsWon: "Word %{wordNumber} · You won %{points}",
  solvedAnnouncement: "Yes, it's %{answer}! You win %{points} points.",
  solvedCount: { one: "1 word found!", other: "%{count} words found!" },
  nextWord: "Next word",
  answerCaption: "The word was",
  summaries: {
    finished: { one: "You found 1 word.", other: "You found %{count} words." },
    missed: {
      zero: "The word was “%{answer}”.",
      one: "You found 1 word, and missed “%{answer}”.",
      other: "You found %{count} words, and missed “%{answer}”.",
    },
  },
};
