import { router } from "expo-router";

/** `machine.close()` closes the whole link, so it must precede the Lobby's next probe. */
export const leaveRoom = (machine) => {
  machine.close();
  router.dismissTo("/friends");
};
