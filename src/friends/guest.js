import { createDeadline } from "./deadline";
import { createGuestMatch } from "./guestMatch";
import { startHeartbeat } from "./heartbeat";
import { createMatch } from "./match";
import { parseMessage, PROTOCOL_VERSION, REJECT_REASONS } from "./messages";
import { startRoomSearch } from "./roomSearch";
import { createStateStore } from "./stateStore";

// Longer than the host's 60 s, so it ends only a request that the host never ends.
const REQUEST_TIMEOUT_MS = 65_000;

const REJECT_FAILURES = new Map([
  [REJECT_REASONS.roomFull, "roomFull"],
  [REJECT_REASONS.roomClosed, "roomClosed"],
  [REJECT_REASONS.requestTimedOut, "requestTimedOut"],
  [REJECT_REASONS.otherVersion, "otherVersion"],
]);

const INITIAL_STATE = {
  status: "closed",
  rooms: [],
  isSearchTimedOut: false,
  isPermissionDenied: false,
  room: null,
  failure: null,
  match: null,
};

/**
 * The guest's state machine. `status` moves along these edges, and `close`
 * leads to "closed" from any of them:
 *
 *   closed -> browsing <-> requesting -> playing -> friendLeft | disconnected
 *             browsing <- failed <- requesting
 *
 * `failure` is "declined", "roomFull", "roomClosed", "requestTimedOut",
 * "otherVersion" or "connectionFailed". `match` is the result of
 * `getMatchView` from "playing" on.
 */
export const createGuest = ({ link, player }) => {
  const { getState, subscribe, updateState } = createStateStore(INITIAL_STATE);
  const requestDeadline = createDeadline(() => failRequest("requestTimedOut"));
  let connectionId = null;
  let heartbeat = null;
  let guestMatch = null;
  let stopRoomSearch = null;
  let isAppActive = true;
  let unsubscribers = [];

  const hasStatus = (status) => getState().status === status;
  const sendToHost = (message) => link.send(message, connectionId);

  const stopSearch = () => {
    stopRoomSearch?.();
    stopRoomSearch = null;
  };

  const restartSearch = () => {
    stopSearch();
    if (hasStatus("browsing") && isAppActive) {
      stopRoomSearch = startRoomSearch({ link, onChange: updateState });
    }
  };

  const enterBrowsing = () => {
    updateState({ ...INITIAL_STATE, status: "browsing" });
    restartSearch();
  };

  const disconnectHost = (lastMessage) => {
    requestDeadline.cancel();
    heartbeat?.stop();
    link.disconnect(connectionId, lastMessage);
    connectionId = null;
    heartbeat = null;
    guestMatch = null;
  };

  const failRequest = (failure) => {
    disconnectHost();
    updateState({ status: "failed", failure });
  };

  const handleHostLoss = (finalStatus) => {
    if (hasStatus("requesting")) {
      failRequest(
        finalStatus === "friendLeft" ? "roomClosed" : "connectionFailed"
      );
      return;
    }
    const match = guestMatch.getView({ isConnected: false });
    disconnectHost();
    updateState({ status: finalStatus, match });
  };

  const handleConnect = (openedConnectionId) => {
    if (openedConnectionId !== connectionId) {
      return;
    }
    heartbeat = startHeartbeat({
      send: sendToHost,
      onTimeout: () => handleHostLoss("disconnected"),
    });
    sendToHost({
      type: "join",
      version: PROTOCOL_VERSION,
      roomId: getState().room.roomId,
      playerId: player.playerId,
      name: player.name,
    });
  };

  const handleAccept = ({ playerId, name }) => {
    guestMatch = createGuestMatch({
      initialMatch: createMatch({
        gameId: getState().room.gameId,
        host: { playerId, name },
        guest: player,
      }),
      send: sendToHost,
      // The first change is the host's opening `sync`, which starts play.
      onChange: (match) => {
        requestDeadline.cancel();
        updateState({ status: "playing", match });
      },
      onInvalidBoard: () => handleHostLoss("disconnected"),
    });
  };

  const handleMessage = (value, sourceConnectionId) => {
    const message = parseMessage(value);
    if (!message || sourceConnectionId !== connectionId) {
      return;
    }
    heartbeat.handleMessage(message);
    if (message.type === "leave") {
      handleHostLoss("friendLeft");
    } else if (guestMatch) {
      guestMatch.handleMessage(message);
    } else if (message.type === "reject") {
      failRequest(REJECT_FAILURES.get(message.reason) ?? "declined");
    } else if (
      message.type === "accept" &&
      message.playerId !== player.playerId
    ) {
      handleAccept(message);
    }
  };

  const handleDisconnect = (closedConnectionId) => {
    if (closedConnectionId === connectionId) {
      handleHostLoss("disconnected");
    }
  };

  const joinRoom = (roomId) => {
    const room = getState().rooms.find((listed) => listed.roomId === roomId);
    if (!hasStatus("browsing") || !room) {
      return;
    }
    // The link knows a room's address only while it is browsing.
    connectionId = link.connect(roomId);
    stopSearch();
    requestDeadline.start(REQUEST_TIMEOUT_MS);
    updateState({ status: "requesting", room });
  };

  const returnToRooms = () => {
    if (hasStatus("requesting")) {
      disconnectHost({ type: "leave" });
      enterBrowsing();
    } else if (hasStatus("failed")) {
      enterBrowsing();
    }
  };

  // The iOS permission prompt makes the app "inactive", so the search and its
  // timeout start again once the player has answered.
  const handleAppStateChange = (appState) => {
    isAppActive = appState === "active";
    if (isAppActive) {
      heartbeat?.checkElapsedTime();
      requestDeadline.checkElapsedTime();
    }
    restartSearch();
  };

  const start = () => {
    if (!hasStatus("closed")) {
      return;
    }
    isAppActive = true;
    unsubscribers = [
      link.onConnect(handleConnect),
      link.onMessage(handleMessage),
      link.onDisconnect(handleDisconnect),
    ];
    enterBrowsing();
  };

  const close = () => {
    if (hasStatus("closed")) {
      return;
    }
    stopSearch();
    disconnectHost({ type: "leave" });
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    link.close();
    updateState({ status: "closed" });
  };

  return {
    getState,
    subscribe,
    start,
    close,
    joinRoom,
    returnToRooms,
    playMove: (move) => guestMatch?.playMove(move),
    requestRematch: () => guestMatch?.requestRematch(),
    handleAppStateChange,
    handleNetworkChange: restartSearch,
  };
};
