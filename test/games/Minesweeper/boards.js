import { createGameClient } from "../../../src/engine/gameClient";
import { createGame } from "../../../src/games/Minesweeper/game";
import {
  COVERED,
  createValues,
  FLAGGED,
  OPEN,
} from "../../../src/games/Minesweeper/minefield";

const STATUSES = { o: OPEN, F: FLAGGED, f: FLAGGED };

/** Parses rows of "o" (open), "." (covered), "*" (mine), "F" (flagged mine) and "f" (wrong flag). */
export const parseBoard = (rows) => {
  const grid = { columnCount: rows[0].length, rowCount: rows.length };
  const symbols = [...rows.join("")];
  const mineCells = symbols.flatMap((symbol, cell) =>
    "*F".includes(symbol) ? [cell] : []
  );
  return {
    ...grid,
    mineCount: mineCells.length,
    allowsPairs: true,
    values: createValues(grid, mineCells),
    statuses: symbols.map((symbol) => STATUSES[symbol] ?? COVERED),
    moveCount: 0,
  };
};

export const createBoardClient = (rows) =>
  createGameClient(
    { ...createGame({ level: 1, seed: 1 }), setup: () => parseBoard(rows) },
    1
  );

/** Returns the first move that `hint` recommends, as `[moveName, cell]`. */
export const getHintMove = ({ kind, safeCells, mineCells }) =>
  kind === "wrongFlag" || mineCells.length > 0
    ? ["toggleFlag", mineCells[0] ?? safeCells[0]]
    : ["dig", safeCells[0]];
