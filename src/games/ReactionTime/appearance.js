import { COLORS } from "../../constants/colors";
import { createScopedFormatter, formatScore } from "../../i18n";

import { isRoundWinner, MAX_FALSE_STARTS, TIMEOUT_MS } from "./game";

/** From the fastest to the slowest. Each is one sector of the gauge. */
export const RATINGS = [
  {
    name: "lightning",
    maxMs: 250,
    color: COLORS.green,
    expression: "cheering",
  },
  { name: "quick", maxMs: 350, color: COLORS.yellow, expression: "cheering" },
  { name: "good", maxMs: 500, color: COLORS.orange, expression: "happy" },
  {
    name: "sleepy",
    maxMs: TIMEOUT_MS,
    color: COLORS.coral,
    expression: "sleepy",
  },
];

const formatGameMessage = createScopedFormatter("games.reactiontime");

const getDuelVerdict = (times, playerIndex) => {
  if (isRoundWinner(times, playerIndex)) {
    return { caption: formatGameMessage("duel.won"), expression: "cheering" };
  }
  return isRoundWinner(times, 1 - playerIndex)
    ? { caption: formatGameMessage("duel.lost"), expression: "sad" }
    : { caption: formatGameMessage("duel.tied"), expression: "curious" };
};

const getResultAppearance = (times, playerIndex) => {
  const reactionMs = times[playerIndex];
  const rating = RATINGS.find(({ maxMs }) => reactionMs <= maxMs);
  return {
    emblem: "gauge",
    color: isRoundWinner(times, playerIndex) ? COLORS.yellow : COLORS.blue,
    reactionMs,
    title:
      reactionMs === TIMEOUT_MS
        ? formatGameMessage("tooSlow")
        : formatScore("milliseconds", reactionMs),
    caption: formatGameMessage(`ratings.${rating.name}`),
    expression: rating.expression,
    ...(times.length === 2 && getDuelVerdict(times, playerIndex)),
  };
};

const getFalseStartAppearance = (status, playerIndex) => {
  const { playerIndex: offenderIndex, cause } = status.falseStart;
  const isOffender = offenderIndex === playerIndex;
  const count = MAX_FALSE_STARTS - status.falseStartCounts[offenderIndex];
  return {
    emblem: "triangle",
    color: isOffender ? COLORS.orange : COLORS.blue,
    title: formatGameMessage(`falseStart.${isOffender ? cause : "opponent"}`),
    caption: isOffender
      ? formatGameMessage("falseStart.remaining", { count })
      : formatGameMessage("falseStart.opponentCaption"),
    expression: isOffender ? "dizzy" : "curious",
  };
};

/** Returns the emblem, colour and text that `playerIndex` sees for `status`. */
export const getAppearance = (status, playerIndex) => {
  if (status.phase === "result") {
    return getResultAppearance(status.rounds.at(-1), playerIndex);
  }
  if (status.phase === "falseStart") {
    return getFalseStartAppearance(status, playerIndex);
  }
  const isReady = status.phase === "ready";
  return {
    emblem: isReady ? "stopwatch" : "octagon",
    color: isReady ? COLORS.teal : COLORS.coral,
    title: formatGameMessage(isReady ? "ready" : "wait"),
    caption: formatGameMessage("instruction"),
    expression: isReady ? "happy" : "curious",
  };
};
