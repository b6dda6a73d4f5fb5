import { Redirect, useLocalSearchParams } from "expo-router";

import { findGame } from "../../games/catalog";
import RoomLoader from "../Friends/RoomLoader";

const loadRoom = () => import("./HostRoom");

const FriendsHostRoom = () => {
  const game = findGame(useLocalSearchParams().gameId);
  return game?.supportsFriends ? (
    <RoomLoader key={game.id} loadRoom={loadRoom} game={game} />
  ) : (
    <Redirect href="/friends" />
  );
};

export default FriendsHostRoom;
