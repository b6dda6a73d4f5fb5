import { applyMove, getOutcome, LINES, listLegalMoves } from "./rules";

// Each rate is the probability of doing that on one move.
const SKILLS = {
  easy: { winRate: 0.5, blockRate: 0.4, perfectRate: 0 },
  medium: { winRate: 1, blockRate: 1, perfectRate: 0.25 },
  hard: { winRate: 1, blockRate: 1, perfectRate: 1 },
};
const CENTER_CELL = 4;
const CORNER_CELLS = [0, 2, 6, 8];

const getOpponentNumber = (playerNumber) => 3 - playerNumber;

const findWinningCell = (board, playerNumber) =>
  LINES.find(
    ([first, second, third]) =>
      // Only two of the player's marks and an empty cell give this sum of squares.
      board[first] ** 2 + board[second] ** 2 + board[third] ** 2 ===
      2 * playerNumber ** 2
  )?.find((cell) => board[cell] === 0);

/** Returns 1, 0 or -1: the result of `cell` for `playerNumber` under perfect play. */
const getMoveValue = (board, cell, playerNumber) => {
  const nextBoard = applyMove(board, cell, playerNumber);
  const outcome = getOutcome(nextBoard);
  if (outcome) {
    return outcome.winnerNumber === 0 ? 0 : 1;
  }
  const opponentNumber = getOpponentNumber(playerNumber);
  const forcedCell =
    findWinningCell(nextBoard, opponentNumber) ??
    findWinningCell(nextBoard, playerNumber);
  const replies =
    forcedCell === undefined ? listLegalMoves(nextBoard) : [forcedCell];
  let value = 1;
  for (const reply of replies) {
    value = Math.min(value, -getMoveValue(nextBoard, reply, opponentNumber));
    if (value === -1) {
      break;
    }
  }
  return value;
};

const listPerfectCells = (board, playerNumber) => {
  const cells = listLegalMoves(board);
  // The first two plies are known, and would be the slowest to search.
  if (cells.length === 9) {
    return [CENTER_CELL, ...CORNER_CELLS];
  }
  if (cells.length === 8) {
    return board[CENTER_CELL] === 0 ? [CENTER_CELL] : CORNER_CELLS;
  }
  const values = cells.map((cell) => getMoveValue(board, cell, playerNumber));
  const bestValue = Math.max(...values);
  return cells.filter((_, index) => values[index] === bestValue);
};

/**
 * Returns the cell that the computer marks as `playerNumber` on an undecided
 * `board`. `getRandomNumber` returns a number in [0, 1).
 */
export const selectCell = ({
  board,
  playerNumber,
  difficulty,
  getRandomNumber,
}) => {
  const { winRate, blockRate, perfectRate } = SKILLS[difficulty];
  const winningCell = findWinningCell(board, playerNumber);
  if (winningCell !== undefined && getRandomNumber() < winRate) {
    return winningCell;
  }
  const blockingCell = findWinningCell(board, getOpponentNumber(playerNumber));
  if (blockingCell !== undefined && getRandomNumber() < blockRate) {
    return blockingCell;
  }
  const cells =
    getRandomNumber() < perfectRate
      ? listPerfectCells(board, playerNumber)
      : listLegalMoves(board);
  return cells[Math.floor(getRandomNumber() * cells.length)];
};
