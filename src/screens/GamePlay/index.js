import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import { findGame } from "../../games/catalog";
import { selectLevelProgress } from "../../store/levelProgress";
import Problem from "../Problem";

import GameRunner from "./GameRunner";
import { parseOptions } from "./options";

const GamePlay = () => {
  const params = useLocalSearchParams();
  const game = findGame(params.gameId);
  const highestUnlocked = useSelector(
    (state) => selectLevelProgress(state, params.gameId).highestUnlocked
  );
  if (!game) {
    return <Problem kind="unknownGame" />;
  }
  const options = parseOptions(game, params, highestUnlocked);
  return options ? (
    <GameRunner key={game.id} game={game} options={options} />
  ) : (
    <Problem kind="lockedLevel" />
  );
};

export default GamePlay;
