import { createPosition, listSafeColumns } from "./position";
import { listLegalMoves } from "./rules";
import { searchBestColumn } from "./search";

// Each rate is the probability of doing that on one move.
const SKILLS = {
  easy: { winRate: 0.8, blockRate: 0.5, searchRate: 0.2, maxDepth: 2 },
  medium: { winRate: 1, blockRate: 1, searchRate: 0.25, maxDepth: 2 },
  hard: { winRate: 1, blockRate: 1, searchRate: 1, maxDepth: 42 },
};
const MAX_NODE_COUNT = 10_000;

/**
 * Returns the column, 0 to 6, that the computer plays as `playerNumber` on an
 * undecided `board`. `getRandomNumber` returns a number in [0, 1).
 */
export const selectColumn = ({
  board,
  playerNumber,
  difficulty,
  getRandomNumber,
}) => {
  const { winRate, blockRate, searchRate, maxDepth } = SKILLS[difficulty];
  const position = createPosition(board, playerNumber);
  const side = position.emptyCount % 2;
  const legalColumns = listLegalMoves(board);

  const selectRandomColumn = (columns) =>
    columns[Math.floor(getRandomNumber() * columns.length)];
  const findWinningColumn = (winningSide) =>
    legalColumns.find(
      (column) =>
        position.threatCounts[winningSide][position.nextSlots[column]] > 0
    );

  const winningColumn = findWinningColumn(side);
  if (winningColumn !== undefined) {
    return getRandomNumber() < winRate
      ? winningColumn
      : selectRandomColumn(legalColumns);
  }
  if (getRandomNumber() >= blockRate) {
    return selectRandomColumn(legalColumns);
  }
  const safeColumns = listSafeColumns(position);
  if (safeColumns.length <= 1) {
    return (
      safeColumns[0] ??
      findWinningColumn(1 - side) ??
      selectRandomColumn(legalColumns)
    );
  }
  if (getRandomNumber() >= searchRate) {
    return selectRandomColumn(safeColumns);
  }
  // The first column wins a tie, so a random one varies the games.
  const rootColumns = [selectRandomColumn(safeColumns), ...safeColumns];
  return searchBestColumn(position, rootColumns, {
    maxDepth,
    maxNodeCount: MAX_NODE_COUNT,
  });
};
