import { createScopedFormatter } from "../../i18n";

import {
  countCorrect,
  getAnswerPoints,
  getRunLength,
  PASS_COUNT,
  QUESTION_COUNT,
} from "./game";
import { formatSigned } from "./sums";

const MIN_CELEBRATED_RUN_LENGTH = 3;

export const formatGameMessage = createScopedFormatter("games.trivia");

const formatGoal = (results) => {
  const count = PASS_COUNT - countCorrect(results);
  const points = getAnswerPoints(results);
  const isReachable = count > 0 && count <= QUESTION_COUNT - results.length;
  return formatGameMessage(isReachable ? "goal" : "worth", { count, points });
};

const formatPraise = (results) => {
  const runLength = getRunLength(results);
  if (countCorrect(results) === PASS_COUNT) {
    return formatGameMessage("passed");
  }
  return formatGameMessage(
    runLength >= MIN_CELEBRATED_RUN_LENGTH ? "run" : "correct",
    { runLength }
  );
};

const formatExplanation = ({ explanation, steps }) =>
  explanation ?? steps.join(formatGameMessage("stepSeparator"));

/** Returns the host's `{ title, detail, expression }`. */
export const getHostReaction = ({ question, response, results }) => {
  if (response === null) {
    return {
      title: formatGameMessage("questionNumber", {
        number: results.length + 1,
      }),
      detail: formatGoal(results),
      expression: results.length === 0 ? "happy" : "curious",
    };
  }
  const isCorrect = results.at(-1);
  return {
    title: isCorrect ? formatPraise(results) : formatGameMessage("incorrect"),
    detail: formatExplanation(question),
    expression: isCorrect ? "cheering" : "surprised",
  };
};

/** Returns the screen reader's text for the current question, or for its result. */
export const formatAnnouncement = (G) => {
  const { text, answer } = G.question;
  const key =
    G.response === null ? "questionAnnouncement" : "resultAnnouncement";
  return formatGameMessage(key, {
    ...getHostReaction(G),
    text,
    answer: typeof answer === "number" ? formatSigned(answer) : answer,
  });
};
