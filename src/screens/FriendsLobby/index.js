import { useState } from "react";

import { createPermissionCheck } from "../../friends/permissionCheck";
import { formatMessage } from "../../i18n";
import FriendsScreen from "../Friends/FriendsScreen";
import NoWifiCard from "../Friends/NoWifiCard";
import PermissionCard from "../Friends/PermissionCard";
import { useFriendsMachine } from "../Friends/useFriendsMachine";
import { usePlayer } from "../Friends/usePlayer";
import FriendsName from "../FriendsName";
import { navigateBack } from "../navigation";

import LobbyMenu, { FRIENDS_GAMES } from "./LobbyMenu";

const Lobby = ({ playerName }) => {
  const { state, isWifiConnected } = useFriendsMachine((link) =>
    createPermissionCheck({ link })
  );
  const [gameId, setGameId] = useState(FRIENDS_GAMES[0].id);

  const renderContent = () => {
    if (!isWifiConnected) {
      return <NoWifiCard />;
    }
    if (state.isPermissionDenied) {
      return <PermissionCard />;
    }
    return (
      <LobbyMenu
        playerName={playerName}
        gameId={gameId}
        onGameChange={setGameId}
      />
    );
  };

  return (
    <FriendsScreen title={formatMessage("friends.title")} onBack={navigateBack}>
      {renderContent()}
    </FriendsScreen>
  );
};

const FriendsLobby = () => {
  const player = usePlayer();
  return player ? <Lobby playerName={player.name} /> : <FriendsName />;
};

export default FriendsLobby;
