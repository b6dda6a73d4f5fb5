import {
  advanceTime,
  connectPair,
  findRoom,
  installFakeTimers,
  observeLink,
  ROOM,
} from "./support/linkHelpers";
import { createNativePhone } from "./support/nativePhone";
import { createVirtualNetwork } from "./support/virtualNetwork";

const HOST_ADDRESS = "192.168.1.20";
const GUEST_ADDRESS = "192.168.1.99";

let network;

const addPhone = (platform, address) => {
  const phone = createNativePhone({ network, platform, address });
  return { ...observeLink(phone.link), phone };
};

beforeEach(() => {
  installFakeTimers();
  network = createVirtualNetwork();
});

afterEach(() => jest.clearAllTimers());

describe("probing", () => {
  it("covers the broadcast address and the other 253 of the /24", async () => {
    addPhone("android", GUEST_ADDRESS).browse();
    await advanceTime(100);
    const addresses = network.datagrams.map(({ toAddress }) => toAddress);
    expect(new Set(addresses).size).toBe(254);
    expect(addresses).toContain("255.255.255.255");
    expect(addresses).not.toContain(GUEST_ADDRESS);
  });

  it.each(["203.0.113.7", "172.32.0.5", "100.64.0.5", "0.0.0.0"])(
    "sends nothing and infers no denial from the address %s",
    async (address) => {
      const guest = addPhone("android", address);
      guest.browse();
      await advanceTime(10_000);
      expect([network.datagrams, guest.denials]).toEqual([[], []]);
    }
  );

  it("finds a room outside the /24 by broadcast", async () => {
    const guest = addPhone("android", GUEST_ADDRESS);
    await findRoom(addPhone("android", "192.168.2.20"), guest);
    expect(guest.foundRooms).toHaveLength(1);
  });

  it("finds a room on iOS when every send to an absent host fails", async () => {
    const guest = addPhone("ios", GUEST_ADDRESS);
    guest.phone.isUnreachable = (address) => address !== HOST_ADDRESS;
    await findRoom(addPhone("ios", HOST_ADDRESS), guest);
    await advanceTime(8000);
    expect(guest.foundRooms).toHaveLength(1);
    expect(guest.denials).not.toContain(true);
  });
});

describe("the local-network permission on iOS", () => {
  it("is requested with one unicast probe", async () => {
    addPhone("ios", GUEST_ADDRESS).link.probePermission();
    await advanceTime(3000);
    expect(network.datagrams).toMatchObject([{ toAddress: "192.168.1.1" }]);
  });

  it("is reported as denied only after the third failed round", async () => {
    const guest = addPhone("ios", GUEST_ADDRESS);
    guest.phone.isPermissionDenied = true;
    guest.link.probePermission();
    await advanceTime(2000);
    expect(guest.denials).toEqual([]);
    await advanceTime(1000);
    expect(guest.denials).toEqual([true]);
  });

  it("is reported as granted after one success", async () => {
    const guest = addPhone("ios", GUEST_ADDRESS);
    guest.phone.isPermissionDenied = true;
    guest.link.probePermission();
    await advanceTime(3000);
    guest.phone.isPermissionDenied = false;
    await advanceTime(3000);
    expect(guest.denials).toEqual([true, false]);
  });

  it("is reported as denied while browsing, before the search times out", async () => {
    const guest = addPhone("ios", GUEST_ADDRESS);
    guest.phone.isPermissionDenied = true;
    guest.browse();
    await advanceTime(14_000);
    expect(guest.denials).toEqual([true]);
  });
});

describe("hosting", () => {
  it("rebinds on iOS after a failed reply closed the socket", async () => {
    const host = addPhone("ios", HOST_ADDRESS);
    const guest = addPhone("android", GUEST_ADDRESS);
    host.phone.isUnreachable = () => true;
    await findRoom(host, guest);
    host.phone.isUnreachable = () => false;
    await advanceTime(3000);
    expect(guest.foundRooms).toHaveLength(1);
  });

  it("receives again on Android when advertising restarts", async () => {
    const host = addPhone("android", HOST_ADDRESS);
    const guest = addPhone("ios", GUEST_ADDRESS);
    host.link.advertise(ROOM);
    await advanceTime(100);
    host.phone.failReceiving();
    await findRoom(host, guest);
    expect(guest.foundRooms).toHaveLength(1);
  });

  it("reports an error and closes when the discovery port is taken", async () => {
    addPhone("ios", HOST_ADDRESS).link.advertise(ROOM);
    const host = addPhone("ios", HOST_ADDRESS);
    host.link.advertise(ROOM);
    await advanceTime(500);
    expect(host.errors).toEqual([new Error("Address already in use")]);
    expect(host.phone.countSockets()).toBe(0);
  });

  it("does not close a failed server a second time on Android", async () => {
    const host = addPhone("android", HOST_ADDRESS);
    await connectPair(host, addPhone("ios", GUEST_ADDRESS));
    network.tcpServers.forEach((server) => server.fail());
    host.link.close();
    await advanceTime(100);
    expect(host.errors).toEqual([new Error("accept failed")]);
    expect(host.phone.crashes).toEqual([]);
  });
});

describe("connecting", () => {
  it("passes a timeout and no interface", async () => {
    const guest = addPhone("android", GUEST_ADDRESS);
    await connectPair(addPhone("ios", HOST_ADDRESS), guest);
    expect(guest.phone.connectOptions).toEqual([
      { host: "192.168.1.20", port: 50001, connectTimeout: 5000 },
    ]);
  });

  it("fails after 5 s without an answer", async () => {
    const guest = addPhone("android", GUEST_ADDRESS);
    await findRoom(addPhone("ios", HOST_ADDRESS), guest);
    guest.phone.isUnreachable = () => true;
    const connectionId = guest.link.connect("room-1");
    await advanceTime(4950);
    expect(guest.disconnectedIds).toEqual([]);
    await advanceTime(50);
    expect(guest.disconnectedIds).toEqual([connectionId]);
  });
});
