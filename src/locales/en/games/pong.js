export default {
  title: "Pong",
  rules: ["Drag your paddle to hit the ball back.", "The first to 7 wins."],
  help: [
    "Slide your finger behind your paddle, so you can see the ball.",
    "Hit with the paddle's edge for a sharper angle.",
    "The ball speeds up with every hit.",
    "Every return scores, even if you lose the match.",
  ],
  startPrompt: "Tap to start",
  boardLabel: "The court. %{scoreLabel}",
  playerScore: "%{name}: %{points}.",
  dragZone: "Drag here",
  opponents: { easy: "Snowy", medium: "Smokey", hard: "King Cocoa" },
  matchPoint: "%{name} · Match point",
  rally: "%{count} hits in a row!",
  summaries: {
    win: "You won the match %{own}–%{other}.",
    lose: "The match ended %{own}–%{other}.",
  },
};
