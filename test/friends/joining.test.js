import {
  acceptGuest,
  advanceTime,
  ANA,
  CARA,
  deliverMessages,
  joinFirstRoom,
  openRoom,
  skipTime,
  startGuest,
} from "./support/roomHelpers";

let lan, host, guest;

const expectFailure = (machine, failure) =>
  expect(machine.getState()).toMatchObject({ status: "failed", failure });

beforeEach(() => {
  jest.useFakeTimers();
  ({ lan, host, guest } = openRoom("connect4"));
});

afterEach(() => jest.clearAllTimers());

describe("a pending request", () => {
  let otherGuest;

  beforeEach(() => {
    otherGuest = startGuest(lan, CARA);
    joinFirstRoom(guest);
  });

  it("shows the guest's name to the host", () => {
    expect(host.getState()).toMatchObject({
      status: "pending",
      request: { guestName: "Ben" },
    });
    expect(guest.getState()).toMatchObject({
      status: "requesting",
      room: { hostName: "Ana", gameId: "connect4" },
    });
  });

  it("starts the match on the host's turn when accepted", () => {
    acceptGuest(host);
    expect(host.getState()).toMatchObject({
      status: "playing",
      match: { localName: "Ana", friendName: "Ben", isLocalTurn: true },
    });
    expect(guest.getState()).toMatchObject({
      status: "playing",
      match: { localName: "Ben", friendName: "Ana", isLocalTurn: false },
    });
  });

  it("is declined when rejected, and the room reopens", () => {
    host.rejectRequest(host.getState().request.requestId);
    deliverMessages();
    expectFailure(guest, "declined");
    expect(host.getState().status).toBe("advertising");
  });

  it("makes the room full for a second guest", () => {
    joinFirstRoom(otherGuest);
    expectFailure(otherGuest, "roomFull");
    expect(host.getState().request.guestName).toBe("Ben");
  });

  it("removes the room from other guests' lists", () => {
    advanceTime(5000);
    expect(otherGuest.getState().rooms).toEqual([]);
  });

  it("reopens the room when the guest cancels", () => {
    guest.returnToRooms();
    advanceTime(1000);
    expect(host.getState().status).toBe("advertising");
    expect(guest.getState().rooms).toHaveLength(1);
  });

  it("admits nobody else on a late accept", () => {
    const { requestId } = host.getState().request;
    guest.close();
    deliverMessages();
    joinFirstRoom(otherGuest);
    host.acceptRequest(requestId);
    expect(host.getState()).toMatchObject({
      status: "pending",
      request: { guestName: "Cara" },
    });
  });

  it("ends as closed when the host cancels", () => {
    host.close();
    deliverMessages();
    expectFailure(guest, "roomClosed");
  });

  it("times out after 60 s", () => {
    advanceTime(59_000);
    expect(guest.getState().status).toBe("requesting");
    advanceTime(1000);
    expectFailure(guest, "requestTimedOut");
    expect(host.getState().status).toBe("advertising");
  });

  it("times out on the guest when an accept is never followed by a board", () => {
    host.sendRaw({ type: "accept", ...ANA });
    host.link.disconnect = () => {};
    for (let count = 0; count < 13; count += 1) {
      host.sendRaw({ type: "pong" });
      advanceTime(5000);
    }
    expectFailure(guest, "requestTimedOut");
  });

  it("ends on both sides after 15 s of silence", () => {
    guest.link.faults.drop();
    advanceTime(15_000);
    expectFailure(guest, "connectionFailed");
    expect(host.getState().status).toBe("advertising");
  });

  it("ends at once when the host returns from a long suspension", () => {
    host.handleAppStateChange("background");
    skipTime(20_000);
    host.handleAppStateChange("active");
    expect(host.getState().status).toBe("advertising");
  });

  it("ignores moves sent before the accept", () => {
    guest.sendRaw({ type: "move", moveIndex: 0, column: 3 });
    deliverMessages();
    expect(guest.received).toEqual([]);
    expect(host.getState().status).toBe("pending");
  });

  it("treats an unknown reject reason as declined", () => {
    host.sendRaw({ type: "reject", reason: "constructor" });
    deliverMessages();
    expectFailure(guest, "declined");
  });
});

describe("a join that the host refuses unasked", () => {
  const joinWith = (changes) => {
    const { send } = guest.link;
    guest.link.send = (message, id) => send({ ...message, ...changes }, id);
    joinFirstRoom(guest);
  };

  it.each([
    ["another version", { version: 2 }, "otherVersion"],
    ["another room's ID", { roomId: "old-room" }, "roomClosed"],
    ["the host's own player ID", { playerId: "ana-id" }, "declined"],
  ])("has %s", (_, changes, failure) => {
    joinWith(changes);
    expectFailure(guest, failure);
    expect(host.getState().status).toBe("advertising");
  });

  it("has an invalid name, and is disconnected after 5 s", () => {
    joinWith({ name: "<script>" });
    advanceTime(5000);
    expectFailure(guest, "connectionFailed");
    expect(host.getState().status).toBe("advertising");
  });
});

it("reports a refused connection", () => {
  host.link.faults.setRefusing(true);
  joinFirstRoom(guest);
  expectFailure(guest, "connectionFailed");
});

it("sends one request on a double tap", () => {
  guest.joinRoom(guest.getState().rooms[0].roomId);
  joinFirstRoom(guest);
  expect(host.received).toHaveLength(1);
});

it("leaves no timer once both sides close", () => {
  joinFirstRoom(guest);
  host.close();
  guest.close();
  expect(jest.getTimerCount()).toBe(0);
});
