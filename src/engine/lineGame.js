import { INVALID_MOVE } from "boardgame.io/core";

import { DIFFICULTY_MULTIPLIERS } from "../constants/games";

export const HUMAN_NUMBER = 1;
export const COMPUTER_NUMBER = 2;
export const RECENT_ROUND_COUNT = 5;

// The time that the deciding piece takes to land.
const ROUND_FEEDBACK_DELAY_MS = 300;
const ROUND_RESULT_DELAY_MS = 2200;
const FINISH_RESULT_DELAY_MS = 300;
const SOLO_RESULTS = ["draw", "win", "lose"];

export const getTurnNumber = (ctx) => Number(ctx.currentPlayer) + 1;

const getTwoPlayerOutcome = ({ resultCounts: [, firstWins, secondWins] }) => {
  const leaderNumber = firstWins > secondWins ? 1 : 2;
  const winnerNumber = firstWins === secondWins ? 0 : leaderNumber;
  return {
    result: winnerNumber === 0 ? "draw" : "win",
    score: 0,
    winnerNumber,
    playerScores: [firstWins, secondWins],
  };
};

/**
 * Builds the boardgame.io game of a line game: rounds with the starter
 * alternating, a tally, and a computer as player 2 in solo mode.
 *
 * - `rules` is the game's rules.js.
 * - `selectMove` is its bot.
 * - `getPoints(result, board)` scores a solo round, before the multiplier.
 * - `hasSoloRounds` continues solo play until a loss; without it there is one round.
 * - `getSummary(G, result)` returns the solo outcome's `summary`.
 */
export const createLineGame = (
  { rules, selectMove, getPoints, hasSoloRounds, getSummary },
  { mode, difficulty }
) => {
  const isSolo = mode === "solo";
  const isComputerTurn = (ctx) =>
    isSolo && getTurnNumber(ctx) === COMPUTER_NUMBER;

  const applyTurn = ({ G, ctx, events }, move) => {
    const previousBoard = [...G.board];
    if (!rules.listLegalMoves(previousBoard).includes(move)) {
      return INVALID_MOVE;
    }
    const board = rules.applyMove(previousBoard, move, getTurnNumber(ctx));
    const outcome = rules.getOutcome(board);
    G.board = board;
    G.lastCell = board.findIndex(
      (value, cell) => value !== previousBoard[cell]
    );
    G.roundOutcome = outcome;
    if (outcome) {
      G.resultCounts[outcome.winnerNumber] += 1;
      G.recentWinnerNumbers = [
        ...G.recentWinnerNumbers,
        outcome.winnerNumber,
      ].slice(-RECENT_ROUND_COUNT);
    }
    if (outcome && isSolo) {
      G.score +=
        getPoints(SOLO_RESULTS[outcome.winnerNumber], board) *
        DIFFICULTY_MULTIPLIERS[difficulty];
    }
    events.endTurn();
    return undefined;
  };

  const getSoloOutcome = (G, result) => ({
    result,
    score: G.score,
    summary: getSummary(G, result),
  });

  return {
    playerCount: 2,
    undoLimit: 0,
    disableUndo: true,
    setup: () => ({
      board: rules.createBoard(),
      lastCell: null,
      roundOutcome: null,
      roundNumber: 1,
      // Indexed by winner number; index 0 counts draws.
      resultCounts: [0, 0, 0],
      recentWinnerNumbers: [],
      score: 0,
      isFinished: false,
    }),
    moves: {
      playMove: (context, move) =>
        isComputerTurn(context.ctx) ? INVALID_MOVE : applyTurn(context, move),
      playComputerMove: (context) => {
        if (!isComputerTurn(context.ctx) || context.G.roundOutcome) {
          return INVALID_MOVE;
        }
        const move = selectMove({
          board: [...context.G.board],
          playerNumber: COMPUTER_NUMBER,
          difficulty,
          getRandomNumber: () => context.random.Number(),
        });
        return applyTurn(context, move);
      },
      startNextRound: ({ G, events }) => {
        if (!G.roundOutcome) {
          return INVALID_MOVE;
        }
        events.endTurn({ next: String(G.roundNumber % 2) });
        G.board = rules.createBoard();
        G.lastCell = null;
        G.roundOutcome = null;
        G.roundNumber += 1;
        return undefined;
      },
      finish: ({ G }) => {
        G.isFinished = true;
      },
    },
    endIf: ({ G }) => {
      if (G.isFinished) {
        return {
          ...(isSolo ? getSoloOutcome(G, "done") : getTwoPlayerOutcome(G)),
          resultDelayMs: FINISH_RESULT_DELAY_MS,
        };
      }
      const result = SOLO_RESULTS[G.roundOutcome?.winnerNumber];
      if (isSolo && result && (result === "lose" || !hasSoloRounds)) {
        return {
          ...getSoloOutcome(G, result),
          feedbackDelayMs: ROUND_FEEDBACK_DELAY_MS,
          resultDelayMs: ROUND_RESULT_DELAY_MS,
        };
      }
      return undefined;
    },
  };
};
