import { getColumn, getRow } from "../../engine/grid";
import { formatMessage } from "../../i18n";

import { GRID } from "./rules";

export const getPieceName = (playerNumber) =>
  formatMessage(`games.tictactoe.pieces.${playerNumber}`);

export const getCellLabel = (cell, value, isWinning) =>
  formatMessage(`games.tictactoe.${isWinning ? "winningCell" : "cell"}`, {
    position: formatMessage("common.cellPosition", {
      row: getRow(GRID, cell) + 1,
      column: getColumn(GRID, cell) + 1,
    }),
    content: value
      ? getPieceName(value)
      : formatMessage("games.tictactoe.empty"),
  });
