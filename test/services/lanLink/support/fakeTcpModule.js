import { deferCallback } from "./virtualNetwork";

// Odd and small, so that chunks end inside multi-byte characters.
const CHUNK_BYTES = 7;

const splitIntoChunks = (bytes) =>
  Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)
  );

/** Reproduces the native half of react-native-tcp-socket on `phone.platform`. */
export const createFakeTcpModule = ({ phone, network, emit }) => {
  const sockets = new Map();
  const isIos = phone.platform === "ios";
  let lastAcceptedId = 0;

  // Android throws on a native thread, which ends the app.
  const reportMissingSocket = (id, methodName) => {
    if (isIos) {
      deferCallback(() => emit("error", { id, error: "no client found" }));
    } else {
      phone.crashes.push(`${methodName}: No socket with id ${id}`);
    }
  };

  const closeSocket = (id) => {
    const socket = sockets.get(id);
    sockets.delete(id);
    network.tcpServers.delete(socket);
    if (socket.peer) {
      network.transmit(socket.peer.receiveEnd);
    }
    deferCallback(() => emit("close", { id }));
  };

  const addClient = (id) => {
    const client = {
      peer: null,
      receiveData: (bytes) =>
        splitIntoChunks(bytes).forEach(
          (chunk) =>
            sockets.has(id) &&
            emit("data", { id, data: chunk.toString("base64") })
        ),
      receiveEnd: () => {
        // iOS closes the socket itself and raises only `close`.
        if (sockets.has(id) && isIos) {
          sockets.delete(id);
          emit("close", { id });
        } else if (sockets.has(id)) {
          emit("end", { id });
        }
      },
    };
    sockets.set(id, client);
    return client;
  };

  const destroy = (id) => {
    if (sockets.has(id)) {
      closeSocket(id);
    } else if (isIos) {
      reportMissingSocket(id, "destroy");
    }
  };

  const nativeModule = {
    listen: (id, { host }) =>
      deferCallback(() => {
        const server = {
          address: phone.address,
          port: network.allocatePort(),
          fail: () => emit("error", { id, error: "accept failed" }),
          accept: (peer) => {
            lastAcceptedId -= 1;
            peer.peer = Object.assign(addClient(lastAcceptedId), { peer });
            const info = { id: lastAcceptedId, connection: {} };
            emit("connection", { id, info });
          },
        };
        sockets.set(id, server);
        network.tcpServers.add(server);
        const connection = { localAddress: host, localPort: server.port };
        emit("listening", { id, connection });
      }),
    connect: (id, host, port, options) => {
      phone.connectOptions.push(options);
      const client = addClient(id);
      network.transmit(() => {
        // An unreachable host never answers.
        if (!sockets.has(id) || phone.isUnreachable(host)) {
          return;
        }
        const server = [...network.tcpServers].find(
          (candidate) => candidate.address === host && candidate.port === port
        );
        if (server) {
          server.accept(client);
          emit("connect", { id, connection: {} });
        } else {
          emit("error", { id, error: "Connection refused" });
        }
      });
    },
    write: (id, data, msgId) => {
      const client = sockets.get(id);
      if (!client) {
        reportMissingSocket(id, "write");
        return;
      }
      // The write is queued, and closing the socket first discards it.
      deferCallback(() => {
        if (sockets.has(id)) {
          const bytes = Buffer.from(data, "base64");
          network.transmit(() => client.peer.receiveData(bytes));
          emit("written", { id, msgId });
        }
      });
    },
    setNoDelay: (id) => {
      if (!sockets.has(id)) {
        reportMissingSocket(id, "setNoDelay");
      }
    },
    // Only iOS waits for queued writes.
    end: (id) => (isIos ? deferCallback(() => destroy(id)) : destroy(id)),
    destroy,
    close: (id) =>
      sockets.has(id) ? closeSocket(id) : reportMissingSocket(id, "close"),
  };

  return { nativeModule, countSockets: () => sockets.size };
};
