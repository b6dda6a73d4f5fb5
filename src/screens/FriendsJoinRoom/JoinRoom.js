import { useEffect } from "react";

import Button from "../../components/Button";
import { COLORS } from "../../constants/colors";
import { createGuest } from "../../friends/guest";
import { useBackButton } from "../../hooks/useBackButton";
import { useFeedback } from "../../hooks/useFeedback";
import { formatMessage } from "../../i18n";
import FriendsScreen from "../Friends/FriendsScreen";
import { leaveRoom } from "../Friends/leaveRoom";
import NoWifiCard from "../Friends/NoWifiCard";
import PermissionCard from "../Friends/PermissionCard";
import Spinner from "../Friends/Spinner";
import StateCard from "../Friends/StateCard";
import { useFriendsMachine } from "../Friends/useFriendsMachine";
import FriendsMatch from "../FriendsMatch";

import RoomList from "./RoomList";

const FAILURE_EXPRESSIONS = {
  declined: "sad",
  roomFull: "surprised",
  roomClosed: "sad",
  requestTimedOut: "sleepy",
  otherVersion: "curious",
  connectionFailed: "dizzy",
};

const FailureCard = ({ failure, hostName, onDismiss }) => {
  const playFeedback = useFeedback();
  useEffect(() => {
    playFeedback("miss");
  }, [playFeedback]);
  const scope = `friends.join.failures.${failure}`;
  return (
    <StateCard
      title={formatMessage(`${scope}.title`)}
      message={formatMessage(`${scope}.message`, { name: hostName })}
      expression={FAILURE_EXPRESSIONS[failure]}
      emblemColor={COLORS.pink}
    >
      <Button
        label={formatMessage("friends.join.backToRooms")}
        color={COLORS.yellow}
        onPress={onDismiss}
      />
    </StateCard>
  );
};

const RoomSearch = ({ guest, state, isWifiConnected }) => {
  const { status, room } = state;
  const closeSearch = () => leaveRoom(guest);
  const handleBack =
    room && isWifiConnected ? guest.returnToRooms : closeSearch;
  useBackButton(handleBack);

  const renderContent = () => {
    if (!isWifiConnected) {
      return <NoWifiCard />;
    }
    if (status === "failed") {
      return (
        <FailureCard
          failure={state.failure}
          hostName={room.hostName}
          onDismiss={guest.returnToRooms}
        />
      );
    }
    if (status === "requesting") {
      return (
        <StateCard
          title={formatMessage("friends.join.requestingTitle")}
          message={formatMessage("friends.join.requestingMessage", {
            name: room.hostName,
          })}
          expression="happy"
        >
          <Spinner />
          <Button
            label={formatMessage("common.cancel")}
            onPress={guest.returnToRooms}
          />
        </StateCard>
      );
    }
    if (state.isPermissionDenied) {
      return <PermissionCard />;
    }
    return (
      <RoomList
        rooms={state.rooms}
        isSearchTimedOut={state.isSearchTimedOut}
        onJoin={guest.joinRoom}
        onLeave={closeSearch}
      />
    );
  };

  return (
    <FriendsScreen
      title={formatMessage("friends.join.title")}
      onBack={handleBack}
    >
      {renderContent()}
    </FriendsScreen>
  );
};

const JoinRoom = ({ player }) => {
  const { machine, state, isWifiConnected } = useFriendsMachine((link) =>
    createGuest({ link, player })
  );
  return state.match ? (
    <FriendsMatch machine={machine} status={state.status} match={state.match} />
  ) : (
    <RoomSearch
      guest={machine}
      state={state}
      isWifiConnected={isWifiConnected}
    />
  );
};

export default JoinRoom;
