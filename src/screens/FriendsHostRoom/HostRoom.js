import { useEffect } from "react";

import Button from "../../components/Button";
import { COLORS } from "../../constants/colors";
import { createHost } from "../../friends/host";
import { useBackButton } from "../../hooks/useBackButton";
import { useFeedback } from "../../hooks/useFeedback";
import { formatMessage } from "../../i18n";
import FriendsScreen from "../Friends/FriendsScreen";
import GameRow from "../Friends/GameRow";
import { leaveRoom } from "../Friends/leaveRoom";
import NoWifiCard from "../Friends/NoWifiCard";
import Spinner from "../Friends/Spinner";
import StateCard from "../Friends/StateCard";
import { useFriendsMachine } from "../Friends/useFriendsMachine";
import FriendsMatch from "../FriendsMatch";

const RequestCard = ({ host, request: { requestId, guestName } }) => {
  const playFeedback = useFeedback();
  useEffect(() => {
    playFeedback("meow");
  }, [playFeedback, requestId]);
  return (
    <StateCard
      title={formatMessage("friends.host.requestTitle", { name: guestName })}
      message={formatMessage("friends.host.requestMessage")}
      expression="cheering"
      emblemColor={COLORS.green}
    >
      <Button
        label={formatMessage("friends.host.accept")}
        icon="check"
        color={COLORS.yellow}
        onPress={() => host.acceptRequest(requestId)}
      />
      <Button
        label={formatMessage("friends.host.reject")}
        icon="close"
        color={COLORS.coral}
        onPress={() => host.rejectRequest(requestId)}
      />
    </StateCard>
  );
};

const WaitingRoom = ({ host, state, isWifiConnected, player, game }) => {
  const closeRoom = () => leaveRoom(host);
  useBackButton(closeRoom);

  const cancelButton = (
    <Button label={formatMessage("common.cancel")} onPress={closeRoom} />
  );

  const renderContent = () => {
    if (!isWifiConnected) {
      return <NoWifiCard />;
    }
    if (state.request) {
      return <RequestCard host={host} request={state.request} />;
    }
    if (state.status === "failed") {
      return (
        <StateCard
          title={formatMessage("friends.host.failedTitle")}
          message={formatMessage("friends.host.failedMessage")}
          expression="dizzy"
          emblemColor={COLORS.pink}
        >
          <Button
            label={formatMessage("friends.tryAgain")}
            color={COLORS.yellow}
            onPress={host.retry}
          />
          {cancelButton}
        </StateCard>
      );
    }
    return (
      <StateCard
        title={formatMessage("friends.roomName", { name: player.name })}
        message={formatMessage("friends.host.instructions")}
        expression="happy"
      >
        <GameRow
          game={game}
          title={game.title}
          caption={formatMessage("friends.host.waiting")}
        />
        <Spinner />
        {cancelButton}
      </StateCard>
    );
  };

  return (
    <FriendsScreen
      title={formatMessage("friends.host.title")}
      onBack={closeRoom}
    >
      {renderContent()}
    </FriendsScreen>
  );
};

const HostRoom = ({ player, game }) => {
  const { machine, state, isWifiConnected } = useFriendsMachine((link) =>
    createHost({ link, player, gameId: game.id })
  );
  return state.match ? (
    <FriendsMatch machine={machine} status={state.status} match={state.match} />
  ) : (
    <WaitingRoom
      host={machine}
      state={state}
      isWifiConnected={isWifiConnected}
      player={player}
      game={game}
    />
  );
};

export default HostRoom;
