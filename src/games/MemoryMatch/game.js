import { INVALID_MOVE } from "boardgame.io/core";

import { PICTURE_IDS } from "./pictures";

/**
 * The number of cards in each row, by level. The arrangement is the same on
 * every screen, so that rotating a tablet moves no card.
 */
export const LEVEL_ROWS = [
  [2, 2, 2],
  [3, 2, 3],
  [2, 3, 3, 2],
  [3, 3, 3, 3],
  [3, 4, 4, 3],
  [4, 4, 4, 4],
  [3, 4, 4, 4, 3],
  [4, 4, 4, 4, 4],
  [4, 4, 4, 4, 4, 4],
  [4, 5, 5, 5, 5, 4],
  [5, 5, 5, 5, 5, 5],
  [4, 5, 6, 6, 6, 5, 4],
];

// The last card flips and bounces before the finished board is at rest.
const RESULT_DELAY_MS = 1700;

export const getPairCount = (level) =>
  LEVEL_ROWS[level - 1].reduce((sum, cardCount) => sum + cardCount) / 2;

export const isMismatchShown = (G) => G.faceUpIndexes.length === 2;

/** Any unmatched card can start a move, even one of a mismatch that still shows. */
export const canFlip = (G, cardIndex) =>
  G.cards[cardIndex]?.ownerIndex === null &&
  (isMismatchShown(G) || !G.faceUpIndexes.includes(cardIndex));

export const countPairs = (G, ownerIndex) =>
  G.cards.filter((card) => card.ownerIndex === ownerIndex).length / 2;

export const countRemainingPairs = (G) => countPairs(G, null);

const flipCard = ({ G, ctx, events }, cardIndex) => {
  if (!canFlip(G, cardIndex)) {
    return INVALID_MOVE;
  }
  if (G.faceUpIndexes.length !== 1) {
    G.faceUpIndexes = [cardIndex];
    return undefined;
  }
  const firstCard = G.cards[G.faceUpIndexes[0]];
  const secondCard = G.cards[cardIndex];
  G.score += 1;
  if (firstCard.pictureId === secondCard.pictureId) {
    firstCard.ownerIndex = ctx.playOrderPos;
    secondCard.ownerIndex = ctx.playOrderPos;
    G.faceUpIndexes = [];
    G.matchStreak += 1;
  } else {
    G.faceUpIndexes.push(cardIndex);
    G.matchStreak = 0;
    events.endTurn();
  }
  return undefined;
};

const getTwoPlayerOutcome = (G) => {
  const playerScores = [countPairs(G, 0), countPairs(G, 1)];
  const lead = playerScores[0] - playerScores[1];
  const leaderNumber = lead > 0 ? 1 : 2;
  return {
    result: lead === 0 ? "draw" : "done",
    score: G.score,
    winnerNumber: lead === 0 ? 0 : leaderNumber,
    playerScores,
    resultDelayMs: RESULT_DELAY_MS,
  };
};

/** `G.score` counts moves of two cards. `faceUpIndexes` omits matched cards. */
export const createGame = ({ mode, level }) => ({
  playerCount: mode === "solo" ? 1 : 2,
  undoLimit: 0,
  setup: ({ random }) => {
    const pictureIds = random
      .Shuffle(PICTURE_IDS)
      .slice(0, getPairCount(level));
    return {
      cards: random
        .Shuffle([...pictureIds, ...pictureIds])
        .map((pictureId) => ({ pictureId, ownerIndex: null })),
      faceUpIndexes: [],
      matchStreak: 0,
      score: 0,
    };
  },
  moves: {
    flipCard,
    hideMismatch: ({ G }) =>
      isMismatchShown(G) ? { ...G, faceUpIndexes: [] } : INVALID_MOVE,
  },
  endIf: ({ G }) => {
    if (countRemainingPairs(G) > 0) {
      return undefined;
    }
    if (mode !== "solo") {
      return getTwoPlayerOutcome(G);
    }
    return {
      result: "win",
      score: G.score,
      resultDelayMs: RESULT_DELAY_MS,
      summary: {
        key: "games.memorymatch.summary",
        values: { count: getPairCount(level) },
      },
    };
  },
});
