import { formatMessage } from "../../i18n";

const RESULT_EXPRESSIONS = { win: "cheering", lose: "sad", draw: "curious" };

const getRoundEndMessage = (match, hasFriendLeft) => {
  const name = match.friendName;
  const result = formatMessage(
    `friends.match.results.${match.outcome.result}`,
    { name }
  );
  if (hasFriendLeft) {
    return formatMessage("friends.match.resultAfterLeaving", { result, name });
  }
  if (match.hasLocalRematchVote) {
    return formatMessage("friends.match.rematchRequested", { name });
  }
  return match.hasFriendRematchVote
    ? formatMessage("friends.match.rematchOffered", { result, name })
    : result;
};

/** Returns what the mascot says about `match`; `scope` is the key of the game's strings. */
export const getMatchStatus = (match, hasFriendLeft, scope) => {
  if (match.outcome) {
    return {
      expression: RESULT_EXPRESSIONS[match.outcome.result],
      message: getRoundEndMessage(match, hasFriendLeft),
    };
  }
  return match.isLocalTurn
    ? { expression: "happy", message: formatMessage(`${scope}.prompt`) }
    : {
        expression: "curious",
        message: formatMessage("friends.match.friendTurn", {
          name: match.friendName,
        }),
      };
};
