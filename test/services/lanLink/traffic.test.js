import dgram from "node:dgram";
import net from "node:net";

import { createGuest } from "../../../src/friends/guest";
import { createHost } from "../../../src/friends/host";

import { advanceTime, installFakeTimers } from "./support/linkHelpers";
import {
  createLoopbackNetwork,
  LOOPBACK_ADDRESS,
} from "./support/loopbackNetwork";

let network, capture, host, guest, rawSockets;

const startMatch = async () => {
  guest.joinRoom(guest.getState().rooms[0].roomId);
  await advanceTime(500);
  host.acceptRequest(host.getState().request.requestId);
  await advanceTime(300);
};

const playMoves = async (cells) => {
  for (const cell of cells) {
    (host.getState().match.canMove ? host : guest).playMove(cell);
    await advanceTime(300);
  }
};

/** Connects a third device that writes `text` to the host's port. */
const connectRawSocket = (text) => {
  const socket = net.createConnection(
    network.getServerPort(),
    LOOPBACK_ADDRESS
  );
  // The host resets a connection that it closes with data unread.
  socket.on("error", () => {});
  socket.resume().write(text);
  rawSockets.push(socket);
  return socket;
};

const countOpenRawSockets = () =>
  rawSockets.filter((socket) => !socket.destroyed).length;

/** Sends `text` to the discovery port `count` times and returns the number of replies. */
const countReplies = async (text, count) => {
  let replyCount = 0;
  const socket = dgram.createSocket("udp4", () => (replyCount += 1));
  socket.bind(0, LOOPBACK_ADDRESS);
  for (let index = 0; index < count; index += 1) {
    socket.send(text, network.discoveryPort, LOOPBACK_ADDRESS);
  }
  await advanceTime(500);
  socket.close();
  return replyCount;
};

const listFieldSets = (texts) => [
  ...new Set(
    texts.map((text) => {
      const { type, ...fields } = JSON.parse(text);
      return [type, ...Object.keys(fields)].filter(Boolean).join(" ");
    })
  ),
];

beforeEach(async () => {
  installFakeTimers();
  capture = { udp: [], tcp: [] };
  rawSockets = [];
  network = await createLoopbackNetwork({
    onTraffic: (protocol, bytes) => capture[protocol].push(bytes.toString()),
  });
  host = createHost({
    link: network.createLink(),
    player: { playerId: "host-id", name: "Ana", bestScore: 9 },
    gameId: "tictactoe",
  });
  guest = createGuest({
    link: network.createLink(),
    player: { playerId: "guest-id", name: "李明", bestScore: 7 },
  });
  host.start();
  await advanceTime(100);
  guest.start();
  await advanceTime(300);
});

afterEach(async () => {
  rawSockets.forEach((socket) => socket.destroy());
  host.close();
  guest.close();
  await advanceTime(1200);
});

describe("a capture of a whole session", () => {
  beforeEach(async () => {
    guest.joinRoom(guest.getState().rooms[0].roomId);
    await advanceTime(500);
    host.rejectRequest(host.getState().request.requestId);
    await advanceTime(300);
    guest.returnToRooms();
    await advanceTime(500);
    await startMatch();
    await playMoves([0, 3, 1, 4, 2]);
    host.requestRematch();
    guest.requestRematch();
    await advanceTime(11_000);
    guest.close();
    await advanceTime(300);
  });

  it("holds only the documented fields over TCP", () => {
    const lines = capture.tcp.join("").trimEnd().split("\n");
    expect(listFieldSets(lines).sort()).toEqual([
      "accept playerId name",
      "join version roomId playerId name",
      "leave",
      "move moveIndex cell",
      "ping",
      "pong",
      "reject reason",
      "rematch",
      "sync board turnPlayerId moveIndex",
    ]);
  });

  it("holds only the documented fields over UDP", () => {
    expect(listFieldSets(capture.udp)).toEqual([
      "probe",
      "version roomId hostName gameId port",
    ]);
  });

  it("holds no player ID or guest name over UDP", () => {
    expect(capture.udp.join("")).toContain("Ana");
    expect(capture.udp.join("")).not.toMatch(/host-id|guest-id|李明/);
  });
});

describe("a third device during a match", () => {
  beforeEach(startMatch);

  it.each([
    ["malformed JSON", "{oops\n"],
    ["an unterminated 100 kB line", "x".repeat(100_000)],
    ["a flood of messages", '{"type":"ping"}\n'.repeat(5000)],
    ["a move", '{"type":"move","moveIndex":1,"cell":8}\n{"type":"leave"}\n'],
    ["values that are not messages", 'null\n7\n"join"\n[]\n'],
    [
      "a join with the guest's ID",
      '{"type":"join","version":1,"roomId":"r","playerId":"guest-id","name":"Eve"}\n',
    ],
  ])("is disconnected after %s, and the match goes on", async (_, text) => {
    await playMoves([0]);
    connectRawSocket(text);
    await advanceTime(5500);
    await playMoves([4]);
    expect(countOpenRawSockets()).toBe(0);
    for (const machine of [host, guest]) {
      expect(machine.getState()).toMatchObject({
        status: "playing",
        match: { board: [1, 0, 0, 0, 2, 0, 0, 0, 0] },
      });
    }
  });

  it("holds at most 4 connections without joining", async () => {
    for (let count = 0; count < 12; count += 1) {
      connectRawSocket("");
    }
    await advanceTime(1500);
    expect(countOpenRawSockets()).toBe(4);
  });
});

describe("the discovery port", () => {
  beforeEach(async () => {
    guest.close();
    await advanceTime(1000);
  });

  it("answers a flood of probes 5 times a second", async () => {
    expect(await countReplies('{"probe":"pocket-arcade"}', 50)).toBe(5);
  });

  it.each(["{oops", "null", '{"probe":"other"}'])(
    "does not answer %s",
    async (text) => {
      expect(await countReplies(text, 1)).toBe(0);
    }
  );
});
