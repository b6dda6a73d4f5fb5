export default {
  title: "Trivia Quiz",
  rules: ["Answer ten questions.", "Get seven right to pass the level."],
  help: [],
};
