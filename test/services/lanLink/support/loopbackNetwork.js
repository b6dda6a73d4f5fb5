import dgram from "node:dgram";
import { once } from "node:events";
import net from "node:net";

import { createLanLink } from "../../../../src/services/lanLink";

export const LOOPBACK_ADDRESS = "127.0.0.1";

const findFreeUdpPort = async () => {
  const socket = dgram.createSocket("udp4").bind(0, LOOPBACK_ADDRESS);
  await once(socket, "listening");
  const { port } = socket.address();
  await once(socket.close(), "close");
  return port;
};

/**
 * Creates real adapters over Node's sockets, confined to loopback. It counts
 * their open sockets and passes what they receive to `onTraffic(protocol, bytes)`.
 */
export const createLoopbackNetwork = async ({ onTraffic = () => {} } = {}) => {
  const discoveryPort = await findFreeUdpPort();
  const openSockets = new Set();

  const trackSocket = (socket) => {
    openSockets.add(socket);
    return socket
      .on("close", () => openSockets.delete(socket))
      .on("message", (bytes) => onTraffic("udp", bytes))
      .on("data", (bytes) => onTraffic("tcp", bytes));
  };

  const udp = {
    createSocket: (options) => trackSocket(dgram.createSocket(options)),
  };
  const tcp = {
    createConnection: (options) => trackSocket(net.createConnection(options)),
    createServer: (onSocket) =>
      trackSocket(net.createServer((socket) => onSocket(trackSocket(socket)))),
  };

  return {
    discoveryPort,
    countSockets: () => openSockets.size,
    getServerPort: () =>
      [...openSockets].find((socket) => socket.listening).address().port,
    createLink: () =>
      createLanLink({
        udp,
        tcp,
        getLocalAddress: async () => LOOPBACK_ADDRESS,
        getProbeAddresses: () => ({ unicastAddresses: [LOOPBACK_ADDRESS] }),
        bindAddress: LOOPBACK_ADDRESS,
        discoveryPort,
      }),
  };
};
