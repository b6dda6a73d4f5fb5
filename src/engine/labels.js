import { formatMessage } from "../i18n";

import { getColumn, getRow } from "./grid";

export const formatCellPosition = (grid, cell) =>
  formatMessage("common.cellPosition", {
    row: getRow(grid, cell) + 1,
    column: getColumn(grid, cell) + 1,
  });

/** In a solo game, player 1 is the player and player 2 is the computer. */
export const formatPlayerName = (playerNumber, isSolo) => {
  if (!isSolo) {
    return formatMessage("common.playerNumber", { number: playerNumber });
  }
  return formatMessage(playerNumber === 1 ? "common.you" : "common.computer");
};
