const MAX_ROOM_COUNT = 20;
const ROOM_TIMEOUT_MS = 5000;

/** Tracks the rooms that have replied recently, at most one for each address. */
export const createRoomDirectory = ({ onFound, onLost }) => {
  const entries = new Map();

  const removeRoom = (roomId) => {
    clearTimeout(entries.get(roomId).timer);
    entries.delete(roomId);
    onLost(roomId);
  };

  const recordReply = ({ port, ...room }, address) => {
    const knownEntry = entries.get(room.roomId);
    // Another device must not be able to redirect a listed room to itself.
    if (knownEntry && knownEntry.address !== address) {
      return;
    }
    const replacedEntry = [...entries.values()].find(
      (entry) => entry.address === address && entry !== knownEntry
    );
    if (replacedEntry) {
      removeRoom(replacedEntry.roomId);
    }
    if (!knownEntry && entries.size >= MAX_ROOM_COUNT) {
      return;
    }
    clearTimeout(knownEntry?.timer);
    const timer = setTimeout(() => removeRoom(room.roomId), ROOM_TIMEOUT_MS);
    entries.set(room.roomId, { roomId: room.roomId, address, port, timer });
    if (!knownEntry) {
      onFound(room);
    }
  };

  return {
    recordReply,
    /** Returns an object with the room's `address` and `port`, or undefined. */
    findEndpoint: (roomId) => entries.get(roomId),
    listAddresses: () => [...entries.values()].map(({ address }) => address),
    clear: () => {
      entries.forEach(({ timer }) => clearTimeout(timer));
      entries.clear();
    },
  };
};
