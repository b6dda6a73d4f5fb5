import { getColumn } from "../../engine/grid";
import { formatMessage } from "../../i18n";

import { GRID } from "./rules";

export const getPieceName = (playerNumber) =>
  formatMessage(`games.connect4.pieces.${playerNumber}`);

/** Lists the player numbers of the discs in `column`, from the bottom. */
export const listColumnDiscs = (board, column) =>
  board
    .filter((value, cell) => value !== 0 && getColumn(GRID, cell) === column)
    .reverse();

export const getColumnLabel = (column, discs) => {
  const filledState = discs.length === GRID.rowCount ? "full" : "open";
  return formatMessage(
    `games.connect4.columns.${discs.length === 0 ? "empty" : filledState}`,
    { column: column + 1, discs: discs.map(getPieceName).join(", ") }
  );
};

export const describeMove = (board, cell) =>
  formatMessage("games.connect4.move", {
    piece: getPieceName(board[cell]),
    column: getColumn(GRID, cell) + 1,
  });
