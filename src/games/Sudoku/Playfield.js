import { COLORS } from "../../constants/colors";
import { countCells, hasConflict } from "../../engine/numberPuzzle/constraints";
import NumberPuzzle from "../../engine/numberPuzzle/NumberPuzzle";
import { formatMessage } from "../../i18n";

import Boxes from "./Boxes";
import Digit from "./Digit";
import DigitKey from "./DigitKey";
import { createPuzzle } from "./game";
import Highlights from "./Highlights";

const getKeyState = (_, { G }, value) => {
  const remainingCount = Math.max(0, 9 - countCells(G.values, value));
  return {
    label: formatMessage("games.sudoku.key", { value, remainingCount }),
    remainingCount,
  };
};

const APPEARANCE = {
  gameId: "sudoku",
  maxValue: 9,
  completionFeedback: "clear",
  controlMetrics: {
    compact: { columnCount: 5, rowCount: 2, keyHeight: 46, gap: 4 },
    regular: {
      columnCount: 5,
      rowCount: 2,
      keyHeight: 66,
      gap: 8,
      toolbarHeight: 52,
    },
    tablet: {
      columnCount: 10,
      rowCount: 1,
      keyHeight: 84,
      gap: 6,
      toolbarHeight: 60,
    },
    landscape: {
      columnCount: 5,
      rowCount: 2,
      keyHeight: 92,
      gap: 9,
      toolbarHeight: 60,
    },
  },
  Backdrop: Boxes,
  Underlay: Highlights,
  Piece: Digit,
  KeyFace: DigitKey,
  getBoardColor: (theme) =>
    theme.isDark ? theme.getTint(COLORS.blue) : COLORS.blue,
  getPieceStatus: (puzzle, values, cell) =>
    hasConflict(puzzle, values, cell) ? "conflict" : "normal",
  getKeyState,
  getIdleMessage: (puzzle, _, emptyCount) =>
    formatMessage("games.sudoku.progress", {
      count: emptyCount,
      grade: formatMessage(`games.sudoku.grades.${puzzle.grade - 1}`),
    }),
};

const Playfield = (props) => (
  <NumberPuzzle
    createPuzzle={createPuzzle}
    appearance={APPEARANCE}
    playfieldProps={props}
  />
);

export default Playfield;
