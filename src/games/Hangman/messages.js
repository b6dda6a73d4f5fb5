import { createScopedFormatter } from "../../i18n";

import { getBalloonCount, getRevealedLetters, getWordPoints } from "./game";

export const formatGameMessage = createScopedFormatter("games.hangman");

export const getKeyLabel = (letter, state) =>
  formatGameMessage(`keyLabels.${state ?? "unused"}`, {
    letter: letter.toUpperCase(),
  });

export const getClueLabel = (category) =>
  formatGameMessage("clueLabel", {
    clue: formatGameMessage(`categories.${category}`),
  });

export const getBalloonsLabel = (count) =>
  formatGameMessage("balloonsLeft", { count });

const spellWord = (G) =>
  getRevealedLetters(G)
    .map((letter) => letter?.toUpperCase() ?? formatGameMessage("blank"))
    .join(", ");

const getGuessStatus = (G, repeatedLetter) => {
  if (repeatedLetter) {
    const letter = repeatedLetter.toUpperCase();
    return { title: formatGameMessage("repeated", { letter }) };
  }
  const lastLetter = G.guessedLetters.at(-1);
  if (!lastLetter) {
    const title = formatGameMessage("prompt");
    const details = [getClueLabel(G.category), spellWord(G), title];
    return { title, announcement: details.join(". ") };
  }
  const isHit = G.answer.includes(lastLetter);
  const title = formatGameMessage(isHit ? "hit" : "miss", {
    letter: lastLetter.toUpperCase(),
  });
  const detail = isHit ? spellWord(G) : getBalloonsLabel(getBalloonCount(G));
  return { title, announcement: `${title} ${detail}` };
};

/** Returns the status of `WordRunLayout`. */
export const getStatus = (G, repeatedLetter) => {
  const values = {
    answer: G.answer,
    wordNumber: G.wordNumber,
    points: getWordPoints(G),
  };
  if (G.status === "playing") {
    return {
      ...getGuessStatus(G, repeatedLetter),
      caption: formatGameMessage("pointsAvailable", values),
    };
  }
  return {
    title: formatGameMessage(`${G.status}.title`),
    caption: formatGameMessage(`${G.status}.caption`, values),
    announcement: formatGameMessage(`${G.status}.announcement`, values),
  };
};
