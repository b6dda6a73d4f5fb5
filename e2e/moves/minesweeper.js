import { COVERED, MINE } from "../../src/games/Minesweeper/minefield";
import { tapBoardCell } from "../support/boardCells";

/** Digs the first covered cell without a mine. */
export const playMove = async (app) => {
  const savedGame = await app.readRecord("savedGame.minesweeper");
  const board = savedGame?.state.clientState.G;
  if (!board?.values) {
    await tapBoardCell(app, 0);
    return;
  }
  const safeCell = board.statuses.findIndex(
    (status, cell) => status === COVERED && board.values[cell] !== MINE
  );
  await tapBoardCell(app, safeCell);
};
