import { createGenerator, getRandomItem } from "../../engine/random";

/** Picks a game that is not in `playedGameIds`, or any game when all are. */
export const selectChallengeGame = (games, playedGameIds, seed) => {
  const unplayedGames = games.filter(({ id }) => !playedGameIds.includes(id));
  return getRandomItem(
    createGenerator(seed),
    unplayedGames.length > 0 ? unplayedGames : games
  );
};
