import { INVALID_MOVE } from "boardgame.io/core";

import { generateValues } from "./generator";
import { LEVELS } from "./levels";
import {
  COVERED,
  FLAGGED,
  getFlagSurplus,
  hasOpenMine,
  isCleared,
  listCells,
  listNeighborsWithStatus,
  OPEN,
  openCells,
} from "./minefield";

const WIN_RESULT_DELAY_MS = 1800;
const LOSS_RESULT_DELAY_MS = 2800;

/**
 * Lists the cells that digging at `cell` opens directly: itself if covered, or
 * the covered neighbours of a number that has exactly that many flags.
 */
export const listDigTargets = (board, cell) => {
  if (board.statuses[cell] === COVERED) {
    return [cell];
  }
  return board.statuses[cell] === OPEN && getFlagSurplus(board, cell) === 0
    ? listNeighborsWithStatus(board, cell, COVERED)
    : [];
};

const canToggleFlag = (board, cell) =>
  [COVERED, FLAGGED].includes(board.statuses[cell]);

export const createGame = ({ level, seed }) => {
  const levelSettings = LEVELS[level - 1];
  return {
    undoLimit: 0,
    setup: () => ({
      ...levelSettings,
      values: null,
      statuses: listCells(levelSettings).map(() => COVERED),
      moveCount: 0,
    }),
    moves: {
      dig: ({ G }, cell) => {
        const targetCells = listDigTargets(G, cell);
        if (targetCells.length === 0) {
          return INVALID_MOVE;
        }
        G.values ??= generateValues(levelSettings, cell, seed);
        openCells(G, targetCells);
        G.moveCount += 1;
      },
      toggleFlag: ({ G }, cell) => {
        if (!canToggleFlag(G, cell)) {
          return INVALID_MOVE;
        }
        G.statuses[cell] = G.statuses[cell] === FLAGGED ? COVERED : FLAGGED;
        G.moveCount += 1;
      },
    },
    endIf: ({ G }) => {
      if (hasOpenMine(G)) {
        return {
          result: "lose",
          summary: { key: "games.minesweeper.lossSummary" },
          resultDelayMs: LOSS_RESULT_DELAY_MS,
        };
      }
      if (isCleared(G)) {
        return {
          result: "win",
          summary: {
            key: "games.minesweeper.winSummary",
            values: { mineCount: G.mineCount },
          },
          resultDelayMs: WIN_RESULT_DELAY_MS,
        };
      }
      return undefined;
    },
  };
};
