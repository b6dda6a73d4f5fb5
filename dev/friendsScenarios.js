/**
 * The network of each friends scenario; docs/friends-mode.md says what each shows.
 *
 * - `friend` holds options of `createSimulatedFriend`, or is null for nobody.
 * - `response` is how the friend's room answers a request.
 * - `reaction` calls the friend's `action` after each `messageType` from the player.
 */
export const FRIENDS_SCENARIOS = {
  friends: {},
  "friends-no-wifi": { isWifiConnected: false },
  "friends-permission-denied": { isPermissionDenied: true },
  "friends-hosting-failed": { isHostingBlocked: true },
  "friends-nobody": { friend: null },
  "friends-many-rooms": { otherHostNames: ["李明", "Maximiliana Rose"] },
  "friends-declined": { response: "decline" },
  "friends-no-answer": { response: "ignore" },
  "friends-room-full": { response: "full" },
  "friends-room-closed": { response: "close" },
  "friends-other-version": { response: "otherVersion" },
  "friends-connection-failed": { response: "refuseConnection" },
  "friends-rematch-offered": {
    reaction: { messageType: "move", action: "requestRematch" },
  },
  "friends-left": { reaction: { messageType: "move", action: "leave" } },
  "friends-left-after-round": {
    friend: { isRematchAccepted: false },
    reaction: { messageType: "rematch", action: "leave" },
  },
  "friends-disconnected": {
    reaction: { messageType: "move", action: "loseLink" },
  },
};
