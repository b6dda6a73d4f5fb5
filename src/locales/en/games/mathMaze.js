export default {
  title: "Math Maze",
  rules: ["Walk from Start to Exit.", "Arrive with exactly the target number."],
  help: [
    "Drag the cat, or tap the next tile. Each tile changes your total.",
    "You can't cross a hedge or use a tile twice.",
    "Drag back, or tap an earlier tile, to undo.",
    "You can only divide when nothing is left over.",
  ],
  start: "Start",
  exit: "Exit",
  total: "Total",
  target: "Target",
  clear: "Clear",
  clearLabel: "Clear the path",
  operators: { "+": "+", "-": "−", "*": "×", "/": "÷" },
  operatorNames: {
    "+": "plus",
    "-": "minus",
    "*": "times",
    "/": "divided by",
  },
  equation: "%{total} %{operator} %{operand} =",
  statusLabel: "Total %{total}. Target %{target}.",
  cells: {
    label: "Row %{row}, column %{column}: %{details}",
    separator: ", ",
    start: "Start with %{startTotal}",
    exit: "Exit needs %{target}",
    tile: "%{operator} %{operand}",
    current: "you are here",
    visited: "on your path",
    hedges: {
      up: "hedge above",
      right: "hedge on the right",
      down: "hedge below",
      left: "hedge on the left",
    },
    marks: { next: "marked", wrong: "crossed out" },
  },
  prompts: {
    start: "You start with %{total}. Reach Exit with exactly %{target}.",
    walk: "You have %{total}. Reach Exit with exactly %{target}.",
    tooHigh: "%{total} is %{difference} too many. Go back and try another way.",
    tooLow: "%{total} is %{difference} too few. Go back and try another way.",
    win: "Exactly %{target}! The fish is yours.",
  },
  lessons: {
    start:
      "Drag me onto a tile, or tap it. Get me to Exit with exactly %{target}!",
    firstStep:
      "Each tile changes my number. Now I have %{total}, and Exit needs %{target}.",
    undo: "Now I have %{total}. Wrong way? Drag me back to undo.",
  },
  newOperators: {
    "-": "New tiles! A − tile takes away. Reach Exit with exactly %{target}.",
    "*": "New tiles! ×2 doubles your total. Reach Exit with exactly %{target}.",
    "/": "New tiles! ÷2 halves your total, but only if it is even.",
  },
  blocks: {
    wall: "A hedge is in the way. Find a way around it.",
    distance: "Pick a tile next to the cat.",
    revisit: "You can't use a tile twice.",
    division:
      "%{total} ÷ %{operand} doesn't come out even, so that way is shut.",
  },
  hints: {
    wrongTurn:
      "No path through the crossed-out tile makes %{target}, so go back to the marked one.",
    onlyWay: "Only the marked tiles lead to Exit, and they make %{total}.",
    othersHigh:
      "Every other way ends above %{target}, so follow the marked tiles to make %{total}.",
    othersLow:
      "Every other way ends below %{target}, so follow the marked tiles to make %{total}.",
    othersMiss:
      "Every other way ends above or below %{target}, so follow the marked tiles to make %{total}.",
  },
  summary: "You made exactly %{target} in %{stepCount} steps.",
};
