import fc from "fast-check";

import { createGameClient } from "../../../src/engine/gameClient";
import {
  canTypeLetter,
  createGame,
  getDraftError,
  getKnownLetters,
  getLetterStates,
  scoreGuess,
} from "../../../src/games/FiveLetters/game";

const WRONG_GUESSES = ["shine", "curly", "balsa", "allot", "bloat", "gloat"];
const STATE_ORDER = [undefined, "absent", "present", "correct"];
// A small alphabet makes repeated letters common.
const wordArbitrary = fc.stringMatching(/^[a-d]{5}$/);

const createClient = (fields) => {
  const game = createGame({}, { seed: 1, index: 0 });
  const setup = () => ({ ...game.setup(), answer: "float", ...fields });
  return createGameClient({ ...game, setup }, 1);
};

const submitWords = (client, words) => {
  for (const word of words) {
    [...word].forEach((letter) => client.moves.typeLetter(letter));
    client.moves.submitGuess();
  }
  return client.getState();
};

const countLetter = (letters, letter) =>
  [...letters].filter((candidate) => candidate === letter).length;

describe("scoreGuess", () => {
  test.each([
    ["balsa", "float", "absent present present absent absent"],
    ["allot", "float", "present correct absent present correct"],
    ["geese", "those", "absent absent absent correct correct"],
    ["speed", "erase", "present absent present present absent"],
    ["float", "float", "correct correct correct correct correct"],
  ])("scores %s against %s", (guess, answer, expected) => {
    expect(scoreGuess(guess, answer)).toEqual(expected.split(" "));
  });

  test("marks a letter as often as both words contain it", () => {
    fc.assert(
      fc.property(wordArbitrary, wordArbitrary, (guess, answer) => {
        const states = scoreGuess(guess, answer);
        const markedLetters = [...guess].filter(
          (_, index) => states[index] !== "absent"
        );
        for (const letter of guess) {
          expect(countLetter(markedLetters, letter)).toBe(
            Math.min(countLetter(guess, letter), countLetter(answer, letter))
          );
        }
      }),
      { seed: 1 }
    );
  });
});

describe("getLetterStates", () => {
  test("gives a repeated letter its highest state", () => {
    expect(getLetterStates(["allot"], "float")).toEqual({
      a: "present",
      l: "correct",
      o: "present",
      t: "correct",
    });
  });

  test("never downgrades a key", () => {
    fc.assert(
      fc.property(
        fc.array(wordArbitrary, { minLength: 1, maxLength: 6 }),
        wordArbitrary,
        (guesses, answer) => {
          const previousStates = getLetterStates(guesses.slice(0, -1), answer);
          const states = getLetterStates(guesses, answer);
          for (const letter of "abcd") {
            expect(STATE_ORDER.indexOf(states[letter])).toBeGreaterThanOrEqual(
              STATE_ORDER.indexOf(previousStates[letter])
            );
          }
        }
      ),
      { seed: 1 }
    );
  });
});

describe("the draft", () => {
  test.each([
    ["flo", "tooShort"],
    ["floaz", "unknown"],
    ["shine", "repeated"],
    ["balsa", null],
  ])("%s has the error %s", (draft, expected) => {
    expect(getDraftError({ draft, guesses: ["shine"] })).toBe(expected);
  });

  test("takes no sixth letter", () => {
    expect(canTypeLetter({ status: "playing", draft: "shine" })).toBe(false);
  });

  test("loses its last letter on delete", () => {
    const client = createClient({ draft: "flo" });
    client.moves.deleteLetter();
    expect(client.getState().G.draft).toBe("fl");
  });

  test("costs no guess when it is an unknown word", () => {
    const G = { answer: "float", guesses: [], draft: "floaz" };
    expect(createGame().moves.submitGuess({ G })).toBe("INVALID_MOVE");
    expect(G).toEqual({ answer: "float", guesses: [], draft: "floaz" });
  });
});

describe("a run", () => {
  test.each([
    [1, 100],
    [2, 80],
    [3, 60],
    [4, 40],
    [5, 20],
  ])("a word solved on guess %i scores %i", (guessCount, expected) => {
    const words = [...WRONG_GUESSES.slice(0, guessCount - 1), "float"];
    expect(submitWords(createClient(), words).G.score).toBe(expected);
  });

  test("a win on the sixth guess is a win", () => {
    const words = [...WRONG_GUESSES.slice(0, 5), "float"];
    const { G, ctx } = submitWords(createClient(), words);
    expect(G).toMatchObject({ status: "solved", score: 10 });
    expect(ctx.gameover).toBeUndefined();
  });

  test("the next word starts with an empty board", () => {
    const client = createClient();
    submitWords(client, ["shine", "float"]);
    client.moves.startNextWord();
    expect(client.getState().G).toMatchObject({ guesses: [], score: 80 });
  });

  test("a miss reveals the word and keeps the points", () => {
    const client = createClient({ score: 140, solvedCount: 2 });
    expect(submitWords(client, WRONG_GUESSES).ctx.gameover).toMatchObject({
      result: "lose",
      score: 140,
      summary: { values: { answer: "float", count: 2 } },
    });
  });
});

test("a key takes no state from a letter that is not yet revealed", () => {
  expect(getLetterStates(["balsa"], "float", 2)).toEqual({
    b: "absent",
    a: "present",
  });
});

test("the known letters are those that any guess placed correctly", () => {
  expect(getKnownLetters(["allot", "frown"], "float")).toEqual([
    "f",
    "l",
    "o",
    null,
    "t",
  ]);
});

test("a miss ends the run at once, and delays its sound until the tiles have flipped", () => {
  const { ctx } = submitWords(createClient(), WRONG_GUESSES);
  expect(ctx.gameover).toMatchObject({ result: "lose", feedbackDelayMs: 1020 });
});
