const SEARCH_TIMEOUT_MS = 15_000;

/**
 * Browses for rooms and reports changes to `rooms`, `isSearchTimedOut` and
 * `isPermissionDenied`. Returns a function that stops the search.
 */
export const startRoomSearch = ({ link, onChange }) => {
  const rooms = new Map();
  let isPermissionDenied = false;
  let timer = null;

  const reportRooms = () => {
    clearTimeout(timer);
    if (rooms.size === 0) {
      timer = setTimeout(
        () => onChange({ isSearchTimedOut: true }),
        SEARCH_TIMEOUT_MS
      );
    }
    onChange({ rooms: [...rooms.values()], isSearchTimedOut: false });
  };

  const unsubscribe = link.onPermission(({ isDenied }) => {
    const isNewlyGranted = isPermissionDenied && !isDenied;
    isPermissionDenied = isDenied;
    if (isNewlyGranted) {
      // The time spent without the permission was not time spent searching.
      reportRooms();
    }
    onChange({ isPermissionDenied });
  });

  const stopBrowsing = link.browse(
    ({ roomId, hostName, gameId }) => {
      rooms.set(roomId, { roomId, hostName, gameId });
      reportRooms();
    },
    (roomId) => {
      rooms.delete(roomId);
      reportRooms();
    }
  );

  reportRooms();

  return () => {
    clearTimeout(timer);
    unsubscribe();
    stopBrowsing();
  };
};
