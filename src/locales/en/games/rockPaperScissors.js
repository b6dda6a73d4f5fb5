export default {
  title: "Rock Paper Scissors",
  rules: [
    "Pick rock, paper or scissors.",
    "Win three rounds to take the match.",
  ],
  help: [],
};
