export default {
  title: "Memory Match",
  rules: ["Turn over two cards at a time.", "Find every pair in few moves."],
  help: [],
};
