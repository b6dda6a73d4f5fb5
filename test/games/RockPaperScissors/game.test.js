import fc from "fast-check";

import { createGameClient } from "../../../src/engine/gameClient";
import { canPick, createGame } from "../../../src/games/RockPaperScissors/game";
import { formatAnnouncement } from "../../../src/games/RockPaperScissors/messages";
import {
  getCounterShape,
  getWinnerNumber,
  SHAPES,
} from "../../../src/games/RockPaperScissors/rules";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en" }],
}));

// The player's pick for a win, a draw and a loss against the computer's shape.
const PICKERS = {
  W: getCounterShape,
  D: (shape) => shape,
  L: (shape) => getCounterShape(getCounterShape(shape)),
};

const createClient = ({
  mode = "solo",
  difficulty = "easy",
  seed = 1,
  savedState,
} = {}) => createGameClient(createGame({ mode, difficulty }), seed, savedState);

const getG = (client) => client.store.getState().G;

const finishCountdown = (client) => {
  while (getG(client).phase === "countdown") {
    client.moves.advanceCountdown();
  }
};

/** `pattern` has one key of PICKERS for each round. */
const playSolo = (client, pattern) => {
  for (const letter of pattern) {
    client.moves.pickShape(PICKERS[letter](getG(client).computerPick));
    finishCountdown(client);
  }
  return client.store.getState();
};

const playTwoPlayerRound = (client, firstPick, secondPick) => {
  if (getG(client).phase === "reveal") {
    client.moves.startRound();
  }
  client.moves.pickShape(firstPick);
  client.moves.confirmHandover();
  client.moves.pickShape(secondPick);
  finishCountdown(client);
};

test.each([
  ["rock", "scissors"],
  ["scissors", "paper"],
  ["paper", "rock"],
])("%s beats %s for either player", (winningShape, losingShape) => {
  expect(getWinnerNumber([winningShape, losingShape])).toBe(1);
  expect(getWinnerNumber([losingShape, winningShape])).toBe(2);
});

describe("solo", () => {
  test("a draw is neither a win nor a loss", () => {
    const { G, ctx } = playSolo(createClient(), "DDDD");

    expect(G).toMatchObject({ roundWins: [0, 0], score: 0 });
    expect(ctx.gameover).toBeUndefined();
  });

  test("the reveal comes on the third beat, and no pick is accepted before it", () => {
    const client = createClient();
    client.moves.pickShape("rock");
    client.moves.advanceCountdown();
    client.moves.advanceCountdown();
    expect(canPick(getG(client), "solo")).toBe(false);

    client.moves.advanceCountdown();

    expect(getG(client).phase).toBe("reveal");
  });

  test.each([
    ["easy", 80],
    ["medium", 160],
    ["hard", 240],
  ])(
    "three rounds and the match score on %s %d points",
    (difficulty, expectedScore) => {
      expect(playSolo(createClient({ difficulty }), "WLWLW").G.score).toBe(
        expectedScore
      );
    }
  );

  test("a won match leads to the next, from no round wins", () => {
    expect(playSolo(createClient(), "WLWWD").G).toMatchObject({
      matchNumber: 2,
      roundWins: [0, 0],
    });
  });

  test("a lost match ends the game and keeps the points", () => {
    expect(playSolo(createClient(), "WWWWLLL").ctx.gameover).toMatchObject({
      result: "lose",
      score: 90,
      summary: { values: { count: 1 } },
    });
  });

  test("the computer commits before the player, and a resumed game keeps its pick", () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(...SHAPES), (seed, shape) => {
        const state = playSolo(
          createClient({ difficulty: "hard", seed }),
          "WDL"
        );
        const client = createClient({
          difficulty: "hard",
          savedState: JSON.parse(JSON.stringify(state)),
        });

        client.moves.pickShape(shape);

        expect(getG(client).picks).toEqual([shape, state.G.computerPick]);
      }),
      { numRuns: 30 }
    );
  });

  test("a long game keeps only the last 30 picks", () => {
    expect(playSolo(createClient(), "W".repeat(40)).G.history).toHaveLength(30);
  });
});

describe("two players", () => {
  test("the second player cannot pick until the phone is handed over", () => {
    const client = createClient({ mode: "local2p" });

    client.moves.pickShape("rock");

    expect(canPick(getG(client), "local2p")).toBe(false);
  });

  test.each(SHAPES)("a first pick of %s is not announced", (shape) => {
    const client = createClient({ mode: "local2p" });
    client.moves.pickShape(shape);
    expect(formatAnnouncement(getG(client), false)).toBe(
      "Pass the phone to Player 2! Player 1's pick is safe in my pocket. 0 to 0."
    );

    client.moves.confirmHandover();

    expect(formatAnnouncement(getG(client), false)).toBe(
      "Player 2, your pick! Player 1 has picked. 0 to 0."
    );
  });

  test("the first to three rounds wins", () => {
    const client = createClient({ mode: "local2p" });

    for (const secondPick of ["paper", "scissors", "rock", "paper", "paper"]) {
      playTwoPlayerRound(client, "rock", secondPick);
    }

    expect(client.store.getState().ctx.gameover).toMatchObject({
      winnerNumber: 2,
      playerScores: [1, 3],
    });
  });
});
