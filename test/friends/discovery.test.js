import { createFakeLan } from "../../dev/fakeLanLink";
import { createPermissionCheck } from "../../src/friends/permissionCheck";

import {
  advanceTime,
  deliverMessages,
  startGuest,
  startHost,
} from "./support/roomHelpers";

let lan;

beforeEach(() => {
  jest.useFakeTimers();
  lan = createFakeLan();
});

afterEach(() => jest.clearAllTimers());

describe("a browsing guest", () => {
  it("lists the host's name and game", () => {
    startHost(lan, "connect4");
    expect(startGuest(lan).getState().rooms).toEqual([
      { roomId: expect.any(String), hostName: "Ana", gameId: "connect4" },
    ]);
  });

  it("keeps its snapshot while nothing changes", () => {
    startHost(lan);
    const guest = startGuest(lan);
    const snapshot = guest.getState();
    advanceTime(20_000);
    expect(guest.getState()).toBe(snapshot);
  });

  it("times out after 15 s without a room", () => {
    const guest = startGuest(lan);
    advanceTime(14_800);
    expect(guest.getState().isSearchTimedOut).toBe(false);
    advanceTime(100);
    expect(guest.getState().isSearchTimedOut).toBe(true);
  });

  it("still finds a room after the timeout", () => {
    const guest = startGuest(lan);
    advanceTime(15_000);
    startHost(lan);
    advanceTime(1000);
    expect(guest.getState()).toMatchObject({
      rooms: [{ hostName: "Ana" }],
      isSearchTimedOut: false,
    });
  });

  it("does not count time under the permission prompt", () => {
    const guest = startGuest(lan);
    guest.handleAppStateChange("inactive");
    advanceTime(20_000);
    guest.handleAppStateChange("active");
    advanceTime(14_000);
    expect(guest.getState().isSearchTimedOut).toBe(false);
  });

  it("reports a denied permission", () => {
    const guest = startGuest(lan);
    guest.link.faults.setPermissionDenied(true);
    advanceTime(1000);
    expect(guest.getState().isPermissionDenied).toBe(true);
  });

  it("restarts the 15 s when the permission is granted", () => {
    const guest = startGuest(lan);
    guest.link.faults.setPermissionDenied(true);
    advanceTime(20_000);
    guest.link.faults.setPermissionDenied(false);
    advanceTime(14_000);
    expect(guest.getState()).toMatchObject({
      isPermissionDenied: false,
      isSearchTimedOut: false,
    });
  });

  it("forgets the previous network's rooms on a network change", () => {
    startHost(lan);
    const guest = startGuest(lan);
    guest.handleNetworkChange();
    expect(guest.getState().rooms).toEqual([]);
  });
});

describe("an advertising host", () => {
  it("is not listed while in the background", () => {
    const host = startHost(lan);
    host.handleAppStateChange("background");
    host.handleNetworkChange();
    expect(startGuest(lan).getState().rooms).toEqual([]);
  });

  it("is listed again in the foreground", () => {
    const host = startHost(lan);
    host.handleAppStateChange("background");
    host.handleAppStateChange("active");
    expect(startGuest(lan).getState().rooms).toHaveLength(1);
  });

  it("fails when its sockets cannot be reopened on a new network", () => {
    const host = startHost(lan);
    host.link.faults.setHostingBlocked(true);
    host.handleNetworkChange();
    deliverMessages();
    expect(host.getState().status).toBe("failed");
  });

  it("recovers from a failure on retry", () => {
    const host = startHost(lan);
    host.link.faults.setHostingBlocked(true);
    host.handleNetworkChange();
    deliverMessages();
    host.link.faults.setHostingBlocked(false);
    host.retry();
    expect(startGuest(lan).getState().rooms).toHaveLength(1);
    expect(host.getState().status).toBe("advertising");
  });
});

describe("the Lobby's permission check", () => {
  let link, check;

  beforeEach(() => {
    link = lan.createLink();
    link.faults.setPermissionDenied(true);
    check = createPermissionCheck({ link });
    check.start();
  });

  it("reports a denial", () => {
    deliverMessages();
    expect(check.getState()).toEqual({ isPermissionDenied: true });
  });

  it("reports nothing while the prompt is open", () => {
    check.handleAppStateChange("inactive");
    advanceTime(10_000);
    expect(check.getState()).toEqual({ isPermissionDenied: false });
  });

  it("clears the denial on return from Settings", () => {
    deliverMessages();
    check.handleAppStateChange("background");
    link.faults.setPermissionDenied(false);
    check.handleAppStateChange("active");
    deliverMessages();
    expect(check.getState()).toEqual({ isPermissionDenied: false });
  });

  it("stays stopped after close", () => {
    check.close();
    check.handleAppStateChange("active");
    expect(jest.getTimerCount()).toBe(0);
  });
});
