export default {
  title: "Minesweeper",
  rules: [
    "Dig up every square without a mine.",
    "Numbers count the mines next door.",
  ],
  help: [
    "A number counts the mines in the eight squares around it.",
    "Hold a square to flag it, or switch to Flag and tap.",
    "A number glows when it has all its flags. Tap it to dig around it.",
    "You never need to guess. A hint adds 30 seconds.",
  ],
  toolPicker: "What a tap does",
  tools: { dig: "Dig", flag: "Flag" },
  toggleFlag: "Add or remove flag",
  minesLeft: { one: "1 mine left", other: "%{count} mines left" },
  cells: {
    covered: "Row %{row}, column %{column}: covered",
    flagged: "Row %{row}, column %{column}: flagged",
    empty: "Row %{row}, column %{column}: empty",
    number: "Row %{row}, column %{column}: %{value}",
    satisfied: "Row %{row}, column %{column}: %{value}, ready to dig around",
    finished: "Row %{row}, column %{column}: %{value}, done",
    overflagged: "Row %{row}, column %{column}: %{value}, too many flags",
    mine: "Row %{row}, column %{column}: mine",
    sleepingMine: "Row %{row}, column %{column}: mine",
    explodedMine: "Row %{row}, column %{column}: the mine you dug up",
    wrongFlag: "Row %{row}, column %{column}: wrong flag",
  },
  marks: {
    clue: "%{label}, ringed",
    safe: "%{label}, marked safe",
    mine: "%{label}, marked as a mine",
    wrongFlag: "%{label}, crossed out",
  },
  prompts: {
    start: "Tap any square to dig. Your first dig is always safe!",
    dig: "Tap a safe square to dig. Hold a square to flag a mine.",
    flag: "Tap a square to add or remove a flag.",
    chord: "A number with all its flags glows. Tap it to dig all around it.",
    win: "All clear! You didn't wake a single mine.",
    lose: "Boom! That was a mine. Here is where they were hiding.",
  },
  lessons: {
    dig: "%{reason} Tap to dig!",
    flag: "%{reason} Hold to flag!",
  },
  refusals: {
    markedMine: "Careful, that is a mine! Press and hold it to plant a flag.",
    flagged: "That square has a flag. Hold it to take the flag off.",
    tooFewFlags: {
      one: "This %{value} needs one more flag next to it first.",
      other: "This %{value} needs %{count} more flags next to it first.",
    },
    tooManyFlags: "This %{value} has too many flags next to it.",
  },
  hints: {
    wrongFlag: "The crossed-out flag has no mine under it, so take it off.",
    emptySafe: "The ringed square is empty, so everything next to it is safe.",
    singleSafe: {
      one: "The ringed %{value} has all its flags, so the marked square is safe.",
      other:
        "The ringed %{value} has all its flags, so the marked squares are safe.",
    },
    singleMine: {
      one: "The ringed %{value} needs a mine next to it, and only the marked square is left.",
      other:
        "The ringed %{value} needs %{count} more mines, and only the marked squares are left.",
    },
    pairSafe: {
      one: "The mines that one ringed number needs also fill the other, so the marked square is safe.",
      other:
        "The mines that one ringed number needs also fill the other, so the marked squares are safe.",
    },
    pairMine: {
      one: "The squares both ringed numbers touch can't hold enough mines, so the marked one is a mine.",
      other:
        "The squares both ringed numbers touch can't hold enough mines, so the marked ones are mines.",
    },
    counter: "Every mine has a flag, so all the other squares are safe.",
  },
  winSummary: "You dug around all %{mineCount} mines.",
  lossSummary: "You dug up a mine. A hint always finds a sure move.",
};
