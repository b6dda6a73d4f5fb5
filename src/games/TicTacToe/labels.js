import { formatCellPosition } from "../../engine/labels";
import { formatMessage } from "../../i18n";

import { GRID } from "./rules";

export const getPieceName = (playerNumber) =>
  formatMessage(`games.tictactoe.pieces.${playerNumber}`);

export const getCellLabel = (cell, value, isWinning) =>
  formatMessage(`games.tictactoe.${isWinning ? "winningCell" : "cell"}`, {
    position: formatCellPosition(GRID, cell),
    content: value
      ? getPieceName(value)
      : formatMessage("games.tictactoe.empty"),
  });
