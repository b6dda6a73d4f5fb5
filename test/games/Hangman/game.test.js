import fc from "fast-check";
import naughtyWords from "naughty-words";

import { createGameClient } from "../../../src/engine/gameClient";
import {
  createGame,
  getBalloonCount,
  getLetterStates,
  getRevealedLetters,
} from "../../../src/games/Hangman/game";
import { WORDS } from "../../../src/games/Hangman/words";
import strings from "../../../src/locales/en/games/hangman";

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

/** Guesses `letters` in order until the word ends. */
const playLetters = (letters, fields) => {
  const game = createGame({}, { seed: 1, index: 0 });
  const setup = () => ({ ...game.setup(), answer: "banana", ...fields });
  const client = createGameClient({ ...game, setup }, 1);
  for (const letter of letters) {
    if (client.getState().G.status === "playing") {
      client.moves.guessLetter(letter);
    }
  }
  return client.getState();
};

describe("a guess", () => {
  test("reveals every occurrence", () => {
    const { G } = playLetters("a");
    expect(getRevealedLetters(G)).toEqual([null, "a", null, "a", null, "a"]);
  });

  test("pops a balloon only if it is wrong", () => {
    expect(getBalloonCount(playLetters("axn").G)).toBe(6);
  });

  test("costs nothing when it is repeated", () => {
    expect(getBalloonCount(playLetters("xxxaa").G)).toBe(6);
  });

  test("marks its key", () => {
    expect(getLetterStates(playLetters("ax").G)).toEqual({
      a: "correct",
      x: "absent",
    });
  });
});

describe("a run", () => {
  test.each([
    ["ban", 70],
    ["xyban", 50],
    ["uvwxyzban", 10],
  ])("the guesses %s score %i", (letters, score) => {
    expect(playLetters(letters).G).toMatchObject({ status: "solved", score });
  });

  test("the seventh miss reveals the word and keeps the points", () => {
    const { ctx } = playLetters("tuvwxyz", { score: 110, solvedCount: 2 });
    expect(ctx.gameover).toMatchObject({
      result: "lose",
      score: 110,
      summary: { values: { answer: "banana", count: 2 } },
    });
  });

  test("every word ends solved with balloons left, or missed with none", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...WORDS),
        fc.shuffledSubarray(ALPHABET, { minLength: 26 }),
        fc.nat(12),
        ({ answer }, letters, prefixLength) => {
          const { G } = playLetters(
            [...letters.slice(0, prefixLength), ...answer],
            { answer }
          );
          const balloonCount = getBalloonCount(G);
          expect(G.status).toBe(balloonCount > 0 ? "solved" : "missed");
          expect(G.score).toBe(balloonCount * 10);
        }
      ),
      { seed: 1, numRuns: 50 }
    );
  });
});

describe("the words", () => {
  const answers = WORDS.map(({ answer }) => answer);

  test("number at least 400, all distinct", () => {
    expect(new Set(answers).size).toBe(answers.length);
    expect(answers.length).toBeGreaterThanOrEqual(400);
  });

  test("have 4 to 10 lowercase letters", () => {
    expect(answers.filter((word) => !/^[a-z]{4,10}$/.test(word))).toEqual([]);
  });

  test("fall into at least 10 categories, each with a clue", () => {
    const categories = [...new Set(WORDS.map(({ category }) => category))];
    expect(categories).toEqual(Object.keys(strings.categories));
    expect(categories.length).toBeGreaterThanOrEqual(10);
  });

  test("include nothing from naughty-words", () => {
    expect(answers.filter((word) => naughtyWords.en.includes(word))).toEqual(
      []
    );
  });
});
