import { createFakeLan } from "../../dev/fakeLanLink";
import { createSimulatedFriend } from "../../dev/simulatedFriend";

import {
  acceptGuest,
  advanceTime,
  joinFirstRoom,
  startGuest,
  startHost,
} from "./support/roomHelpers";

let lan, friend;

const joinFriend = (response) => {
  friend.hostRoom({ gameId: "tictactoe", response });
  const guest = startGuest(lan);
  joinFirstRoom(guest);
  advanceTime(2000);
  return guest;
};

const playCells = (machine, cells) =>
  cells.forEach((cell) => {
    machine.playMove(cell);
    advanceTime(2000);
  });

beforeEach(() => {
  jest.useFakeTimers();
  lan = createFakeLan();
  friend = createSimulatedFriend({ lan, preferredMoves: [6, 7, 8] });
});

afterEach(() => jest.clearAllTimers());

it.each([
  ["decline", "declined"],
  ["close", "roomClosed"],
  ["full", "roomFull"],
  ["otherVersion", "otherVersion"],
  ["refuseConnection", "connectionFailed"],
  ["ignore", "requestTimedOut"],
])("answers a request with %s", (response, failure) => {
  const guest = joinFriend(response);
  advanceTime(60_000);
  expect(guest.getState().failure).toBe(failure);
});

it("plays its preferred moves", () => {
  const guest = joinFriend("accept");
  playCells(guest, [0, 1]);
  expect(guest.getState().match.board).toEqual([2, 2, 0, 0, 0, 0, 1, 1, 1]);
});

it("accepts a rematch", () => {
  const guest = joinFriend("accept");
  playCells(guest, [0, 1]);
  guest.requestRematch();
  advanceTime(2000);
  expect(guest.getState().match.roundNumber).toBe(2);
});

it("asks for a rematch on command", () => {
  const guest = joinFriend("accept");
  playCells(guest, [0, 1]);
  friend.requestRematch();
  advanceTime(100);
  expect(guest.getState().match.hasFriendRematchVote).toBe(true);
});

it.each([
  ["leave", "friendLeft"],
  ["loseLink", "disconnected"],
  ["severLink", "disconnected"],
])("ends the match on %s", (command, status) => {
  const guest = joinFriend("accept");
  friend[command]();
  advanceTime(15_000);
  expect(guest.getState().status).toBe(status);
});

it("hosts again after the player leaves", () => {
  joinFriend("accept").close();
  advanceTime(2000);
  expect(startGuest(lan).getState().rooms).toHaveLength(1);
});

it("joins the player's room and not its own", () => {
  friend.hostRoom();
  friend.joinRoom();
  advanceTime(5000);
  const host = startHost(lan);
  advanceTime(2000);
  acceptGuest(host);
  playCells(host, [0]);
  expect(host.getState().match).toMatchObject({
    friendName: "Maya",
    lastCell: 6,
  });
});

it("leaves no timer once stopped", () => {
  const guest = joinFriend("full");
  friend.stop();
  guest.close();
  expect(jest.getTimerCount()).toBe(0);
});
