export default {
  title: "Minesweeper",
  rules: [
    "Dig up every square without a mine.",
    "Numbers count the mines next door.",
  ],
  help: [],
};
