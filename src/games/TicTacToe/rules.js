import { listIndexes } from "../../engine/grid";
import { getLineOutcome, listLines } from "../../engine/lines";

export const GRID = { columnCount: 3, rowCount: 3 };
export const LINES = listLines(GRID, 3);

export const createBoard = () => Array(9).fill(0);

export const getOutcome = (board) => getLineOutcome(board, LINES);

/** Lists the empty cell indexes; there are none once the game is decided. */
export const listLegalMoves = (board) =>
  getOutcome(board)
    ? []
    : listIndexes(board.length).filter((cell) => board[cell] === 0);

export const applyMove = (board, cell, playerNumber) =>
  board.map((value, index) => (index === cell ? playerNumber : value));
