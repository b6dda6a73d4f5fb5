import { INVALID_MOVE } from "boardgame.io/core";

import { DIFFICULTIES } from "../../constants/games";
import { getPoolItem } from "../../engine/contentPool";
import { createGenerator, shuffleItems } from "../../engine/random";

import { QUESTION_POOLS } from "./questionPools";
import { createSum } from "./sums";

export const QUESTION_COUNT = 10;
export const PASS_COUNT = 7;

const MATHS_LEVEL_INTERVAL = 3;
const BASE_POINTS = 100;
const RUN_BONUS_POINTS = 20;
// Difficulty rises with the level and within it, after this many steps of either.
const STEPS_PER_DIFFICULTY = 13;
const RESULT_DELAY_MS = 300;

/** Returns the integer in `text`, which may have surrounding spaces and a leading minus, or null. */
export const parseIntegerAnswer = (text) => {
  const trimmedText = text.trim();
  // Adding 0 turns -0 into 0.
  const value = Number(trimmedText) + 0;
  return /^-?\d+$/.test(trimmedText) && Number.isSafeInteger(value)
    ? value
    : null;
};

export const isMathsLevel = (level) => level % MATHS_LEVEL_INTERVAL === 0;

export const getDifficulty = (level, questionIndex) =>
  DIFFICULTIES[Math.floor((level - 1 + questionIndex) / STEPS_PER_DIFFICULTY)];

export const countCorrect = (results) => results.filter(Boolean).length;

/** Returns the number of consecutive correct answers at the end of `results`. */
export const getRunLength = (results) =>
  results.length - 1 - results.lastIndexOf(false);

/** Returns the points of a correct answer that follows `results`. */
export const getAnswerPoints = (results) =>
  BASE_POINTS + RUN_BONUS_POINTS * getRunLength(results);

/** Advances the cursor of one pool: `G.contentCursor` has an index named for each difficulty. */
const drawChoiceQuestion = (G, level) => {
  const difficulty = getDifficulty(level, G.results.length);
  const { seed, [difficulty]: index = 0 } = G.contentCursor;
  const { topic, text, answer, distractors, explanation } = getPoolItem(
    QUESTION_POOLS[difficulty],
    { seed, index }
  );
  G.contentCursor[difficulty] = index + 1;
  const choices = shuffleItems(G.generator, [answer, ...distractors]);
  return { topic, text, answer, choices, explanation };
};

const drawSumQuestion = (G, level) => ({
  topic: "maths",
  ...createSum(G.generator, level / MATHS_LEVEL_INTERVAL - 1),
});

// A sum can recur by chance, and a pool question where two passes over its pool meet.
const askQuestion = (G, level) => {
  const drawQuestion = isMathsLevel(level)
    ? drawSumQuestion
    : drawChoiceQuestion;
  do {
    G.question = drawQuestion(G, level);
  } while (G.askedTexts.includes(G.question.text));
  G.askedTexts.push(G.question.text);
  G.response = null;
};

const recordResponse = (G, response) => {
  const isCorrect = response === G.question.answer;
  if (isCorrect) {
    G.score += getAnswerPoints(G.results);
  }
  G.results.push(isCorrect);
  G.response = response;
};

/** `G.response` is null until `G.question` is answered; `G.results` has a boolean for each answer. */
export const createGame = ({ level, seed }, contentCursor) => ({
  undoLimit: 0,
  setup: () => {
    const G = {
      generator: createGenerator(seed),
      contentCursor: { ...contentCursor },
      askedTexts: [],
      results: [],
      score: 0,
      isFinished: false,
    };
    askQuestion(G, level);
    return G;
  },
  moves: {
    selectChoice: ({ G }, choice) => {
      if (G.response !== null || !G.question.choices?.includes(choice)) {
        return INVALID_MOVE;
      }
      recordResponse(G, choice);
    },
    submitText: ({ G }, text) => {
      const value = parseIntegerAnswer(text);
      if (G.response !== null || !isMathsLevel(level) || value === null) {
        return INVALID_MOVE;
      }
      recordResponse(G, value);
    },
    advanceQuestion: ({ G }) => {
      if (G.response === null) {
        return INVALID_MOVE;
      }
      if (G.results.length === QUESTION_COUNT) {
        G.isFinished = true;
      } else {
        askQuestion(G, level);
      }
    },
  },
  endIf: ({ G }) => {
    if (!G.isFinished) {
      return undefined;
    }
    const correctCount = countCorrect(G.results);
    const result = correctCount >= PASS_COUNT ? "win" : "lose";
    return {
      result,
      score: G.score,
      summary: {
        key: `games.trivia.summary.${result}`,
        values: { correctCount },
      },
      resultDelayMs: RESULT_DELAY_MS,
    };
  },
});
