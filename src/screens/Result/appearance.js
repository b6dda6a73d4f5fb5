import { COLORS } from "../../constants/colors";
import { formatMessage, formatScore } from "../../i18n";

const RESULT_APPEARANCES = {
  win: { expression: "cheering", emblemColor: COLORS.green },
  done: { expression: "happy", emblemColor: COLORS.teal },
  draw: { expression: "curious", emblemColor: COLORS.purple },
  lose: { expression: "sad", emblemColor: COLORS.blue },
};

export const isRecord = ({ isNewBest, previousBestValue }) =>
  isNewBest && previousBestValue !== null;

/** Returns the EmblemCard props for `lastResult`. */
export const getCardProps = (game, lastResult) => {
  const { session, winnerNumber, isNewBest } = lastResult;
  if (session.mode !== "solo") {
    return winnerNumber
      ? {
          ...RESULT_APPEARANCES.win,
          title: formatMessage("result.playerWins", { number: winnerNumber }),
        }
      : {
          ...RESULT_APPEARANCES.draw,
          title: formatMessage("result.titles.draw"),
        };
  }
  if (isRecord(lastResult)) {
    return {
      title: formatMessage("result.titles.record"),
      expression: "cheering",
      hasCrown: true,
    };
  }
  const isLevelComplete = game.hasLevels && session.result === "win";
  const hasFirstPoints =
    isNewBest && session.result === "lose" && session.score > 0;
  return {
    ...RESULT_APPEARANCES[hasFirstPoints ? "done" : session.result],
    title: formatMessage(
      `result.titles.${isLevelComplete ? "levelComplete" : session.result}`
    ),
  };
};

const getRemark = (game, lastResult) => {
  const { session, previousBestValue, isNewBest } = lastResult;
  if (isRecord(lastResult)) {
    const difference = Math.abs(session.score - previousBestValue);
    return formatMessage(`result.improvements.${game.scoreUnit}`, {
      difference: formatScore(game.scoreUnit, difference),
    });
  }
  return isNewBest && session.score > 0 && formatMessage("result.firstScore");
};

export const getSubtitle = (game, lastResult) => {
  const { level } = lastResult.session;
  return [
    game.title,
    level && formatMessage("common.levelNumber", { level }),
    getRemark(game, lastResult),
  ]
    .filter(Boolean)
    .join(" · ");
};

/** A lost lower-is-better game has no score worth comparing. */
export const hasScore = (game, session) =>
  game.scoreDirection === "higher" || session.result !== "lose";
