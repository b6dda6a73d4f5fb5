import { createLineGame, HUMAN_NUMBER } from "../../engine/lineGame";

import { selectColumn } from "./bot";
import * as rules from "./rules";

const ROUND_POINTS = { win: 100, draw: 40, lose: 0 };
const POINTS_PER_UNUSED_DISC = 20;
const DISCS_PER_PLAYER = 21;

const countUsedDiscs = (board) =>
  board.filter((value) => value === HUMAN_NUMBER).length;

const getSpeedBonus = (board) =>
  POINTS_PER_UNUSED_DISC * (DISCS_PER_PLAYER - countUsedDiscs(board));

export const DEFINITION = {
  rules,
  selectMove: selectColumn,
  hasSoloRounds: false,
  getPoints: (result, board) =>
    ROUND_POINTS[result] + (result === "win" ? getSpeedBonus(board) : 0),
  getSummary: ({ board }, result) => ({
    key: `games.connect4.summaries.${result}`,
    values: { discCount: countUsedDiscs(board) },
  }),
};

export const createGame = (options) => createLineGame(DEFINITION, options);
