export default {
  title: "Tic-Tac-Toe",
  rules: ["Take turns marking a square.", "Three in a row wins the round."],
  help: [],
};
