export default {
  title: "Rock Paper Scissors",
  rules: [
    "Pick rock, paper or scissors.",
    "Win three rounds to take the match.",
  ],
  help: [
    "Rock blunts scissors, scissors cut paper, and paper covers rock.",
    "Win a match for bonus points, then play on until you lose one.",
    "The computer always picks before you. On Medium and Hard it learns your habits, so mix it up!",
    "Two players pick in secret and pass the phone.",
  ],
  shapes: { rock: "Rock", paper: "Paper", scissors: "Scissors" },
  beats: { rock: "Rock…", paper: "Paper…", scissors: "Scissors!" },
  reasons: {
    rock: "Rock blunts scissors.",
    paper: "Paper covers rock.",
    scissors: "Scissors cut paper.",
  },
  banners: {
    soloPick: { title: "Pick your hand!", detail: "The computer has picked." },
    firstPick: {
      title: "Player 1, pick in secret!",
      detail: "Player 2, look away.",
    },
    handover: {
      title: "Pass the phone to Player 2!",
      detail: "Player 1's pick is safe in my pocket.",
    },
    secondPick: {
      title: "Player 2, your pick!",
      detail: "Player 1 has picked.",
    },
  },
  roundWinner: {
    you: "You win the round!",
    computer: "Computer wins the round!",
    player: "Player %{number} wins the round!",
  },
  matchWinner: {
    you: "You win the match!",
    computer: "Computer wins the match!",
    player: "Player %{number} wins the match!",
  },
  draw: "It's a draw!",
  samePicks: "%{shape} for both. Go again.",
  matchNumber: "Match %{number}",
  matchGoal: "First to 3",
  ready: "I'm Player 2",
  nextRound: "Next round",
  hiddenHands: "Two closed hands, waiting",
  handLabel: "%{name}: %{shape}.",
  announcement: "%{title} %{detail} %{firstWinCount} to %{secondWinCount}.",
  summary: {
    zero: "The computer took the match. Try again!",
    one: "You won 1 match.",
    other: "You won %{count} matches.",
  },
};
