import {
  hasConflict,
  isUnitComplete,
} from "../../engine/numberPuzzle/constraints";
import { isEditable } from "../../engine/numberPuzzle/game";
import NumberPuzzle from "../../engine/numberPuzzle/NumberPuzzle";
import { formatMessage } from "../../i18n";

import Baskets from "./Baskets";
import Blinks from "./Blinks";
import CatKey from "./CatKey";
import CatPiece from "./CatPiece";
import { createPuzzle } from "./game";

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
  controlMetrics: {
    compact: {
      columnCount: 6,
      rowCount: 1,
      keyHeight: 56,
      gap: 4,
      toolbarHeight: 44,
    },
    regular: {
      columnCount: 6,
      rowCount: 1,
      keyHeight: 88,
      gap: 6,
      toolbarHeight: 52,
    },
    tablet: {
      columnCount: 6,
      rowCount: 1,
      keyHeight: 116,
      gap: 12,
      toolbarHeight: 60,
    },
    landscape: {
      columnCount: 3,
      rowCount: 2,
      keyHeight: 136,
      gap: 12,
      toolbarHeight: 60,
    },
  },
  Backdrop: Baskets,
  Piece: CatPiece,
  KeyFace: CatKey,
  Overlay: Blinks,
  getBoardColor: (theme) => theme.surface,
  getPieceStatus,
  getKeyState: (puzzle, { selectedCell, lockedValue }, value) => ({
    label: formatMessage("games.catnumbers.key", { value }),
    isDisabled:
      lockedValue === null &&
      isEditable(puzzle, selectedCell) &&
      value > puzzle.maxValues[selectedCell],
  }),
  getIdleMessage: (puzzle, selectedCell) =>
    formatMessage(
      isEditable(puzzle, selectedCell)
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
