import { act, screen } from "@testing-library/react-native";

import { createFakeLan } from "../../dev/fakeLanLink";
import { createPreferences } from "../../dev/sampleRecords";
import { createGuest } from "../../src/friends/guest";
import { createHost } from "../../src/friends/host";
import {
  activateControl,
  advanceTime,
  pressControl,
  renderApp,
  setAppState,
} from "../support/renderApp";

const FRIEND = { playerId: "friend-id", name: "Maya" };
const RECORDS = {
  preferences: createPreferences({ playerName: "Leo", playerId: "player-id" }),
};
const DISCOVERY_MS = 600;
const DELIVERY_MS = 100;

/** Renders the app on a fake network, and returns its services with a second phone's link. */
const renderOnLan = async (url = "/friends") => {
  const lan = createFakeLan();
  const lanLink = lan.createLink();
  const services = await renderApp(url, { records: RECORDS, lanLink });
  return { ...services, friendLink: lan.createLink() };
};

/** Runs an action of the other phone and delivers its messages. */
const runFriendAction = async (action, durationMs = DELIVERY_MS) => {
  await act(async () => action());
  await advanceTime(durationMs);
};

const pressAndDeliver = async (label) => {
  await pressControl(label);
  await advanceTime(DELIVERY_MS);
};

/** The app hosts Connect Four, and `friend` has asked to join. */
const receiveRequest = async () => {
  const services = await renderOnLan();
  await pressControl("Connect Four");
  await pressAndDeliver("Host");
  const friend = createGuest({ link: services.friendLink, player: FRIEND });
  await runFriendAction(friend.start, DISCOVERY_MS);
  await runFriendAction(() =>
    friend.joinRoom(friend.getState().rooms[0].roomId)
  );
  return { ...services, friend };
};

/** `friend` hosts Connect Four, and the app has asked to join. */
const sendRequest = async () => {
  const services = await renderOnLan();
  const friend = createHost({
    link: services.friendLink,
    player: FRIEND,
    gameId: "connect4",
  });
  friend.start();
  await pressAndDeliver("Join");
  await pressAndDeliver("Maya's room, Connect Four");
  return { ...services, friend, request: friend.getState().request };
};

const startAsHost = async () => {
  const context = await receiveRequest();
  await pressAndDeliver("Accept");
  return context;
};

const startAsGuest = async () => {
  const context = await sendRequest();
  const { friend, request } = context;
  await runFriendAction(() => friend.acceptRequest(request.requestId));
  return context;
};

const dropDisc = async (columnNumber) => {
  await activateControl(new RegExp(`^Column ${columnNumber},`));
  await advanceTime(DELIVERY_MS);
};

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test("acceptance check 9, host: sees the guest's name, accepts and moves first", async () => {
  const { friend } = await receiveRequest();
  expectText("Maya wants to play!");
  await pressAndDeliver("Accept");
  expectText("Your turn");
  expect(screen.getByLabelText("Column 1, empty")).toBeEnabled();
  expect(friend.getState()).toMatchObject({
    status: "playing",
    match: { gameId: "connect4", friendName: "Leo", isLocalTurn: false },
  });
});

test("acceptance check 9, guest: waits, then sees the board on the host's turn", async () => {
  const { friend, request } = await sendRequest();
  expectText("Waiting for host…");
  expect(request.guestName).toBe("Leo");
  await runFriendAction(() => friend.acceptRequest(request.requestId));
  expectText("It's Maya's turn");
  expect(screen.getByLabelText("Column 1, empty")).toBeDisabled();
});

test("acceptance check 10, host: Reject declines the guest", async () => {
  const { friend } = await receiveRequest();
  await pressAndDeliver("Reject");
  expect(friend.getState().failure).toBe("declined");
  expectText("Waiting for a friend…");
});

test('acceptance check 10, guest: sees "Host declined"', async () => {
  const { friend, request } = await sendRequest();
  await runFriendAction(() => friend.rejectRequest(request.requestId));
  expectText("Host declined");
});

test.each([
  ["host", startAsHost],
  ["guest", startAsGuest],
])(
  'acceptance check 11, %s: sees "Friend disconnected" within 15 s',
  async (_, startMatch) => {
    const { friendLink } = await startMatch();
    await runFriendAction(friendLink.faults.drop, 14_000);
    expect(screen.queryByText("Friend disconnected")).toBeNull();
    await advanceTime(1000);
    expectText("Friend disconnected");
    await pressAndDeliver("Back to lobby");
    expect(screen).toHavePathname("/friends");
  }
);

test("each finished round is one friends session, and sets no best or streak", async () => {
  const { friend, storage } = await startAsHost();
  const playFriendMove = () => runFriendAction(() => friend.playMove(0));
  for (let turn = 0; turn < 4; turn += 1) {
    await dropDisc(4);
    await playFriendMove();
  }
  await pressAndDeliver("Rematch");
  await runFriendAction(friend.requestRematch);
  for (let turn = 0; turn < 4; turn += 1) {
    await playFriendMove();
    await dropDisc(4);
  }
  await runFriendAction(friend.close);

  expect(storage.getRecord("sessions")).toMatchObject([
    { gameId: "connect4", mode: "friends", result: "win" },
    { gameId: "connect4", mode: "friends", result: "lose" },
  ]);
  expect(storage.getRecord("bestScores")).toBeUndefined();
  expect(storage.getRecord("streak")).toBeUndefined();
});

test("Android Back asks before leaving a match, and then tells the friend", async () => {
  const { friend, backButton } = await startAsGuest();
  await backButton.press();
  expectText("Leave the match?");
  expect(friend.getState().status).toBe("playing");
  await pressAndDeliver("Leave");
  expect(friend.getState().status).toBe("friendLeft");
});

test("the Lobby's permission check still works after a room closes", async () => {
  const { lanLink, network } = await renderOnLan();
  await pressAndDeliver("Host");
  lanLink.faults.setPermissionDenied(true);
  await pressAndDeliver("Cancel");
  await pressControl("Settings");
  expect(network.openPermissionSettings).toHaveBeenCalledTimes(1);
});

test("a room is not advertised while the app is in the background", async () => {
  const { friendLink } = await renderOnLan("/friends/host?gameId=tictactoe");
  const friend = createGuest({ link: friendLink, player: FRIEND });
  await setAppState("background");
  await runFriendAction(friend.start, DISCOVERY_MS);
  expect(friend.getState().rooms).toEqual([]);
  await setAppState("active");
  await advanceTime(DISCOVERY_MS);
  expect(friend.getState().rooms).toMatchObject([{ hostName: "Leo" }]);
});

test("the Lobby follows the Wi-Fi connection", async () => {
  const { network } = await renderOnLan();
  await act(async () => network.setWifiConnected(false));
  expectText("Connect to Wi-Fi to play with a friend");
  await act(async () => network.setWifiConnected(true));
  expect(screen.getByLabelText("Host")).toBeOnTheScreen();
});

test.each([
  ["without a name", "/friends/join", {}],
  ["for a solo game", "/friends/host?gameId=snake", RECORDS],
])("a link to a room %s leads to the Lobby", async (_, url, records) => {
  await renderApp(url, { records });
  expect(screen).toHavePathname("/friends");
});

test("solo play opens no socket", async () => {
  const usedNames = [];
  const createSpy = () =>
    new Proxy({}, { get: (_, name) => () => usedNames.push(name) });
  await renderApp("/game/connect4", {
    records: RECORDS,
    lanLink: createSpy(),
    network: createSpy(),
  });
  await pressAndDeliver("Play");
  await dropDisc(4);
  await advanceTime(1000);
  expect(screen.getByLabelText(/^Column .*Yellow$/)).toBeOnTheScreen();
  expect(usedNames).toEqual([]);
});
