import { createRoomDirectory } from "../../../src/services/lanLink/roomDirectory";

let directory, listedRoomIds;

beforeEach(() => {
  jest.useFakeTimers();
  listedRoomIds = new Set();
  directory = createRoomDirectory({
    onFound: ({ roomId }) => listedRoomIds.add(roomId),
    onLost: (roomId) => listedRoomIds.delete(roomId),
  });
});

it("lists at most 20 rooms", () => {
  for (let index = 1; index <= 30; index += 1) {
    directory.recordReply({ roomId: `room-${index}` }, `10.0.0.${index}`);
  }
  expect(listedRoomIds.size).toBe(20);
});

it("lists only the newest room of an address", () => {
  directory.recordReply({ roomId: "room-1" }, "10.0.0.1");
  directory.recordReply({ roomId: "room-2" }, "10.0.0.1");
  expect([...listedRoomIds]).toEqual(["room-2"]);
});

it("keeps a room's endpoint when another address claims its ID", () => {
  directory.recordReply({ roomId: "room-1", port: 5001 }, "10.0.0.1");
  directory.recordReply({ roomId: "room-1", port: 5002 }, "10.0.0.2");
  expect(directory.findEndpoint("room-1")).toMatchObject({
    address: "10.0.0.1",
    port: 5001,
  });
});

it("follows a host to its new port", () => {
  directory.recordReply({ roomId: "room-1", port: 5001 }, "10.0.0.1");
  directory.recordReply({ roomId: "room-1", port: 5002 }, "10.0.0.1");
  expect(directory.findEndpoint("room-1").port).toBe(5002);
});
