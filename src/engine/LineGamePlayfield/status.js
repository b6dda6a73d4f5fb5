import { formatMessage } from "../../i18n";
import { COMPUTER_NUMBER, HUMAN_NUMBER } from "../lineGame";
import { hasWinningMove } from "../lines";

const createStatus = (expression, key, values) => ({
  expression,
  message: formatMessage(key, values),
});

const getTwoPlayerStatus = ({ roundOutcome }, turnNumber, scope) => {
  if (!roundOutcome) {
    return createStatus("happy", `${scope}.playerPrompt`, {
      number: turnNumber,
      prompt: formatMessage(`${scope}.prompt`),
    });
  }
  const number = roundOutcome.winnerNumber;
  return number === 0
    ? createStatus("curious", "result.titles.draw")
    : createStatus("cheering", "result.playerWins", { number });
};

const getSoloRoundEndStatus = (G, hasSoloRounds, scope) => {
  const { winnerNumber } = G.roundOutcome;
  if (winnerNumber === COMPUTER_NUMBER) {
    return createStatus("sad", `${scope}.computerWins`);
  }
  if (winnerNumber === 0) {
    const key = hasSoloRounds ? `${scope}.soloDraw` : "result.titles.draw";
    return createStatus("curious", key);
  }
  const count = G.resultCounts[HUMAN_NUMBER];
  const key = count > 1 ? `${scope}.runWins` : "result.titles.win";
  return createStatus("cheering", key, { count });
};

const getHintStatus = (rules, board, scope) => {
  if (hasWinningMove(rules, board, HUMAN_NUMBER)) {
    return createStatus("cheering", `${scope}.winHint`);
  }
  return hasWinningMove(rules, board, COMPUTER_NUMBER)
    ? createStatus("surprised", `${scope}.blockHint`)
    : null;
};

/** Returns what the mascot says about the round; `scope` is the key of the game's strings. */
export const getRoundStatus = ({
  definition,
  options,
  G,
  turnNumber,
  scope,
}) => {
  if (options.mode !== "solo") {
    return getTwoPlayerStatus(G, turnNumber, scope);
  }
  if (G.roundOutcome) {
    return getSoloRoundEndStatus(G, definition.hasSoloRounds, scope);
  }
  if (turnNumber === COMPUTER_NUMBER) {
    return createStatus("curious", `${scope}.computerTurn`);
  }
  const hintStatus =
    options.difficulty === "easy" &&
    getHintStatus(definition.rules, G.board, scope);
  return hintStatus || createStatus("happy", `${scope}.prompt`);
};
