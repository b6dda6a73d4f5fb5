import naughtyWords from "naughty-words";

import {
  OFFENSIVE_WORDS,
  UNSUITABLE_WORDS,
} from "../../../scripts/wordListExclusions";
import ACCEPTED_GUESSES from "../../../src/games/FiveLetters/acceptedGuesses.json";
import ANSWERS from "../../../src/games/FiveLetters/answers.json";
import { isAcceptedGuess } from "../../../src/games/FiveLetters/dictionary";

test("there are at least 1,000 distinct answers", () => {
  expect(new Set(ANSWERS).size).toBe(ANSWERS.length);
  expect(ANSWERS.length).toBeGreaterThanOrEqual(1000);
});

test("the search finds each of at least 10,000 accepted guesses", () => {
  const words = ACCEPTED_GUESSES.match(/[a-z]{5}/g);
  expect(words.filter((word) => !isAcceptedGuess(word))).toEqual([]);
  expect(new Set(words).size).toBeGreaterThanOrEqual(10_000);
});

test("five letters that span two stored words are not accepted", () => {
  expect(ACCEPTED_GUESSES).toContain("bouta");
  expect(isAcceptedGuess("bouta")).toBe(false);
});

test("every answer is an accepted guess", () => {
  expect(ANSWERS.filter((word) => !isAcceptedGuess(word))).toEqual([]);
});

test("the only answers that end like a plural or past tense are neither", () => {
  expect(ANSWERS.filter((word) => /([^s]s|ed)$/.test(word)).join(" ")).toBe(
    "atlas bonus breed focus greed minus oasis speed"
  );
});

test("no answer is unsuitable for a child", () => {
  expect(ANSWERS.filter((word) => UNSUITABLE_WORDS.includes(word))).toEqual([]);
});

test("no offensive word is accepted as a guess", () => {
  const blockedWords = [...naughtyWords.en, ...OFFENSIVE_WORDS];
  expect(blockedWords.filter(isAcceptedGuess)).toEqual([]);
});
