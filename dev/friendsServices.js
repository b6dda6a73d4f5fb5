import uuid from "react-native-uuid";

import { createFakeLan } from "./fakeLanLink";
import { createFakeNetwork } from "./fakeNetwork";

// Longer than the simulated friend's own delay, so its reply comes first.
const REACTION_DELAY_MS = 1500;

/** Returns `lan` with `onMessage` subscribed to every link created through it. */
const observeMessages = (lan, onMessage) => ({
  createLink: () => {
    const link = lan.createLink();
    link.onMessage(onMessage);
    return link;
  },
});

const startFriends = async (
  lan,
  { friend: friendOptions, response, reaction, otherHostNames = [] }
) => {
  const { createSimulatedFriend } = await import("./simulatedFriend");
  const friend = createSimulatedFriend({
    ...friendOptions,
    lan: observeMessages(lan, ({ type }) => {
      if (type === reaction?.messageType) {
        setTimeout(friend[reaction.action], REACTION_DELAY_MS);
      }
    }),
  });
  friend.hostRoom({ response });
  if (otherHostNames.length === 0) {
    friend.joinRoom();
  }
  for (const name of otherHostNames) {
    const player = { playerId: uuid.v4(), name };
    createSimulatedFriend({ lan, player }).hostRoom({ gameId: "tictactoe" });
  }
};

/** Returns the preview's `lanLink` and `network`, for an entry of FRIENDS_SCENARIOS. */
export const createFriendsServices = (scenario = {}) => {
  const lan = createFakeLan();
  const lanLink = lan.createLink();
  lanLink.faults.setPermissionDenied(Boolean(scenario.isPermissionDenied));
  lanLink.faults.setHostingBlocked(Boolean(scenario.isHostingBlocked));
  const network = createFakeNetwork({
    isWifiConnected: scenario.isWifiConnected,
    // Stands in for a player who grants the permission and comes back.
    onOpenSettings: () => lanLink.faults.setPermissionDenied(false),
  });

  // The friend starts with friends mode, so that solo play has no timers of theirs.
  let isFriendPending = scenario.friend !== null;
  const watchWifi = (onChange) => {
    if (isFriendPending) {
      isFriendPending = false;
      startFriends(lan, scenario);
    }
    return network.watchWifi(onChange);
  };

  return { lanLink, network: { ...network, watchWifi } };
};
