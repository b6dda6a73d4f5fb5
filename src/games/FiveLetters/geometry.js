import { OUTLINE_WIDTH } from "../../constants/theme";

import { WORD_LENGTH } from "./dictionary";
import { MAX_GUESS_COUNT } from "./game";

// Lengths in units of one cell.
const CELL_GAP = 0.12;
const PADDING = 0.2;

/** Returns the distance from the inner edge of the board to row or column `index`. */
export const getCellOffset = (index) => PADDING + index * (1 + CELL_GAP);

export const BOARD_SIZE = {
  width: getCellOffset(WORD_LENGTH) - CELL_GAP + PADDING,
  height: getCellOffset(MAX_GUESS_COUNT) - CELL_GAP + PADDING,
};

export const getCellSize = (boardWidth) =>
  (boardWidth - 2 * OUTLINE_WIDTH) / BOARD_SIZE.width;
