import Board from "./Board";
import Disc from "./Disc";
import { getCellPoint, VIEW_HEIGHT, VIEW_WIDTH } from "./geometry";
import { describeMove, getPieceName } from "./labels";
import * as rules from "./rules";

/** What LineGameView needs to show this game. */
export const BOARD_KIT = {
  rules,
  Board,
  Piece: Disc,
  viewSize: { width: VIEW_WIDTH, height: VIEW_HEIGHT },
  moveFeedback: "drop",
  messageScope: "games.connect4",
  getCellPoint,
  getPieceName,
  describeMove,
};
