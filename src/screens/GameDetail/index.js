import { useLocalSearchParams } from "expo-router";

import { findGame } from "../../games/catalog";
import Problem from "../Problem";

import GameSetup from "./GameSetup";

const GameDetail = () => {
  const game = findGame(useLocalSearchParams().gameId);
  return game ? (
    <GameSetup key={game.id} game={game} />
  ) : (
    <Problem kind="unknownGame" />
  );
};

export default GameDetail;
