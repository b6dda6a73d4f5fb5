export default {
  title: "Hangman",
  rules: ["Guess the word, letter by letter.", "Each miss pops a balloon."],
  help: [],
};
