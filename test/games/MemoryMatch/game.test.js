import fc from "fast-check";

import { createGameClient } from "../../../src/engine/gameClient";
import { listIndexes } from "../../../src/engine/grid";
import {
  canFlip,
  countRemainingPairs,
  createGame,
  getPairCount,
  LEVEL_ROWS,
} from "../../../src/games/MemoryMatch/game";
import { PICTURE_IDS, PICTURES } from "../../../src/games/MemoryMatch/pictures";
import { listSlots } from "../../../src/games/MemoryMatch/slots";
import messages from "../../../src/locales/en/games/memoryMatch";

const LEVELS = listIndexes(LEVEL_ROWS.length).map((index) => index + 1);
const levelArbitrary = fc.constantFrom(...LEVELS);

/** Flips `cardIndexes` on level 2, dealt so that cards 0 and 1, 2 and 3, and so on match. */
const playCards = (mode, cardIndexes) => {
  const game = createGame({ mode, level: 2 });
  const cards = listIndexes(8).map((index) => ({
    pictureId: PICTURE_IDS[Math.floor(index / 2)],
    ownerIndex: null,
  }));
  const setup = (context) => ({ ...game.setup(context), cards });
  const client = createGameClient({ ...game, setup }, 1);
  cardIndexes.forEach((cardIndex) => client.moves.flipCard(cardIndex));
  return { ...client.store.getState(), client };
};

test("the 12 levels grow from 3 to 18 pairs", () => {
  expect(LEVELS.map(getPairCount)).toEqual([
    3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 18,
  ]);
});

test("there are 18 pictures, each with its own drawing and name", () => {
  const drawings = PICTURE_IDS.map((id) => PICTURES[id].layers[0].d);
  const names = PICTURE_IDS.map((id) => messages.pictures[id].toLowerCase());
  expect([new Set(drawings).size, new Set(names).size]).toEqual([18, 18]);
});

test("a deal has each of its pictures exactly twice", () => {
  fc.assert(
    fc.property(fc.integer(), levelArbitrary, (seed, level) => {
      const client = createGameClient(
        createGame({ mode: "solo", level }),
        seed
      );
      const ids = client.store.getState().G.cards.map((card) => card.pictureId);
      const counts = [...new Set(ids)].map(
        (id) => ids.filter((otherId) => otherId === id).length
      );
      expect(counts).toEqual(Array(getPairCount(level)).fill(2));
    }),
    { seed: 1, numRuns: 30 }
  );
});

test("two cards count as one move", () => {
  expect(playCards("solo", [0, 2, 4]).G.score).toBe(1);
});

test("the card that is up, a matched card and an unknown card cannot be flipped", () => {
  const { G } = playCards("solo", [0, 1, 2]);
  expect([0, 2, 3, 8].map((cardIndex) => canFlip(G, cardIndex))).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test("a third card while a mismatch shows leaves only that card up", () => {
  expect(playCards("solo", [0, 2, 4]).G.faceUpIndexes).toEqual([4]);
});

test("a card of the mismatch can start the next move", () => {
  expect(playCards("solo", [0, 2, 0]).G.faceUpIndexes).toEqual([0]);
});

test("hiding a mismatch costs no move", () => {
  const { client } = playCards("solo", [0, 2]);
  client.moves.hideMismatch();
  expect(client.store.getState().G).toMatchObject({
    faceUpIndexes: [],
    score: 1,
  });
});

test("the last pair wins with the move count as the score", () => {
  const { ctx } = playCards("solo", [0, 2, ...listIndexes(8)]);
  expect(ctx.gameover).toMatchObject({ result: "win", score: 5 });
});

describe("two players", () => {
  test("a match earns another turn", () => {
    expect(playCards("local2p", [0, 1]).ctx.currentPlayer).toBe("0");
  });

  test("a mismatch passes the turn", () => {
    expect(playCards("local2p", [0, 2]).ctx.currentPlayer).toBe("1");
  });

  test("the player with more pairs wins", () => {
    const { ctx } = playCards("local2p", [0, 1, 2, 4, 2, 3, 4, 5, 6, 7]);
    expect(ctx.gameover).toMatchObject({
      winnerNumber: 2,
      playerScores: [1, 3],
    });
  });

  test("equal pair counts are a draw", () => {
    const { ctx } = playCards("local2p", [0, 1, 2, 3, 4, 6, 4, 5, 6, 7]);
    expect(ctx.gameover).toMatchObject({ result: "draw", winnerNumber: 0 });
  });
});

test("any taps keep at most two unmatched cards up and match whole pairs", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(7), { minLength: 20 }), (cardIndexes) => {
      const { client } = playCards("local2p", []);
      for (const cardIndex of cardIndexes) {
        if (canFlip(client.store.getState().G, cardIndex)) {
          client.moves.flipCard(cardIndex);
        }
        const { G } = client.store.getState();
        expect(G.faceUpIndexes.length).toBeLessThanOrEqual(2);
        expect(Number.isInteger(countRemainingPairs(G))).toBe(true);
      }
    }),
    { seed: 1, numRuns: 15 }
  );
});

test.each(LEVELS)(
  "level %d fits the smallest phone with 44 pt targets",
  (level) => {
    for (const { box } of listSlots(LEVEL_ROWS[level - 1], 288, 340)) {
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
      expect(box.left + box.width).toBeLessThanOrEqual(288);
      expect(box.top + box.height).toBeLessThanOrEqual(340);
    }
  }
);
