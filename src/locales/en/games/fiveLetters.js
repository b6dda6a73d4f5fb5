import wordRun from "../wordRun";

export default {
  ...wordRun,
  title: "Five Letters",
  rules: ["Find the word in six guesses.", "The tiles show how close you are."],
  help: [
    "A tick means the right spot. Arrows mean the letter goes somewhere else. A cross means it isn't there.",
    "A letter can be in the word twice. If you type two and the word has one, the extra one gets a cross.",
    "Fewer guesses win more points.",
    "Play until you miss a word, or tap Finish. You keep your points.",
  ],
  prompt: "Type a 5-letter word",
  submitPrompt: "Now tap the arrow",
  submitAnnouncement: "%{draft}. Tap Enter to guess it.",
  guessNumber: "Guess %{guessNumber} of %{guessCount}",
  wordNumber: "Word %{wordNumber}",
  errors: {
    tooShort: "You need 5 letters",
    unknown: "Not in our word list",
    repeated: "You tried that one",
  },
  states: {
    correct: "Right spot",
    present: "Wrong spot",
    absent: "Not in word",
  },
  letterLabel: "%{letter}, %{state}",
  emptyCell: "empty",
  knownCell: "empty, %{letter} goes here",
  enter: "Enter",
  delete: "Delete",
  praise: [
    "First try! Wow!",
    "Amazing!",
    "Brilliant!",
    "Well done!",
    "You got it!",
    "Just in time!",
  ],
  missed: "Good try!",
  missedAnnouncement: "No guesses left. The word was %{answer}.",
};
