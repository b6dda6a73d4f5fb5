import { getCellIndex, listIndexes } from "../../engine/grid";
import { getLineOutcome, listLines } from "../../engine/lines";

export const GRID = { columnCount: 7, rowCount: 6 };
export const LINES = listLines(GRID, 4);

/** Returns 42 empty cells, row-major from the top. */
export const createBoard = () =>
  Array(GRID.columnCount * GRID.rowCount).fill(0);

export const getOutcome = (board) => getLineOutcome(board, LINES);

/** Lists the columns with room; there are none once the game is decided. */
export const listLegalMoves = (board) =>
  getOutcome(board)
    ? []
    : listIndexes(GRID.columnCount).filter((column) => board[column] === 0);

/** Returns the lowest empty cell of `column`, or undefined when it is full. */
export const getLandingCell = (board, column) =>
  listIndexes(GRID.rowCount)
    .map((row) => getCellIndex(GRID, column, row))
    .findLast((cell) => board[cell] === 0);

export const applyMove = (board, column, playerNumber) => {
  const landingCell = getLandingCell(board, column);
  return board.map((value, cell) =>
    cell === landingCell ? playerNumber : value
  );
};
