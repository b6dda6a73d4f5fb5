import { createLineReader, encodeLine } from "./framing";

export const CONNECT_TIMEOUT_MS = 5000;
const FLUSH_TIMEOUT_MS = 1000;

/**
 * Carries JSON lines over `socket`. No callback fires after `close`.
 *
 * react-native-tcp-socket throws on a write before `connect`, and on Android a
 * write after the remote side closed crashes the app, so `status` guards each one.
 */
export const createTcpConnection = ({
  socket,
  isConnected,
  onConnect,
  onMessage,
  onDisconnect,
}) => {
  const readChunk = createLineReader();
  let status = "connecting"; // then "open", "flushing" and "closed"
  let timer = null;

  const destroySocket = () => {
    if (status !== "closed") {
      status = "closed";
      clearTimeout(timer);
      socket.destroy();
    }
  };

  const handleLoss = () => {
    const isUnexpected = status === "connecting" || status === "open";
    destroySocket();
    if (isUnexpected) {
      onDisconnect();
    }
  };

  const enterOpen = () => {
    clearTimeout(timer);
    status = "open";
    socket.setNoDelay(true);
  };

  socket.on("data", (chunk) => {
    if (status !== "open") {
      return;
    }
    const { messages, isViolation } = readChunk(chunk);
    for (const message of messages) {
      // A listener may close the connection between two merged lines.
      if (status === "open") {
        onMessage(message);
      }
    }
    if (isViolation && status === "open") {
      handleLoss();
    }
  });
  socket.on("end", handleLoss);
  socket.on("error", handleLoss);
  socket.on("close", handleLoss);

  if (isConnected) {
    enterOpen();
  } else {
    timer = setTimeout(handleLoss, CONNECT_TIMEOUT_MS);
    socket.on("connect", () => {
      if (status === "connecting") {
        enterOpen();
        onConnect();
      }
    });
  }

  return {
    send: (message) => {
      // A full write buffer means that the peer has stopped reading. The loss is
      // reported from a timer so that `send` never re-enters its caller.
      if (status === "open" && !socket.write(encodeLine(message))) {
        clearTimeout(timer);
        timer = setTimeout(handleLoss, 0);
      }
    },
    close: (lastMessage) => {
      if (status === "open" && lastMessage) {
        // Android's end() discards queued writes unless it carries the data.
        status = "flushing";
        clearTimeout(timer);
        timer = setTimeout(destroySocket, FLUSH_TIMEOUT_MS);
        socket.end(encodeLine(lastMessage));
      } else {
        destroySocket();
      }
    },
  };
};
