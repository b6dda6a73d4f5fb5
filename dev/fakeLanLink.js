import { createLineReader, encodeLine } from "../src/services/lanLink/framing";
import { createLinkEvents } from "../src/services/lanLink/linkEvents";
import { createRoomDirectory } from "../src/services/lanLink/roomDirectory";
import { CONNECT_TIMEOUT_MS } from "../src/services/lanLink/tcpConnection";

import { createFakeConnection } from "./fakeConnection";

const POLL_INTERVAL_MS = 500;

/** Calls `poll` soon, then at each interval. Returns a function that stops it. */
const startPolling = (poll) => {
  const runPoll = () => {
    timer = setTimeout(runPoll, POLL_INTERVAL_MS);
    poll();
  };
  let timer = setTimeout(runPoll, 0);
  return () => clearTimeout(timer);
};

const createFakeLanLink = (devices) => {
  const events = createLinkEvents();
  const connections = new Map();
  let lastConnectionId = 0;
  let directory = null;
  let stopBrowsing = null;
  let stopPermissionProbe = null;
  let hostingErrorTimer = null;

  const device = {
    room: null,
    isListening: false,
    delayMs: 0,
    isOffline: false,
    isRefusing: false,
    isHostingBlocked: false,
    isPermissionDenied: false,
    createEndpoint: () => {
      lastConnectionId += 1;
      const connectionId = lastConnectionId;
      const readChunk = createLineReader();
      const connection = createFakeConnection({
        getDelay: () => device.delayMs,
        onConnect: () => events.emitConnect(connectionId),
        onBytes: (bytes) => {
          const { messages, isViolation } = readChunk(bytes);
          messages.forEach((value) => events.emitMessage(value, connectionId));
          if (isViolation) {
            connection.sever();
          }
        },
        onDisconnect: () => {
          connections.delete(connectionId);
          events.emitDisconnect(connectionId);
        },
      });
      connections.set(connectionId, connection);
      return { connectionId, connection };
    },
  };
  devices.push(device);

  const canReach = (other) =>
    !device.isOffline && !device.isPermissionDenied && !other.isOffline;

  const reportPermission = () =>
    events.emitPermission({ isDenied: device.isPermissionDenied });

  const stopAdvertising = () => {
    clearTimeout(hostingErrorTimer);
    device.room = null;
  };

  const stopListening = () => {
    stopAdvertising();
    device.isListening = false;
  };

  const advertise = ({ version, roomId, hostName, gameId }) => {
    stopListening();
    if (device.isHostingBlocked) {
      const error = new Error("bind failed: hosting is blocked");
      hostingErrorTimer = setTimeout(() => events.emitError(error), 0);
    } else {
      device.room = { version, roomId, hostName, gameId };
      device.isListening = true;
    }
  };

  const browse = (onFound, onLost) => {
    stopBrowsing?.();
    const rooms = createRoomDirectory({ onFound, onLost });
    let isStopped = false;
    const stopPolling = startPolling(() => {
      reportPermission();
      devices.forEach((other, address) => {
        if (!isStopped && other !== device && other.room && canReach(other)) {
          rooms.recordReply(other.room, address);
        }
      });
    });
    directory = rooms;
    stopBrowsing = () => {
      isStopped = true;
      stopPolling();
      rooms.clear();
    };
    return stopBrowsing;
  };

  const probePermission = () => {
    stopPermissionProbe?.();
    const stopPolling = startPolling(() => {
      if (!device.isPermissionDenied) {
        stopPolling();
      }
      reportPermission();
    });
    stopPermissionProbe = stopPolling;
    return stopPolling;
  };

  const connect = (roomId) => {
    const host = devices[directory?.findEndpoint(roomId)?.address];
    const { connectionId, connection } = device.createEndpoint();
    if (host && !canReach(host)) {
      connection.failAfter(CONNECT_TIMEOUT_MS);
    } else if (!host?.isListening || host.isRefusing) {
      connection.failAfter(device.delayMs);
    } else {
      connection.connectTo(host.createEndpoint().connection);
    }
    return connectionId;
  };

  const disconnect = (connectionId, lastMessage) => {
    connections
      .get(connectionId)
      ?.close(lastMessage && encodeLine(lastMessage));
    connections.delete(connectionId);
  };

  const faults = {
    /** Delays everything that this link sends from now on, preserving order. */
    setDelay: (delayMs) => {
      device.delayMs = delayMs;
    },
    /** Silently discards all traffic from now on, as when Wi-Fi is turned off. */
    drop: () => {
      device.isOffline = true;
      connections.forEach((connection) => connection.drop());
    },
    /** Ends `drop` for discovery and new connections; dropped ones stay silent. */
    restore: () => {
      device.isOffline = false;
    },
    /** Closes every connection, with a disconnect event on both sides. */
    sever: () => connections.forEach((connection) => connection.sever()),
    /** Refuses incoming connections while the room stays listed. */
    setRefusing: (isRefusing) => {
      device.isRefusing = isRefusing;
    },
    /** Makes `advertise` fail, as when the discovery port is in use. */
    setHostingBlocked: (isHostingBlocked) => {
      device.isHostingBlocked = isHostingBlocked;
    },
    setPermissionDenied: (isPermissionDenied) => {
      device.isPermissionDenied = isPermissionDenied;
    },
  };

  return {
    ...events.subscriptions,
    advertise,
    stopAdvertising,
    stopListening,
    browse,
    probePermission,
    connect,
    send: (message, connectionId) =>
      connections.get(connectionId)?.write(encodeLine(message)),
    disconnect,
    close: () => {
      stopListening();
      stopBrowsing?.();
      stopPermissionProbe?.();
      [...connections.keys()].forEach((id) => disconnect(id));
    },
    faults,
  };
};

/** An in-process network. Each `createLink()` is one phone's LanLink, plus `faults`. */
export const createFakeLan = () => {
  const devices = [];
  return { createLink: () => createFakeLanLink(devices) };
};
