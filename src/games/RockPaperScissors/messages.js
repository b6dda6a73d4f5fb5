import { createScopedFormatter } from "../../i18n";

import { isMatchOver } from "./game";
import { getWinnerNumber, SHAPES } from "./rules";

export const formatGameMessage = createScopedFormatter(
  "games.rockpaperscissors"
);

const formatRevealBanner = (G, isSolo) => {
  const number = getWinnerNumber(G.picks);
  if (number === 0) {
    return {
      title: formatGameMessage("draw"),
      detail: formatGameMessage("samePicks", {
        shape: formatGameMessage(`shapes.${G.picks[0]}`),
      }),
    };
  }
  const soloWinner = number === 1 ? "you" : "computer";
  const winner = isSolo ? soloWinner : "player";
  const scope = isMatchOver(G) ? "matchWinner" : "roundWinner";
  return {
    title: formatGameMessage(`${scope}.${winner}`, { number }),
    detail: formatGameMessage(`reasons.${G.picks[number - 1]}`),
  };
};

/** Returns the arena's `{ title, detail }`, which depend on `G.picks` only in the "reveal" phase. */
export const formatBanner = (G, isSolo) => {
  if (G.phase === "reveal") {
    return formatRevealBanner(G, isSolo);
  }
  if (G.phase === "countdown") {
    return { title: formatGameMessage(`beats.${SHAPES[G.beatIndex]}`) };
  }
  const bannerName = isSolo ? "soloPick" : G.phase;
  return {
    title: formatGameMessage(`banners.${bannerName}.title`),
    detail: formatGameMessage(`banners.${bannerName}.detail`),
  };
};

/** Returns the screen reader's text for `G`, or null during the countdown. */
export const formatAnnouncement = (G, isSolo) => {
  if (G.phase === "countdown") {
    return null;
  }
  const [firstWinCount, secondWinCount] = G.roundWins;
  return formatGameMessage("announcement", {
    ...formatBanner(G, isSolo),
    firstWinCount,
    secondWinCount,
  });
};
