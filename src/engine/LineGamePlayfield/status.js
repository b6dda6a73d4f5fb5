import { formatMessage } from "../../i18n";
import { COMPUTER_NUMBER, HUMAN_NUMBER } from "../lineGame";

const createStatus = (expression, key, values) => ({
  expression,
  message: formatMessage(key, values),
});

/** Returns what the mascot says about the round; `scope` is the key of the game's strings. */
export const getRoundStatus = ({ outcome, turnNumber, isSolo, scope }) => {
  if (outcome?.winnerNumber === 0) {
    return createStatus("curious", "result.titles.draw");
  }
  if (!isSolo) {
    return outcome
      ? createStatus("cheering", "result.playerWins", {
          number: outcome.winnerNumber,
        })
      : createStatus("happy", `${scope}.playerPrompt`, {
          number: turnNumber,
          prompt: formatMessage(`${scope}.prompt`),
        });
  }
  if (outcome) {
    return outcome.winnerNumber === HUMAN_NUMBER
      ? createStatus("cheering", "result.titles.win")
      : createStatus("sad", `${scope}.computerWins`);
  }
  return turnNumber === COMPUTER_NUMBER
    ? createStatus("curious", `${scope}.computerTurn`)
    : createStatus("happy", `${scope}.prompt`);
};

export const getPlayerName = (playerNumber, isSolo) => {
  if (!isSolo) {
    return formatMessage("common.playerNumber", { number: playerNumber });
  }
  return formatMessage(
    playerNumber === HUMAN_NUMBER ? "common.you" : "common.computer"
  );
};
