import uuid from "react-native-uuid";

import { createDeadline } from "./deadline";
import { startHeartbeat } from "./heartbeat";
import { createHostMatch } from "./hostMatch";
import { createMatch, createSyncMessage } from "./match";
import { parseMessage, PROTOCOL_VERSION, REJECT_REASONS } from "./messages";
import { createStateStore } from "./stateStore";
import { createUnjoinedConnections } from "./unjoinedConnections";

const REQUEST_TIMEOUT_MS = 60_000;

const createReject = (reason) => ({ type: "reject", reason });

/**
 * The host's state machine. `status` moves along these edges, and `close`
 * leads to "closed" from any of them:
 *
 *   closed -> advertising <-> pending -> playing -> friendLeft | disconnected
 *             advertising <-> failed
 *
 * `request` is `{ requestId, guestName }` while pending. `match` is the result
 * of `getMatchView` from "playing" on.
 */
export const createHost = ({ link, player, gameId }) => {
  const { getState, subscribe, updateState } = createStateStore({
    status: "closed",
    request: null,
    match: null,
  });
  const unjoinedConnections = createUnjoinedConnections(link);
  const requestDeadline = createDeadline(() =>
    dismissGuest(createReject(REJECT_REASONS.requestTimedOut))
  );
  let roomId = null;
  let guest = null;
  let hostMatch = null;
  let isInBackground = false;
  let unsubscribers = [];

  const hasStatus = (status) => getState().status === status;
  const sendToGuest = (message) => link.send(message, guest.connectionId);

  const advertiseRoom = () => {
    if (!isInBackground) {
      link.advertise({
        version: PROTOCOL_VERSION,
        roomId,
        hostName: player.name,
        gameId,
      });
    }
  };

  const enterAdvertising = () => {
    advertiseRoom();
    updateState({ status: "advertising", request: null, match: null });
  };

  const disconnectGuest = (lastMessage) => {
    requestDeadline.cancel();
    guest.heartbeat.stop();
    link.disconnect(guest.connectionId, lastMessage);
    guest = null;
  };

  const dismissGuest = (lastMessage) => {
    disconnectGuest(lastMessage);
    enterAdvertising();
  };

  const handleGuestLoss = (finalStatus) => {
    if (hasStatus("pending")) {
      dismissGuest();
      return;
    }
    disconnectGuest();
    link.stopListening();
    const match = hostMatch.getView({ isConnected: false });
    hostMatch = null;
    updateState({ status: finalStatus, match });
  };

  const getRejectReason = (join) => {
    if (join.version !== PROTOCOL_VERSION) {
      return REJECT_REASONS.otherVersion;
    }
    if (join.playerId === player.playerId) {
      return REJECT_REASONS.samePlayer;
    }
    if (guest) {
      return REJECT_REASONS.roomFull;
    }
    const isOpen = join.roomId === roomId && hasStatus("advertising");
    return isOpen ? null : REJECT_REASONS.roomClosed;
  };

  const handleJoin = (join, connectionId) => {
    const reason = getRejectReason(join);
    if (reason) {
      link.disconnect(connectionId, createReject(reason));
      return;
    }
    guest = {
      connectionId,
      player: { playerId: join.playerId, name: join.name },
      heartbeat: startHeartbeat({
        send: sendToGuest,
        onTimeout: () => handleGuestLoss("disconnected"),
      }),
    };
    link.stopAdvertising();
    requestDeadline.start(REQUEST_TIMEOUT_MS);
    updateState({
      status: "pending",
      request: { requestId: connectionId, guestName: join.name },
    });
  };

  const handleGuestMessage = (message) => {
    guest.heartbeat.handleMessage(message);
    if (message.type === "leave") {
      handleGuestLoss("friendLeft");
    } else {
      hostMatch?.handleMessage(message);
    }
  };

  const handleMessage = (value, connectionId) => {
    const message = parseMessage(value);
    if (message && connectionId === guest?.connectionId) {
      handleGuestMessage(message);
    } else if (
      message?.type === "join" &&
      unjoinedConnections.remove(connectionId)
    ) {
      handleJoin(message, connectionId);
    }
  };

  const handleDisconnect = (connectionId) => {
    unjoinedConnections.remove(connectionId);
    if (connectionId === guest?.connectionId) {
      handleGuestLoss("disconnected");
    }
  };

  const handleError = () => {
    if (hasStatus("advertising")) {
      updateState({ status: "failed" });
    }
  };

  const isCurrentRequest = (requestId) =>
    hasStatus("pending") && requestId === guest.connectionId;

  const acceptRequest = (requestId) => {
    if (!isCurrentRequest(requestId)) {
      return;
    }
    requestDeadline.cancel();
    const match = createMatch({ gameId, host: player, guest: guest.player });
    hostMatch = createHostMatch({
      initialMatch: match,
      send: sendToGuest,
      onChange: (view) => updateState({ match: view }),
    });
    sendToGuest({
      type: "accept",
      playerId: player.playerId,
      name: player.name,
    });
    sendToGuest(createSyncMessage(match));
    updateState({
      status: "playing",
      request: null,
      match: hostMatch.getView({ isConnected: true }),
    });
  };

  const rejectRequest = (requestId) => {
    if (isCurrentRequest(requestId)) {
      dismissGuest(createReject(REJECT_REASONS.declined));
    }
  };

  const reopenRoom = () => {
    if (hasStatus("advertising") || hasStatus("failed")) {
      enterAdvertising();
    }
  };

  const handleAppStateChange = (appState) => {
    if (appState === "background") {
      isInBackground = true;
      // iOS may reclaim the listening socket of a suspended app without an event.
      link.stopListening();
    } else if (appState === "active") {
      isInBackground = false;
      guest?.heartbeat.checkElapsedTime();
      requestDeadline.checkElapsedTime();
      reopenRoom();
    }
  };

  const start = () => {
    if (!hasStatus("closed")) {
      return;
    }
    roomId = uuid.v4();
    isInBackground = false;
    unsubscribers = [
      link.onConnect(unjoinedConnections.add),
      link.onMessage(handleMessage),
      link.onDisconnect(handleDisconnect),
      link.onError(handleError),
    ];
    enterAdvertising();
  };

  const close = () => {
    if (hasStatus("closed")) {
      return;
    }
    const roomClosed = createReject(REJECT_REASONS.roomClosed);
    if (guest) {
      disconnectGuest(hasStatus("pending") ? roomClosed : { type: "leave" });
    }
    unjoinedConnections.disconnectAll(roomClosed);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    link.close();
    hostMatch = null;
    updateState({ status: "closed", request: null });
  };

  return {
    getState,
    subscribe,
    start,
    close,
    acceptRequest,
    rejectRequest,
    retry: reopenRoom,
    playMove: (move) => hostMatch?.playMove(move),
    requestRematch: () => hostMatch?.requestRematch(),
    handleAppStateChange,
    handleNetworkChange: reopenRoom,
  };
};
