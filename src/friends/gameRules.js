import * as connectFour from "../games/ConnectFour/rules";
import * as ticTacToe from "../games/TicTacToe/rules";

const hasFloatingDisc = (board) =>
  board.some(
    (value, cell) =>
      value !== 0 && board[cell + connectFour.GRID.columnCount] === 0
  );

/** The rules of each friends game; `moveField` names the move on the wire. */
export const GAME_RULES = {
  tictactoe: { ...ticTacToe, moveField: "cell", isLayoutValid: () => true },
  connect4: {
    ...connectFour,
    moveField: "column",
    isLayoutValid: (board) => !hasFloatingDisc(board),
  },
};
