export default {
  title: "Sudoku",
  rules: ["Fill the grid with 1 to 9.", "No repeats in a row, column or box."],
  help: [
    "Each row, column and box holds 1 to 9, once each.",
    "Pick a number first to fill in several. Its key shows how many are left.",
    "Turn on Notes to jot down ideas. They tidy themselves up.",
    "You never need to guess. A hint shows why, and adds 30 seconds.",
  ],
  prompt: "Tap an empty square, then pick a number for it.",
  grades: ["Easy", "Medium", "Hard", "Expert"],
  progress: {
    one: "%{grade} puzzle: just 1 square to go!",
    other: "%{grade} puzzle: %{count} squares to go.",
  },
  solved: "Every number is in its place!",
  key: "Number %{value}, %{remainingCount} left",
  tutorial: [
    "Each row, column and box holds 1 to 9, once each. Tap the star.",
    "Look for the places that are nearly full. Tap the star.",
    "Well done! Each number you add helps with the next. Tap the star.",
  ],
  hints: {
    mistake: "The %{value} in the marked square is wrong, so take it out.",
    lastCell: "Last square: this %{unit} is missing only its %{value}.",
    hiddenSingle:
      "Only spot: other %{value}s block the rest of this %{unit}, so its %{value} goes here.",
    hiddenSingleAfterElimination:
      "Only spot: %{value} is blocked or crossed out in the rest of this %{unit}, so it goes here.",
    nakedSingle:
      "Only number: this square must be %{value}, as all the others are in its row, column or box.",
    nakedSingleAfterElimination:
      "Only number: this square must be %{value}, as the others are crossed out or in its row, column or box.",
    nakedPair:
      "Pair: the marked squares can only be %{value} and %{second}, so cross those out in the rest of the %{unit}.",
    hiddenPair:
      "Hidden pair: this %{unit}'s %{value} and %{second} fit only the marked squares, so nothing else can go there.",
    pointing:
      "Pointing: this box's %{value} is in a marked square, so cross out %{value} along the rest of their line.",
    boxLine:
      "Box and line: this %{unit}'s %{value} is in a marked square, so cross out %{value} in the rest of their box.",
    nakedTriple:
      "Triple: the marked squares can only be %{value}, %{second} and %{third}, so cross those out in the rest of the %{unit}.",
    hiddenTriple:
      "Hidden triple: this %{unit}'s %{value}, %{second} and %{third} fit only the marked squares, so nothing else can go there.",
    xWing:
      "X-wing: these %{unit}s need %{value}s in opposite marked corners, so cross out other %{value}s in line with them.",
  },
};
