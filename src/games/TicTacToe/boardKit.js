import Board from "./Board";
import { getCellPoint, VIEW_HEIGHT, VIEW_WIDTH } from "./geometry";
import { getCellLabel, getPieceName } from "./labels";
import Mark from "./Mark";
import * as rules from "./rules";

/** What LineGameView needs to show this game. */
export const BOARD_KIT = {
  rules,
  Board,
  Piece: Mark,
  viewSize: { width: VIEW_WIDTH, height: VIEW_HEIGHT },
  moveFeedback: "move",
  messageScope: "games.tictactoe",
  getCellPoint,
  getPieceName,
  describeMove: (board, cell) => getCellLabel(cell, board[cell], false),
};
