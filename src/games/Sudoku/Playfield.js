import Boxes from "./Boxes";
import Digit from "./Digit";
import DigitKey from "./DigitKey";
import { createPuzzle } from "./game";
import Highlights from "./Highlights";
import { COLORS } from "../../constants/colors";
import { hasConflict } from "../../engine/numberPuzzle/constraints";
import NumberPuzzle from "../../engine/numberPuzzle/NumberPuzzle";
import { formatMessage } from "../../i18n";

const getKeyState = (_, { G }, value) => {
  const placedCount = G.values.filter((digit) => digit === value).length;
  const remainingCount = Math.max(0, 9 - placedCount);
  return {
    label: formatMessage("games.sudoku.key", { value, remainingCount }),
    remainingCount,
  };
};

const APPEARANCE = {
  gameId: "sudoku",
  maxValue: 9,
  completionFeedback: "clear",
  padMetrics: {
    compact: { rowCount: 1, keyHeight: 48, gap: 2 },
    regular: { rowCount: 2, keyHeight: 64, gap: 8 },
    tablet: { rowCount: 1, keyHeight: 84, gap: 6 },
    landscape: { rowCount: 2, keyHeight: 92, gap: 9 },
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
