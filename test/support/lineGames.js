import { createGameClient } from "../../src/engine/gameClient";
import { createLineGame } from "../../src/engine/lineGame";
import { createGenerator, getRandomNumber } from "../../src/engine/random";

export const createRandomSource = (seed) => {
  const generator = createGenerator(seed);
  return () => getRandomNumber(generator);
};

/** Returns the board after `moves`, which alternate from player 1. */
export const playMoves = (rules, moves) =>
  moves.reduce(
    (board, move, index) => rules.applyMove(board, move, 1 + (index % 2)),
    rules.createBoard()
  );

/**
 * Starts a game whose computer plays the moves given to `playRound`, which
 * takes both sides' moves in order and returns `{ G, ctx }`.
 */
export const startScriptedGame = (definition, options) => {
  let nextMove = null;
  const client = createGameClient(
    createLineGame({ ...definition, selectMove: () => nextMove }, options),
    1
  );
  const { getState } = client.store;
  const playRound = (moves) => {
    for (nextMove of moves) {
      if (options.mode === "solo" && getState().ctx.currentPlayer === "1") {
        client.moves.playComputerMove();
      } else {
        client.moves.playMove(nextMove);
      }
    }
    return getState();
  };
  return { moves: client.moves, getState, playRound };
};

/** Plays `selectors[0]` as player 1 against `selectors[1]`; returns the winner number. */
export const playBotGame = (rules, selectors, seed) => {
  const getSeededNumber = createRandomSource(seed);
  let board = rules.createBoard();
  for (let index = 0; !rules.getOutcome(board); index = 1 - index) {
    const playerNumber = index + 1;
    const move = selectors[index]({
      board,
      playerNumber,
      getRandomNumber: getSeededNumber,
    });
    board = rules.applyMove(board, move, playerNumber);
  }
  return rules.getOutcome(board).winnerNumber;
};
