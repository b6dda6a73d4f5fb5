import { INVALID_MOVE } from "boardgame.io/core";

import { DIFFICULTY_MULTIPLIERS } from "../../constants/games";

import { selectShape } from "./bot";
import { getWinnerNumber, SHAPES } from "./rules";

export const WINS_PER_MATCH = 3;
const BEAT_COUNT = 3;

const ROUND_POINTS = 10;
const MATCH_POINTS = 50;
const MAX_HISTORY_LENGTH = 30;
const RESULT_DELAY_MS = 2200;

export const isMatchOver = (G) => G.roundWins.includes(WINS_PER_MATCH);

/** In solo play the next pick also starts the next round. */
export const canPick = (G, mode) =>
  G.phase === "firstPick" ||
  G.phase === "secondPick" ||
  (G.phase === "reveal" && mode === "solo");

const resetRound = (G) => {
  if (isMatchOver(G)) {
    G.roundWins = [0, 0];
    G.matchNumber += 1;
  }
  G.phase = "firstPick";
  G.picks = [];
  G.beatIndex = 0;
};

const getSoloOutcome = (G) => ({
  result: "lose",
  score: G.score,
  summary: {
    key: "games.rockpaperscissors.summary",
    values: { count: G.matchNumber - 1 },
  },
});

const getTwoPlayerOutcome = (G) => ({
  result: "win",
  winnerNumber: getWinnerNumber(G.picks),
  playerScores: G.roundWins,
});

/**
 * `G.phase` runs "firstPick", then for two players "handover" and "secondPick",
 * then "countdown" and "reveal". `G.computerPick` is set before the player picks.
 */
export const createGame = ({ mode, difficulty }) => {
  const isSolo = mode === "solo";

  const selectComputerPick = (history, random) =>
    selectShape({ history, difficulty, getRandomNumber: random.Number });

  const revealPicks = (G, random) => {
    const winnerNumber = getWinnerNumber(G.picks);
    G.phase = "reveal";
    if (winnerNumber > 0) {
      G.roundWins[winnerNumber - 1] += 1;
    }
    if (!isSolo) {
      return;
    }
    if (winnerNumber === 1) {
      const points = ROUND_POINTS + (isMatchOver(G) ? MATCH_POINTS : 0);
      G.score += points * DIFFICULTY_MULTIPLIERS[difficulty];
    }
    G.history = [...G.history, G.picks[0]].slice(-MAX_HISTORY_LENGTH);
    G.computerPick = selectComputerPick(G.history, random);
  };

  return {
    undoLimit: 0,
    setup: ({ random }) => ({
      phase: "firstPick",
      picks: [],
      beatIndex: 0,
      roundWins: [0, 0],
      matchNumber: 1,
      ...(isSolo && {
        score: 0,
        history: [],
        computerPick: selectComputerPick([], random),
      }),
    }),
    moves: {
      pickShape: ({ G }, shape) => {
        if (!canPick(G, mode) || !SHAPES.includes(shape)) {
          return INVALID_MOVE;
        }
        if (G.phase === "reveal") {
          resetRound(G);
        }
        G.picks.push(shape);
        if (isSolo) {
          G.picks.push(G.computerPick);
        }
        G.phase = G.picks.length === 2 ? "countdown" : "handover";
      },
      confirmHandover: ({ G }) => {
        if (G.phase !== "handover") {
          return INVALID_MOVE;
        }
        G.phase = "secondPick";
      },
      advanceCountdown: ({ G, random }) => {
        if (G.phase !== "countdown") {
          return INVALID_MOVE;
        }
        G.beatIndex += 1;
        if (G.beatIndex === BEAT_COUNT) {
          revealPicks(G, random);
        }
      },
      startRound: ({ G }) => {
        if (G.phase !== "reveal") {
          return INVALID_MOVE;
        }
        resetRound(G);
      },
    },
    endIf: ({ G }) => {
      const isOver = isSolo
        ? G.roundWins[1] === WINS_PER_MATCH
        : isMatchOver(G);
      if (!isOver) {
        return undefined;
      }
      const outcome = isSolo ? getSoloOutcome(G) : getTwoPlayerOutcome(G);
      return { ...outcome, resultDelayMs: RESULT_DELAY_MS };
    },
  };
};
