const normalizeText = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

/** Filters by title, ignoring case, accents, spaces and punctuation, and by `category` unless it is null. */
export const filterGames = (games, query, category) => {
  const normalizedQuery = normalizeText(query);
  return games.filter(
    (game) =>
      (category === null || game.category === category) &&
      normalizeText(game.title).includes(normalizedQuery)
  );
};
