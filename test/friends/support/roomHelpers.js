import { createFakeLan } from "../../../dev/fakeLanLink";
import { createGuest } from "../../../src/friends/guest";
import { createHost } from "../../../src/friends/host";

export const ANA = { playerId: "ana-id", name: "Ana" };
const BEN = { playerId: "ben-id", name: "Ben" };
export const CARA = { playerId: "cara-id", name: "Cara" };

export const advanceTime = (durationMs) => jest.advanceTimersByTime(durationMs);

/** Long enough for an exchange of messages on the fake network. */
export const deliverMessages = () => advanceTime(100);

/** Moves the clock without running timers, as a suspended app sees it. */
export const skipTime = (durationMs) =>
  jest.setSystemTime(Date.now() + durationMs);

/** Adds to a machine its `link`, the messages that it `received`, and `sendRaw`. */
const startMachine = (lan, createMachine) => {
  const link = lan.createLink();
  const received = [];
  let connectionId = null;
  link.onConnect((id) => (connectionId = id));
  link.onMessage((message) => received.push(message));
  const machine = createMachine(link);
  machine.start();
  const sendRaw = (message) => link.send(message, connectionId);
  return { ...machine, link, received, sendRaw };
};

export const startHost = (lan, gameId = "tictactoe") =>
  startMachine(lan, (link) => createHost({ link, player: ANA, gameId }));

export const startGuest = (lan, player = BEN) => {
  const guest = startMachine(lan, (link) => createGuest({ link, player }));
  deliverMessages();
  return guest;
};

export const joinFirstRoom = (guest) => {
  guest.joinRoom(guest.getState().rooms[0].roomId);
  deliverMessages();
};

export const acceptGuest = (host) => {
  host.acceptRequest(host.getState().request.requestId);
  deliverMessages();
};

export const openRoom = (gameId) => {
  const lan = createFakeLan();
  return { lan, host: startHost(lan, gameId), guest: startGuest(lan) };
};

export const startMatch = (gameId) => {
  const room = openRoom(gameId);
  joinFirstRoom(room.guest);
  acceptGuest(room.host);
  return room;
};

export const playMoves = ({ host, guest }, moves) =>
  moves.forEach((move) => {
    (host.getState().match.canMove ? host : guest).playMove(move);
    deliverMessages();
  });
