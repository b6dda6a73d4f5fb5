import fc from "fast-check";

import { parseMessage, parseRoomReply } from "../../src/friends/messages";

const JOIN = {
  type: "join",
  version: 1,
  roomId: "r",
  playerId: "p",
  name: "Bo",
};
const REPLY = {
  version: 1,
  roomId: "r",
  hostName: "Ana",
  gameId: "connect4",
  port: 5000,
};

describe("parseMessage", () => {
  it("removes undocumented fields", () => {
    expect(parseMessage({ type: "ping", extra: 1 })).toEqual({ type: "ping" });
  });

  it("normalises a received name", () => {
    expect(parseMessage({ ...JOIN, name: " Zoe\u0308 " }).name).toBe("Zoë");
  });

  it("keeps only the version of a join from another version", () => {
    expect(parseMessage({ type: "join", version: 2, user: {} })).toEqual({
      type: "join",
      version: 2,
    });
  });

  it.each([
    null,
    "ping",
    { type: "chat" },
    { type: "constructor" },
    { ...JOIN, name: "Bo\u202e" },
    { ...JOIN, playerId: 7 },
    { ...JOIN, version: "1" },
    { type: "move", moveIndex: 0 },
    { type: "move", moveIndex: 0, cell: 1.5 },
    { type: "sync", board: [3], turnPlayerId: "p", moveIndex: 1 },
  ])("rejects %j", (value) => {
    expect(parseMessage(value)).toBeNull();
  });

  it("rejects arbitrary JSON under a known type without throwing", () => {
    const type = fc.constantFrom("join", "accept", "reject", "move", "sync");
    fc.assert(
      fc.property(type, fc.object({ maxDepth: 1 }), (messageType, fields) => {
        expect(parseMessage({ ...fields, type: messageType })).toBeNull();
      })
    );
  });
});

describe("parseRoomReply", () => {
  it("removes an address supplied by the sender", () => {
    expect(parseRoomReply({ ...REPLY, address: "10.0.0.9" })).toEqual(REPLY);
  });

  it.each([
    undefined,
    { ...REPLY, gameId: "snake" },
    { ...REPLY, hostName: "<b>" },
    { ...REPLY, port: 0 },
    { ...REPLY, port: 65536 },
  ])("rejects %j", (value) => {
    expect(parseRoomReply(value)).toBeNull();
  });
});
