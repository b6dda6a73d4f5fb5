import { useSelector } from "react-redux";

import { selectPreferences } from "../../store/preferences";

/** Returns `{ playerId, name }`, or null until the player has chosen a name. */
export const usePlayer = () => {
  const { playerId, playerName } = useSelector(selectPreferences);
  return playerId && playerName ? { playerId, name: playerName } : null;
};
