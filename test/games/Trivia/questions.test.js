import {
  QUESTION_POOLS,
  QUESTIONS,
} from "../../../src/games/Trivia/questionPools";
import { TOPICS } from "../../../src/games/Trivia/topics";
import messages from "../../../src/locales/en/games/trivia";

const listChoices = ({ answer, distractors }) => [answer, ...distractors];

const listFailures = (isValid) =>
  QUESTIONS.filter((question) => !isValid(question)).map(({ text }) => text);

/** Returns the success rate of guessing the choice at `rank` by length, with ties broken at random. */
const getGuessRate = (questions, rank) =>
  questions.reduce((sum, question) => {
    const lengths = listChoices(question)
      .map(({ length }) => length)
      .sort((first, second) => first - second);
    const tieCount = lengths.filter(
      (length) => length === lengths[rank]
    ).length;
    return sum + (lengths[rank] === question.answer.length ? 1 / tieCount : 0);
  }, 0) / questions.length;

test("there are at least 500 questions, and no two have the same text", () => {
  expect(QUESTIONS.length).toBeGreaterThanOrEqual(500);
  expect(new Set(QUESTIONS.map(({ text }) => text)).size).toBe(
    QUESTIONS.length
  );
});

test("every question is in one of the three difficulty pools", () => {
  expect(Object.values(QUESTION_POOLS).flat()).toHaveLength(QUESTIONS.length);
});

test("every question has four different choices", () => {
  expect(
    listFailures(
      (question) =>
        question.distractors.length === 3 &&
        new Set(listChoices(question)).size === 4
    )
  ).toEqual([]);
});

test("every question is followed by a one-line explanation", () => {
  expect(
    listFailures(({ explanation }) => /^.{10,70}$/.test(explanation))
  ).toEqual([]);
});

test("every question and choice is short enough for a small phone", () => {
  expect(
    listFailures(
      (question) =>
        question.text.length <= 70 &&
        listChoices(question).every(({ length }) => length <= 20)
    )
  ).toEqual([]);
});

test("every topic has an emblem and a name", () => {
  expect(
    listFailures(({ topic }) => topic in TOPICS && topic in messages.topics)
  ).toEqual([]);
});

test.each(["easy", "medium", "hard"])(
  "the length of a choice does not reveal the answer in the %s pool",
  (difficulty) => {
    const rates = [0, 1, 2, 3].map((rank) =>
      getGuessRate(QUESTION_POOLS[difficulty], rank)
    );

    expect(Math.min(...rates)).toBeGreaterThan(0.15);
    expect(Math.max(...rates)).toBeLessThan(0.34);
  }
);
