import { getSubnetProbeAddresses } from "./addresses";
import { startBrowser, startPermissionProbe } from "./discovery";
import { createLinkEvents } from "./linkEvents";
import { startResponder } from "./responder";
import { CONNECT_TIMEOUT_MS, createTcpConnection } from "./tcpConnection";
import { startTcpListener } from "./tcpListener";

const DISCOVERY_PORT = 47315;

/**
 * Creates the LanLink described in docs/friends-mode.md. It opens no socket
 * until a call needs one, and can be used again after `close`.
 *
 * `udp` and `tcp` are react-native-udp and react-native-tcp-socket, or Node's
 * `dgram` and `net`. `getLocalAddress` resolves to the Wi-Fi IPv4 address.
 */
export const createLanLink = ({
  udp,
  tcp,
  getLocalAddress,
  getProbeAddresses = getSubnetProbeAddresses,
  bindAddress = "0.0.0.0",
  discoveryPort = DISCOVERY_PORT,
}) => {
  const config = {
    udp,
    getLocalAddress,
    getProbeAddresses,
    bindAddress,
    discoveryPort,
  };
  const events = createLinkEvents();
  const connections = new Map();
  let lastConnectionId = 0;
  let listener = null;
  let browser = null;
  let stopResponder = null;
  let stopPermissionProbe = null;

  const handleLoss = (connectionId) => {
    connections.delete(connectionId);
    events.emitDisconnect(connectionId);
  };

  const addConnection = (createConnection) => {
    lastConnectionId += 1;
    connections.set(lastConnectionId, createConnection(lastConnectionId));
    return lastConnectionId;
  };

  const addSocket = (socket, isConnected) =>
    addConnection((connectionId) =>
      createTcpConnection({
        socket,
        isConnected,
        onConnect: () => events.emitConnect(connectionId),
        onMessage: (message) => events.emitMessage(message, connectionId),
        onDisconnect: () => handleLoss(connectionId),
      })
    );

  // Fails asynchronously, as a refused connection does.
  const addFailedConnection = () =>
    addConnection((connectionId) => {
      const timer = setTimeout(() => handleLoss(connectionId), 0);
      return { send: () => {}, close: () => clearTimeout(timer) };
    });

  const stopAdvertising = () => {
    stopResponder?.();
    stopResponder = null;
  };

  const stopListening = () => {
    stopAdvertising();
    listener?.stop();
    listener = null;
  };

  const handleHostingError = (error) => {
    stopListening();
    events.emitError(error);
  };

  const advertise = ({ version, roomId, hostName, gameId }) => {
    listener ??= startTcpListener({
      tcp,
      bindAddress,
      onSocket: (socket) => events.emitConnect(addSocket(socket, true)),
      onError: handleHostingError,
    });
    stopAdvertising();
    stopResponder = startResponder({
      config,
      getReply: () => {
        const port = listener.getPort();
        return port && { version, roomId, hostName, gameId, port };
      },
      onError: handleHostingError,
    });
  };

  const browse = (onFound, onLost) => {
    browser?.stop();
    browser = startBrowser({
      config,
      onFound,
      onLost,
      onPermission: events.emitPermission,
    });
    return browser.stop;
  };

  const probePermission = () => {
    stopPermissionProbe?.();
    stopPermissionProbe = startPermissionProbe({
      config,
      onPermission: events.emitPermission,
    });
    return stopPermissionProbe;
  };

  const connect = (roomId) => {
    const endpoint = browser?.findEndpoint(roomId);
    if (!endpoint) {
      return addFailedConnection();
    }
    // No `interface` option: "wifi" would bind the whole Android process for good.
    const socket = tcp.createConnection({
      host: endpoint.address,
      port: endpoint.port,
      connectTimeout: CONNECT_TIMEOUT_MS,
    });
    return addSocket(socket, false);
  };

  const disconnect = (connectionId, lastMessage) => {
    connections.get(connectionId)?.close(lastMessage);
    connections.delete(connectionId);
  };

  const close = () => {
    stopListening();
    browser?.stop();
    stopPermissionProbe?.();
    [...connections.keys()].forEach((connectionId) => disconnect(connectionId));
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
      connections.get(connectionId)?.send(message),
    disconnect,
    close,
  };
};
