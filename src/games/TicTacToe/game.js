import { createLineGame } from "../../engine/lineGame";

import { selectCell } from "./bot";
import * as rules from "./rules";

const ROUND_POINTS = { win: 100, draw: 40, lose: 0 };

export const DEFINITION = {
  rules,
  selectMove: selectCell,
  hasSoloRounds: true,
  getPoints: (result) => ROUND_POINTS[result],
  getSummary: ({ resultCounts: [drawCount, winCount] }) => ({
    key: "games.tictactoe.summary",
    values: { winCount, drawCount },
  }),
};

export const createGame = (options) => createLineGame(DEFINITION, options);
