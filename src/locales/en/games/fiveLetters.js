export default {
  title: "Five Letters",
  rules: ["Find the word in six guesses.", "The tiles show how close you are."],
  help: [],
};
