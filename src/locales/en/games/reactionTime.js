export default {
  title: "Reaction Time",
  rules: [
    "Wait for the mouse, then tap fast.",
    "Your score is the average of five.",
  ],
  help: [
    "Tap as soon as the mouse pops up. A lower time is better.",
    "Tapping too soon is a false start. Three false starts lose the game.",
    "Pausing while the mouse is showing is a false start too.",
    "Two players take one end each. The faster tap wins the round.",
  ],
  startPrompt: "Tap to start",
  ready: "Get ready",
  wait: "Wait…",
  instruction: "Tap when you see the mouse",
  signal: "Tap!",
  signalCaption: "Catch the mouse!",
  tooSlow: "Too slow",
  ratings: {
    lightning: "Lightning fast!",
    quick: "Quick as a cat!",
    good: "Nice catch!",
    sleepy: "Was that a catnap?",
  },
  duel: {
    won: "You caught it first!",
    lost: "They got there first",
    tied: "It's a tie!",
  },
  falseStart: {
    tap: "Too soon!",
    pause: "False start",
    opponent: "Not you!",
    opponentCaption: "They tapped too soon",
    remaining: {
      zero: "That's three false starts",
      one: "Careful, last chance!",
      other: "Wait for the mouse",
    },
  },
  tracker: {
    progress: "Round %{number} of %{total}",
    emptyRound: "Round %{number}, no time yet",
    round: "Round %{number}, %{milliseconds} milliseconds",
    wonRound: "Round %{number}, won in %{milliseconds} milliseconds",
    falseStarts: "False starts",
    falseStartCount: "%{count} of %{limit} false starts",
  },
  announcements: {
    solo: "%{title}. %{caption}.",
    duel: "Player %{number}: %{title}. %{caption}.",
  },
  summaries: {
    fastest: "The fastest tap took %{milliseconds} ms.",
    falseStarts: "Three false starts ended the game.",
  },
};
