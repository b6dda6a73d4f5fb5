import { createTurnBasedSave } from "../../dev/sampleSaves";
import { createGame } from "../../src/games/Trivia/game";
import { QUESTIONS } from "../../src/games/Trivia/questionPools";
import { listCenters } from "../support/centers";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";

const CURSOR = { seed: 1, index: 0 };

const continueGame = async (app, level, fields) => {
  const options = { level, seed: 1 };
  const game = createGame(options, CURSOR);
  const savedGame = createTurnBasedSave(game, fields, { options });
  await continueSavedGame(app, "trivia", savedGame);
};

const findShownQuestion = async (app) => {
  const text = await app.page.getByTestId("question").textContent();
  return QUESTIONS.find((question) => question.text === text);
};

const findLongest = (texts) =>
  texts.reduce((longest, text) =>
    text.length > longest.length ? text : longest
  );

/** Returns whether every text inside the matches of `locator` lies within its match. */
const hasTextWithinBounds = (locator) =>
  locator.evaluateAll((containers) =>
    containers.every((container) => {
      const outer = container.getBoundingClientRect();
      return [...container.querySelectorAll("[dir]")].every((text) => {
        const inner = text.getBoundingClientRect();
        return (
          inner.top >= outer.top &&
          inner.bottom <= outer.bottom &&
          inner.left >= outer.left &&
          inner.right <= outer.right
        );
      });
    })
  );

const captureAtRest = async (app, stateName) => {
  await app.advanceTime(900);
  await app.captureScreen(`trivia-${stateName}`);
};

test("Trivia Quiz plays level 1 from Game Detail to Result", async ({
  app,
}) => {
  await app.startGame("trivia", { hasFakeClock: true });
  await captureAtRest(app, "start");

  for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
    await expect(
      app.getText(`Question ${questionIndex + 1} of 10`)
    ).toBeVisible();
    const { answer, distractors, explanation } = await findShownQuestion(app);
    await app.tapButton(questionIndex === 3 ? distractors[0] : answer);
    await expect(app.getText(explanation)).toBeVisible();
    if (questionIndex === 3) {
      await captureAtRest(app, "play");
    }
    if (questionIndex < 9) {
      await app.tapButton("Next");
    }
  }
  await captureAtRest(app, "end");
  await app.tapButton("See score");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText("1,260");
  await expect(app.getButton("Next level")).toBeVisible();
  await app.captureScreen("trivia-result");
});

test("acceptance check 8: 12 typed on the keypad is marked correct, and a lone minus costs nothing", async ({
  app,
}) => {
  await continueGame(app, 3, {
    question: {
      topic: "maths",
      text: "7 + 5",
      answer: 12,
      steps: ["7 + 5 = 12"],
    },
  });
  await app.tapButton("Minus");
  await app.tapButton("Check");
  await expect(app.page.getByLabel("0 right out of 0 so far")).toBeVisible();

  for (const keyName of ["Delete", "1", "2"]) {
    await app.tapButton(keyName);
  }
  await app.captureScreen("trivia-maths");
  // The second tap of a double tap must not reach Next, which replaces Check.
  const [checkPoint] = await listCenters(app.getButton("Check"));
  await app.touch.tapPoint(checkPoint);
  await app.touch.tapPoint(checkPoint);

  await expect(app.getText("That's right!")).toBeVisible();
  await expect(app.page.getByLabel("1 right out of 1 so far")).toBeVisible();
  await captureAtRest(app, "maths-correct");
});

test("a new game after a relaunch asks a different question", async ({
  app,
}) => {
  await app.startGame("trivia");
  const firstQuestion = await findShownQuestion(app);

  await app.relaunch("/game/trivia");
  await app.tapButton("Play");

  expect((await findShownQuestion(app)).text).not.toBe(firstQuestion.text);
});

test("the longest question, answers and explanation fit at 320 × 568", async ({
  app,
}) => {
  const allChoices = QUESTIONS.flatMap(({ answer, distractors }) => [
    answer,
    ...distractors,
  ]);
  const answer = findLongest(allChoices);
  const longestWord = findLongest(
    allChoices.flatMap((text) => text.split(" "))
  );
  const question = {
    topic: "history",
    text: findLongest(QUESTIONS.map(({ text }) => text)),
    explanation: findLongest(QUESTIONS.map(({ explanation }) => explanation)),
    answer,
    choices: [answer, longestWord, "Mammoth", "Dodo"],
  };
  await continueGame(app, 29, {
    question,
    response: answer,
    results: Array(7).fill(true),
  });
  await captureAtRest(app, "longest");
  await app.setDevice("small");

  await expect(app.getButton("Next")).toBeInViewport({ ratio: 1 });
  for (const testId of ["host-bubble", "question-card", "choice"]) {
    expect(
      await hasTextWithinBounds(app.page.getByTestId(testId)),
      testId
    ).toBe(true);
  }
});

test("the longest sum and entry fit at 320 × 568", async ({ app }) => {
  await continueGame(app, 30, {
    question: {
      topic: "maths",
      text: "(10 − 16) × 14",
      answer: -84,
      steps: ["10 − 16 = −6", "−6 × 14 = −84"],
    },
    response: -880,
    results: [false],
  });
  await captureAtRest(app, "maths-longest");
  await app.setDevice("small");

  expect(await hasTextWithinBounds(app.page.getByTestId("question-card"))).toBe(
    true
  );
});
