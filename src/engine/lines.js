import { getOffsetCellIndex, listIndexes } from "./grid";

const LINE_DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** Lists every horizontal, vertical and diagonal run of `lineLength` cells. */
export const listLines = (grid, lineLength) =>
  listIndexes(grid.columnCount * grid.rowCount)
    .flatMap((startIndex) =>
      LINE_DIRECTIONS.map(({ x, y }) =>
        listIndexes(lineLength).map((step) =>
          getOffsetCellIndex(grid, startIndex, { x: x * step, y: y * step })
        )
      )
    )
    .filter((line) => !line.includes(-1));

/**
 * Returns null while `board` (0 for empty, else a player number) is undecided,
 * otherwise `{ winnerNumber, winningCells }`; `winnerNumber` is 0 for a draw.
 */
export const getLineOutcome = (board, lines) => {
  const winningCells = lines.find((line) =>
    line.every((cell) => board[cell] !== 0 && board[cell] === board[line[0]])
  );
  if (winningCells) {
    return { winnerNumber: board[winningCells[0]], winningCells };
  }
  return board.includes(0) ? null : { winnerNumber: 0, winningCells: [] };
};

/** Returns whether `playerNumber` has a move on `board` that wins at once under `rules`. */
export const hasWinningMove = (rules, board, playerNumber) =>
  rules
    .listLegalMoves(board)
    .some(
      (move) =>
        rules.getOutcome(rules.applyMove(board, move, playerNumber))
          ?.winnerNumber === playerNumber
    );
