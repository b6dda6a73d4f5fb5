import { createFakeLan } from "../../../dev/fakeLanLink";

import {
  advanceTime,
  connectPair,
  findRoom,
  installFakeTimers,
  observeLink,
  ROOM,
} from "./support/linkHelpers";
import { createLoopbackNetwork } from "./support/loopbackNetwork";
import { createNativePhone } from "./support/nativePhone";
import { createVirtualNetwork } from "./support/virtualNetwork";

/** The first link is the host's. */
const createNativeNetwork = (hostPlatform, guestPlatform) => {
  const network = createVirtualNetwork();
  const phones = [];
  return {
    createLink: () => {
      const phone = createNativePhone({
        network,
        platform: phones.length === 0 ? hostPlatform : guestPlatform,
        address: `192.168.1.${20 + phones.length}`,
      });
      phones.push(phone);
      return phone.link;
    },
    countSockets: () =>
      phones.reduce((count, phone) => count + phone.countSockets(), 0),
    listCrashes: () => phones.flatMap((phone) => phone.crashes),
  };
};

describe.each([
  ["the in-process fake", createFakeLan],
  ["Node sockets on loopback", createLoopbackNetwork],
  ["an Android host, iOS guest", () => createNativeNetwork("android", "ios")],
  ["an iOS host, Android guest", () => createNativeNetwork("ios", "android")],
])("LanLink over %s", (_, createNetwork) => {
  let network, devices, host, guest;

  const addDevice = () => {
    devices.push(observeLink(network.createLink()));
    return devices.at(-1);
  };

  beforeEach(async () => {
    installFakeTimers();
    network = await createNetwork();
    devices = [];
    host = addDevice();
    guest = addDevice();
  });

  // Part of the contract: whatever a test did, close() releases everything.
  afterEach(async () => {
    devices.forEach(({ link }) => link.close());
    await advanceTime(1200);
    expect(jest.getTimerCount()).toBe(0);
    expect(network.countSockets?.() ?? 0).toBe(0);
    expect(network.listCrashes?.() ?? []).toEqual([]);
  });

  it("starts nothing until a call needs it", () => {
    expect(jest.getTimerCount()).toBe(0);
    expect(network.countSockets?.() ?? 0).toBe(0);
  });

  it("reports an advertised room once", async () => {
    await findRoom(host, guest);
    await advanceTime(6000);
    expect(guest.foundRooms).toEqual([
      { version: 1, roomId: "room-1", hostName: "李明", gameId: "connect4" },
    ]);
    expect(guest.lostRoomIds).toEqual([]);
  });

  it("finds a room that opens after browsing began", async () => {
    guest.browse();
    await advanceTime(500);
    host.link.advertise(ROOM);
    await advanceTime(3500);
    expect(guest.foundRooms).toHaveLength(1);
  });

  it("loses a room after 5 s of silence", async () => {
    await findRoom(host, guest);
    host.link.stopAdvertising();
    await advanceTime(3500);
    expect(guest.lostRoomIds).toEqual([]);
    await advanceTime(1600);
    expect(guest.lostRoomIds).toEqual(["room-1"]);
  });

  it("reports no room once browsing has stopped", async () => {
    guest.browse()();
    host.link.advertise(ROOM);
    await advanceTime(3500);
    expect(guest.foundRooms).toEqual([]);
  });

  it("delivers messages in order in both directions", async () => {
    const { guestSideId, hostSideId } = await connectPair(host, guest);
    guest.link.send({ type: "join", name: "李明" }, guestSideId);
    guest.link.send({ type: "ping" }, guestSideId);
    host.link.send({ type: "pong" }, hostSideId);
    await advanceTime(300);
    expect(host.messages).toEqual([
      [hostSideId, { type: "join", name: "李明" }],
      [hostSideId, { type: "ping" }],
    ]);
    expect(guest.messages).toEqual([[guestSideId, { type: "pong" }]]);
  });

  it("keeps the connections of two guests apart", async () => {
    const first = await connectPair(host, guest);
    const otherGuest = addDevice();
    const second = await connectPair(host, otherGuest);
    host.link.disconnect(second.hostSideId);
    host.link.send({ type: "ping" }, first.hostSideId);
    await advanceTime(300);
    expect(guest.messages).toEqual([[first.guestSideId, { type: "ping" }]]);
    expect(guest.disconnectedIds).toEqual([]);
    expect(otherGuest.messages).toEqual([]);
    expect(otherGuest.disconnectedIds).toEqual([second.guestSideId]);
  });

  it("delivers the last message when the link closes at once", async () => {
    const { guestSideId, hostSideId } = await connectPair(host, guest);
    host.link.disconnect(hostSideId, { type: "leave" });
    host.link.close();
    await advanceTime(300);
    expect(guest.messages).toEqual([[guestSideId, { type: "leave" }]]);
    expect(guest.disconnectedIds).toEqual([guestSideId]);
    expect(host.disconnectedIds).toEqual([]);
  });

  it("ignores a send after the other side has closed", async () => {
    const { hostSideId } = await connectPair(host, guest);
    guest.link.close();
    await advanceTime(300);
    host.link.send({ type: "ping" }, hostSideId);
    host.link.disconnect(hostSideId, { type: "leave" });
    await advanceTime(300);
    expect(host.disconnectedIds).toEqual([hostSideId]);
    expect(guest.messages).toEqual([]);
  });

  it("ignores a send before the connection opens", async () => {
    await findRoom(host, guest);
    const connectionId = guest.link.connect("room-1");
    guest.link.send({ type: "ping" }, connectionId);
    await advanceTime(500);
    expect(guest.connectedIds).toEqual([connectionId]);
    expect(host.messages).toEqual([]);
  });

  it("reports nothing for a connection cancelled while it opens", async () => {
    await findRoom(host, guest);
    guest.link.disconnect(guest.link.connect("room-1"), { type: "leave" });
    await advanceTime(500);
    expect([guest.connectedIds, guest.disconnectedIds]).toEqual([[], []]);
  });

  it("accepts a connection after advertising stops", async () => {
    await findRoom(host, guest);
    host.link.stopAdvertising();
    guest.link.connect("room-1");
    await advanceTime(500);
    expect(host.connectedIds).toHaveLength(1);
  });

  it("fails a connection after listening stops", async () => {
    await findRoom(host, guest);
    host.link.stopListening();
    const connectionId = guest.link.connect("room-1");
    await advanceTime(500);
    expect(guest.connectedIds).toEqual([]);
    expect(guest.disconnectedIds).toEqual([connectionId]);
  });

  it("keeps an open connection after listening stops", async () => {
    const { guestSideId, hostSideId } = await connectPair(host, guest);
    host.link.stopListening();
    guest.link.send({ type: "ping" }, guestSideId);
    await advanceTime(300);
    expect(host.messages).toEqual([[hostSideId, { type: "ping" }]]);
  });

  it("fails a connection to an unknown room", async () => {
    const connectionId = guest.link.connect("room-2");
    await advanceTime(100);
    expect(guest.disconnectedIds).toEqual([connectionId]);
  });

  it("closes a connection on a line over 1,024 bytes", async () => {
    const { guestSideId, hostSideId } = await connectPair(host, guest);
    guest.link.send({ type: "x".repeat(1024) }, guestSideId);
    await advanceTime(300);
    expect(host.messages).toEqual([]);
    expect(host.disconnectedIds).toEqual([hostSideId]);
  });

  it("closes a connection on the 21st message in a second", async () => {
    const { guestSideId, hostSideId } = await connectPair(host, guest);
    for (let count = 0; count < 30; count += 1) {
      guest.link.send({ type: "ping" }, guestSideId);
    }
    await advanceTime(300);
    expect(host.messages).toHaveLength(20);
    expect(host.disconnectedIds).toEqual([hostSideId]);
  });

  it("hosts again after a close that interrupted the bind", async () => {
    host.link.advertise(ROOM);
    host.link.close();
    host.link.close();
    host.link.advertise(ROOM);
    await advanceTime(500);
    guest.browse();
    await advanceTime(500);
    expect(guest.foundRooms).toHaveLength(1);
    expect(host.errors).toEqual([]);
  });

  it("ends the permission probe at its first success", async () => {
    guest.link.probePermission();
    await advanceTime(3000);
    expect(guest.denials).toEqual([false]);
  });
});
