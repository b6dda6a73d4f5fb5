import { INVALID_MOVE } from "boardgame.io/core";

import { advanceCursor, getPoolItem } from "./contentPool";

const FINISH_RESULT_DELAY_MS = 300;
const MISS_RESULT_DELAY_MS = 3400;

export const isLetter = (value) => /^[a-z]$/.test(value);

export const solveWord = (G, points) => {
  G.status = "solved";
  G.score += points;
  G.solvedCount += 1;
};

/**
 * Returns a boardgame.io game that plays words from `pool` until one is missed
 * or the player finishes. `createRound(poolItem)` returns the fields of G for
 * one word, including `answer`. `moves` end a round by calling `solveWord` or by
 * setting `G.status` to "missed". `gameId` locates the summary strings.
 * `missRevealMs` is how long the playfield takes to show a miss.
 */
export const createWordRun = ({
  gameId,
  pool,
  contentCursor,
  createRound,
  moves,
  missRevealMs,
}) => {
  // The cursor advances when a word is drawn, so a restart never repeats it.
  const drawWord = (cursor, wordNumber) => ({
    ...createRound(getPoolItem(pool, cursor)),
    contentCursor: advanceCursor(cursor),
    wordNumber,
    status: "playing",
  });

  const createOutcome = (G, result, summaryName, delays) => ({
    result,
    score: G.score,
    summary: {
      key: `games.${gameId}.summaries.${summaryName}`,
      values: { count: G.solvedCount, answer: G.answer },
    },
    ...delays,
  });

  return {
    undoLimit: 0,
    setup: () => ({
      ...drawWord(contentCursor, 1),
      score: 0,
      solvedCount: 0,
      isFinished: false,
    }),
    moves: {
      ...moves,
      startNextWord: ({ G }) =>
        G.status === "solved"
          ? { ...G, ...drawWord(G.contentCursor, G.wordNumber + 1) }
          : INVALID_MOVE,
      finish: ({ G }) => {
        G.isFinished = true;
      },
    },
    endIf: ({ G }) => {
      if (G.status === "missed") {
        return createOutcome(G, "lose", "missed", {
          feedbackDelayMs: missRevealMs,
          resultDelayMs: missRevealMs + MISS_RESULT_DELAY_MS,
        });
      }
      return G.isFinished
        ? createOutcome(G, "done", "finished", {
            resultDelayMs: FINISH_RESULT_DELAY_MS,
          })
        : undefined;
    },
  };
};
