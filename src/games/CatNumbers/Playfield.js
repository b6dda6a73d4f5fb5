import Baskets from "./Baskets";
import Blinks from "./Blinks";
import CatKey from "./CatKey";
import CatPiece from "./CatPiece";
import { createPuzzle } from "./game";
import {
  hasConflict,
  isUnitComplete,
} from "../../engine/numberPuzzle/constraints";
import NumberPuzzle from "../../engine/numberPuzzle/NumberPuzzle";
import { formatMessage } from "../../i18n";

const getPieceStatus = (puzzle, values, cell) => {
  if (hasConflict(puzzle, values, cell)) {
    return "conflict";
  }
  const [basket] = puzzle.cellUnits[cell];
  return isUnitComplete(puzzle, values, basket) ? "complete" : "normal";
};

const APPEARANCE = {
  gameId: "catnumbers",
  maxValue: 5,
  completionFeedback: "meow",
  padMetrics: {
    compact: { rowCount: 1, keyHeight: 56, gap: 4 },
    regular: { rowCount: 1, keyHeight: 88, gap: 6 },
    tablet: { rowCount: 1, keyHeight: 116, gap: 12 },
    landscape: { rowCount: 2, keyHeight: 136, gap: 12 },
  },
  Backdrop: Baskets,
  Piece: CatPiece,
  KeyFace: CatKey,
  Overlay: Blinks,
  getBoardColor: (theme) => theme.surface,
  getPieceStatus,
  getKeyState: (puzzle, { selectedCell }, value) => ({
    label: formatMessage("games.catnumbers.key", { value }),
    isDisabled: selectedCell !== null && value > puzzle.maxValues[selectedCell],
  }),
  getIdleMessage: (puzzle, selectedCell) =>
    formatMessage(
      puzzle.givens[selectedCell] === 0
        ? "games.catnumbers.basketSize"
        : "games.catnumbers.givenSelected",
      { count: puzzle.maxValues[selectedCell] }
    ),
  getUnitLabel: (puzzle, cell) =>
    formatMessage("games.catnumbers.basketLabel", {
      number: puzzle.units.indexOf(puzzle.cellUnits[cell][0]) + 1,
      size: puzzle.maxValues[cell],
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
