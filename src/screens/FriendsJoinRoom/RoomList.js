import Button from "../../components/Button";
import Icon from "../../components/Icon";
import PopIn from "../../components/PopIn";
import SpringPressable from "../../components/SpringPressable";
import { COLORS } from "../../constants/colors";
import { findGame } from "../../games/catalog";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";
import GameRow from "../Friends/GameRow";
import Spinner from "../Friends/Spinner";
import StateCard from "../Friends/StateCard";

const RoomButton = ({ room, onJoin }) => {
  const theme = useTheme();
  const game = findGame(room.gameId);
  const roomName = formatMessage("friends.roomName", { name: room.hostName });
  return (
    <PopIn fromScale={0.8}>
      <SpringPressable
        aria-label={formatMessage("friends.join.roomLabel", {
          roomName,
          game: game.title,
        })}
        onPress={() => onJoin(room.roomId)}
      >
        <GameRow
          game={game}
          title={roomName}
          caption={game.title}
          style={theme.outlined}
        >
          <Icon name="forward" color={theme.text} />
        </GameRow>
      </SpringPressable>
    </PopIn>
  );
};

const RoomList = ({ rooms, isSearchTimedOut, onJoin, onLeave }) => {
  if (rooms.length > 0) {
    return (
      <StateCard
        title={formatMessage("friends.join.listTitle")}
        expression="cheering"
        emblemColor={COLORS.green}
      >
        {rooms.map((room) => (
          <RoomButton key={room.roomId} room={room} onJoin={onJoin} />
        ))}
      </StateCard>
    );
  }
  const phase = isSearchTimedOut ? "timedOut" : "searching";
  return (
    <StateCard
      title={formatMessage(`friends.join.${phase}Title`)}
      message={formatMessage(`friends.join.${phase}Message`)}
      expression={isSearchTimedOut ? "sleepy" : "curious"}
      emblemColor={isSearchTimedOut ? COLORS.purple : COLORS.teal}
    >
      <Spinner />
      <Button label={formatMessage("friends.backToLobby")} onPress={onLeave} />
    </StateCard>
  );
};

export default RoomList;
