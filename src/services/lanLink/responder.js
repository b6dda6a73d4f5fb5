import { encodeDatagram } from "./framing";
import { isProbe } from "./probe";
import { createRateLimiter } from "./rateLimiter";
import { openUdpSocket } from "./udpSocket";

// The previous responder's socket may still be releasing the port.
const MAX_BIND_ATTEMPTS = 3;
const BIND_RETRY_MS = 100;

/**
 * Answers probes on the discovery port with `getReply()`, unless that is null.
 * Returns a function that stops it.
 */
export const startResponder = ({ config, getReply, onError }) => {
  const tryAcquire = createRateLimiter({ maxPerSecond: 5, maxSourceCount: 32 });
  let socket = null;
  let retryTimer = null;

  const handleDatagram = async (bytes, source) => {
    const reply = getReply();
    if (!reply || !source.port || !isProbe(bytes)) {
      return;
    }
    if (!tryAcquire(source.address)) {
      return;
    }
    const replySocket = socket;
    const result = await replySocket.send(
      encodeDatagram(reply),
      source.port,
      source.address
    );
    if (result === "timedOut" && replySocket === socket) {
      socket.close();
      bindSocket(1);
    }
  };

  const bindSocket = async (attemptNumber) => {
    const newSocket = openUdpSocket({
      udp: config.udp,
      bindAddress: config.bindAddress,
      port: config.discoveryPort,
      onDatagram: handleDatagram,
    });
    socket = newSocket;
    const { error } = await newSocket.bindResult;
    if (!error || newSocket !== socket) {
      return;
    }
    socket.close();
    if (attemptNumber < MAX_BIND_ATTEMPTS) {
      retryTimer = setTimeout(
        () => bindSocket(attemptNumber + 1),
        BIND_RETRY_MS
      );
    } else {
      onError(error);
    }
  };

  bindSocket(1);

  return () => {
    clearTimeout(retryTimer);
    socket?.close();
    socket = null;
  };
};
