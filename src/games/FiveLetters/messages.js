import { isLetter } from "../../engine/wordRun";
import { createScopedFormatter } from "../../i18n";

import { WORD_LENGTH } from "./dictionary";
import { GUESS_POINTS, MAX_GUESS_COUNT, scoreGuess } from "./game";

export const formatGameMessage = createScopedFormatter("games.fiveletters");

export const getLetterLabel = (letter, state) =>
  state
    ? formatGameMessage("letterLabel", {
        letter: letter.toUpperCase(),
        state: formatGameMessage(`states.${state}`),
      })
    : letter.toUpperCase();

export const getKeyLabel = (name, state) =>
  isLetter(name) ? getLetterLabel(name, state) : formatGameMessage(name);

const listLetterLabels = (guess, answer) =>
  scoreGuess(guess, answer).map((state, index) =>
    getLetterLabel(guess[index], state)
  );

const getRoundEndStatus = ({ status, guesses, answer, wordNumber }) => {
  const guessIndex = guesses.length - 1;
  if (status === "missed") {
    return {
      title: formatGameMessage("missed"),
      caption: formatGameMessage("wordNumber", { wordNumber }),
      announcement: formatGameMessage("missedAnnouncement", { answer }),
    };
  }
  const points = GUESS_POINTS[guessIndex];
  return {
    title: formatGameMessage("praise")[guessIndex],
    caption: formatGameMessage("pointsWon", { wordNumber, points }),
    announcement: formatGameMessage("solvedAnnouncement", { answer, points }),
  };
};

/** Returns the status of `WordRunLayout`, which tells nothing beyond `revealedCount` guesses. */
export const getStatus = (G, revealedCount, draftError) => {
  if (G.status !== "playing" && revealedCount === G.guesses.length) {
    return getRoundEndStatus(G);
  }
  const caption = formatGameMessage("pointsAvailable", {
    wordNumber: G.wordNumber,
    points: GUESS_POINTS[revealedCount],
  });
  if (draftError) {
    return { title: formatGameMessage(`errors.${draftError}`), caption };
  }
  if (G.draft.length === WORD_LENGTH) {
    return {
      title: formatGameMessage("submitPrompt"),
      caption,
      announcement: formatGameMessage("submitAnnouncement", { draft: G.draft }),
    };
  }
  const title =
    revealedCount === 0
      ? formatGameMessage("prompt")
      : formatGameMessage("guessNumber", {
          guessNumber: revealedCount + 1,
          guessCount: MAX_GUESS_COUNT,
        });
  if (G.draft || revealedCount < G.guesses.length) {
    return { title, caption, announcement: "" };
  }
  const letterLabels = listLetterLabels(G.guesses.at(-1) ?? "", G.answer);
  return { title, caption, announcement: [...letterLabels, title].join(". ") };
};
