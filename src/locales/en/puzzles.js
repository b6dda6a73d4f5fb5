export default {
  hint: "Hint",
  hintLabel: "Hint, adds 30 seconds",
  hintPenalty: "+30 s",
  fill: "Fill in",
  fix: "Fix it",
  erase: "Erase",
  notes: "Notes",
  board: "Puzzle",
  notesPrompt: "Notes are on. Jot down the numbers that might fit a square.",
  lockedValuePrompt:
    "Tap empty squares to fill in %{value}s. Tap the %{value} key again to stop.",
  lockedNotePrompt:
    "Tap empty squares to jot down %{value}s. Tap the %{value} key again to stop.",
  tutorialDone: "You've got it! Fill the rest, and tap Hint if you get stuck.",
  repeatedValue: "Oops! Two %{value}s can't share a %{unit}.",
  units: { basket: "basket", box: "box", row: "row", column: "column" },
  completed: {
    basket: "Purr-fect!",
    box: "Box done!",
    row: "Row done!",
    column: "Column done!",
  },
  cell: {
    empty: "empty",
    given: "fixed",
    conflict: "clashes",
    notes: "notes %{values}",
    crossedOut: "crossed out %{values}",
    hintTarget: "marked by the hint",
    hintReason: "clue for the hint",
  },
};
