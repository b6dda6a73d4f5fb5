import { Redirect } from "expo-router";
import { useEffect, useState } from "react";

import KeepAwake from "../../components/KeepAwake";
import Screen from "../../components/Screen";
import { COLORS } from "../../constants/colors";
import { useRenderError } from "../../engine/useRenderError";

import { usePlayer } from "./usePlayer";

/**
 * Shows the default export of `loadRoom()`. The router evaluates every route at
 * launch, and a room imports both games' rules and boards, so it loads on demand.
 */
const RoomLoader = ({ loadRoom, ...roomProps }) => {
  const player = usePlayer();
  const throwInRender = useRenderError();
  const [roomModule, setRoomModule] = useState(null);
  useEffect(() => {
    loadRoom().then(setRoomModule, throwInRender);
  }, [loadRoom, throwInRender]);

  if (!player) {
    return <Redirect href="/friends" />;
  }
  if (!roomModule) {
    return <Screen color={COLORS.teal} />;
  }
  const Room = roomModule.default;
  return (
    <>
      <KeepAwake />
      <Room player={player} {...roomProps} />
    </>
  );
};

export default RoomLoader;
