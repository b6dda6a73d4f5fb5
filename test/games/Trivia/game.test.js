import fc from "fast-check";

import { createGameClient } from "../../../src/engine/gameClient";
import { listIndexes } from "../../../src/engine/grid";
import {
  createGame,
  getDifficulty,
  isMathsLevel,
  parseIntegerAnswer,
} from "../../../src/games/Trivia/game";
import {
  QUESTION_POOLS,
  QUESTIONS,
} from "../../../src/games/Trivia/questionPools";

const FIRST_CURSOR = { seed: 1, index: 0 };

const createClient = ({
  level = 1,
  seed = 1,
  cursor = FIRST_CURSOR,
  fields,
}) => {
  const game = createGame({ level, seed }, cursor);
  return createGameClient(
    { ...game, setup: () => ({ ...game.setup(), ...fields }) },
    seed
  );
};

const createTwelveClient = () =>
  createClient({
    level: 3,
    fields: { question: { topic: "maths", text: "7 + 5", answer: 12 } },
  });

const getG = (client) => client.store.getState().G;

const answerQuestion = (client, isCorrect) => {
  const { answer, choices } = getG(client).question;
  if (choices) {
    client.moves.selectChoice(
      choices.find((choice) => (choice === answer) === isCorrect)
    );
  } else {
    client.moves.submitText(String(isCorrect ? answer : answer + 1));
  }
};

/** `pattern` has a "1" for each correct answer and a "0" for each incorrect one. */
const playPattern = (client, pattern) => {
  for (const digit of pattern) {
    answerQuestion(client, digit === "1");
    client.moves.advanceQuestion();
  }
  return client.store.getState();
};

/** Calls the move's function on a copy of `G`, which avoids the client's console error. */
const applyMove = (G, level, moveName, value) => {
  const nextG = structuredClone(G);
  const result = createGame({ level, seed: 1 }, FIRST_CURSOR).moves[moveName](
    { G: nextG },
    value
  );
  return { nextG, result };
};

describe("parseIntegerAnswer", () => {
  test.each([
    ["12 ", 12],
    [" 12", 12],
    ["-7", -7],
    ["007", 7],
    ["-0", 0],
  ])("reads %j as %d", (text, expectedValue) => {
    expect(parseIntegerAnswer(text)).toBe(expectedValue);
  });

  test.each([
    "",
    " ",
    "-",
    "12abc",
    "1 2",
    "--7",
    "7-",
    "1.5",
    "1e3",
    "0x10",
    "9".repeat(20),
  ])("rejects %j", (text) => {
    expect(parseIntegerAnswer(text)).toBeNull();
  });

  test("reads back any integer with spaces around it", () => {
    fc.assert(
      fc.property(fc.integer(), (value) => {
        expect(parseIntegerAnswer(` ${value} `)).toBe(value);
      })
    );
  });
});

describe("maths levels", () => {
  test('acceptance check 8: "12 " is marked correct for the answer 12', () => {
    const client = createTwelveClient();

    client.moves.submitText("12 ");

    expect(getG(client)).toMatchObject({ results: [true], score: 100 });
  });

  test.each(["", "-", "12abc"])("%j costs nothing", (text) => {
    const G = getG(createTwelveClient());

    expect(applyMove(G, 3, "submitText", text)).toEqual({
      nextG: G,
      result: "INVALID_MOVE",
    });
  });

  test("0 counts as an answer", () => {
    const client = createTwelveClient();

    client.moves.submitText("0");

    expect(getG(client)).toMatchObject({ response: 0, results: [false] });
  });

  test("every third level is a maths level", () => {
    expect([1, 2, 3, 4, 5, 6, 29, 30].filter(isMathsLevel)).toEqual([3, 6, 30]);
  });

  test("a maths level uses up no pool question", () => {
    expect(
      playPattern(createClient({ level: 3 }), "111").G.contentCursor
    ).toEqual({ seed: 1, index: 0 });
  });
});

describe("scoring", () => {
  test("each correct answer in a run earns 20 points more", () => {
    expect(playPattern(createClient({}), "111").G.score).toBe(360);
  });

  test("an incorrect answer earns nothing and ends the run", () => {
    expect(playPattern(createClient({}), "1101").G.score).toBe(320);
  });

  test("a question cannot be answered twice", () => {
    const client = createClient({});
    answerQuestion(client, false);
    const G = getG(client);

    expect(applyMove(G, 1, "selectChoice", G.question.answer).result).toBe(
      "INVALID_MOVE"
    );
  });

  test("a question cannot be skipped", () => {
    expect(applyMove(getG(createClient({})), 1, "advanceQuestion").result).toBe(
      "INVALID_MOVE"
    );
  });

  test.each([
    ["0001111111", "win", 1120],
    ["1111110000", "lose", 900],
    ["1111111111", "win", 1900],
  ])("answers %s are a %s with %d points", (pattern, result, score) => {
    expect(playPattern(createClient({}), pattern).ctx.gameover).toMatchObject({
      result,
      score,
    });
  });
});

describe("questions", () => {
  test.each([
    [1, 9, "easy"],
    [10, 0, "easy"],
    [10, 9, "medium"],
    [16, 5, "medium"],
    [29, 0, "hard"],
    [29, 9, "hard"],
  ])(
    "level %d at question index %d is %s",
    (level, questionIndex, expectedDifficulty) => {
      expect(getDifficulty(level, questionIndex)).toBe(expectedDifficulty);
    }
  );

  test("shuffling keeps the right answer right", () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(1, 16, 29), (seed, level) => {
        const client = createClient({ level, seed, cursor: { seed } });
        const { text, choices } = getG(client).question;
        const { answer, distractors } = QUESTIONS.find(
          (question) => question.text === text
        );

        client.moves.selectChoice(answer);

        expect([...choices].sort()).toEqual([answer, ...distractors].sort());
        expect(getG(client).results).toEqual([true]);
      })
    );
  });

  test("the answer appears in each of the four positions", () => {
    const positions = listIndexes(30).map((seed) => {
      const { choices, answer } = getG(createClient({ seed })).question;
      return choices.indexOf(answer);
    });

    expect(new Set(positions)).toEqual(new Set([0, 1, 2, 3]));
  });

  test("no question repeats across games until its pool is used up", () => {
    const poolSize = QUESTION_POOLS.easy.length;
    const askedTexts = [];
    let cursor = FIRST_CURSOR;
    while (askedTexts.length < poolSize) {
      const { G } = playPattern(
        createClient({ seed: askedTexts.length, cursor }),
        "111111111"
      );
      askedTexts.push(...G.askedTexts);
      cursor = JSON.parse(JSON.stringify(G.contentCursor));
    }

    expect(new Set(askedTexts.slice(0, poolSize)).size).toBe(poolSize);
  });

  test("each difficulty has its own index in the cursor", () => {
    const { G } = playPattern(createClient({ level: 10 }), "1111111111");

    expect(G.contentCursor).toMatchObject({ easy: 4, medium: 6 });
  });

  test("any level asks ten different questions, also at the end of a pool", () => {
    const easy = QUESTION_POOLS.easy.length - 5;
    fc.assert(
      fc.property(
        fc.integer(),
        fc.integer({ min: 1, max: 30 }),
        (seed, level) => {
          const { G, ctx } = playPattern(
            createClient({ level, seed, cursor: { seed, easy } }),
            "1111111111"
          );

          expect(new Set(G.askedTexts).size).toBe(10);
          expect(ctx.gameover.result).toBe("win");
        }
      ),
      { numRuns: 15 }
    );
  });
});
