import Board from "./Board";
import { getCellCenter } from "./geometry";
import { getCellLabel, getPieceName } from "./labels";
import Mark from "./Mark";
import * as rules from "./rules";

/** What LineGameView needs to show this game. */
export const BOARD_KIT = {
  rules,
  Board,
  Piece: Mark,
  aspectRatio: 1,
  moveFeedback: "move",
  messageScope: "games.tictactoe",
  getCellCenter,
  getPieceName,
  describeMove: (board, cell) => getCellLabel(cell, board[cell], false),
};
