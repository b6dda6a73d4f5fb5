const STEP_MS = 50;

export const ROOM = {
  version: 1,
  roomId: "room-1",
  hostName: "李明",
  gameId: "connect4",
};

/** Fakes the clock and timers but leaves the event loop to real sockets. */
export const installFakeTimers = () =>
  jest.useFakeTimers({
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });

/** Advances in steps; each one turns the event loop, so real sockets make progress. */
export const advanceTime = async (durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await jest.advanceTimersByTimeAsync(STEP_MS);
    await new Promise(setImmediate);
  }
};

/** Records every event of `link`. */
export const observeLink = (link) => {
  const events = {
    foundRooms: [],
    lostRoomIds: [],
    connectedIds: [],
    disconnectedIds: [],
    messages: [],
    errors: [],
    denials: [],
  };
  link.onConnect((id) => events.connectedIds.push(id));
  link.onDisconnect((id) => events.disconnectedIds.push(id));
  link.onMessage((message, id) => events.messages.push([id, message]));
  link.onError((error) => events.errors.push(error));
  link.onPermission(({ isDenied }) => events.denials.push(isDenied));
  return {
    ...events,
    link,
    browse: () =>
      link.browse(
        (room) => events.foundRooms.push(room),
        (roomId) => events.lostRoomIds.push(roomId)
      ),
  };
};

export const findRoom = async (host, guest) => {
  host.link.advertise(ROOM);
  await advanceTime(100);
  const stopBrowsing = guest.browse();
  await advanceTime(500);
  return stopBrowsing;
};

/** Returns the ID that each side has for the new connection. */
export const connectPair = async (host, guest) => {
  const stopBrowsing = await findRoom(host, guest);
  const guestSideId = guest.link.connect(ROOM.roomId);
  stopBrowsing();
  await advanceTime(500);
  return { guestSideId, hostSideId: host.connectedIds.at(-1) };
};
