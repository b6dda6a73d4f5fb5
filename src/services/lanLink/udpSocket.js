const SEND_TIMEOUT_MS = 150;

/**
 * Binds a UDP socket. `send` waits for the bind and resolves to "sent",
 * "failed" or "timedOut". On iOS a failed send closes the native socket without
 * a callback or event, so after "timedOut" the caller needs a new socket.
 */
export const openUdpSocket = ({
  udp,
  bindAddress,
  port = 0,
  isBroadcast = false,
  onDatagram,
}) => {
  const socket = udp.createSocket({ type: "udp4" });
  const pendingSends = new Set();
  let isBinding = true;
  let isClosed = false;

  const bindResult = new Promise((resolve) => {
    const finishBind = (error) => {
      if (!isBinding) {
        return;
      }
      isBinding = false;
      if (isClosed) {
        socket.close();
      } else if (isBroadcast && !error) {
        socket.setBroadcast(true);
      }
      resolve({ error });
    };
    socket.on("listening", () => finishBind(null));
    // Stays attached for good: an error event with no listener throws.
    socket.on("error", finishBind);
  });

  socket.on("message", (bytes, source) => {
    if (!isClosed) {
      onDatagram(bytes, source);
    }
  });
  socket.bind(port, bindAddress);

  const send = async (bytes, targetPort, targetAddress) => {
    const { error: bindError } = await bindResult;
    if (bindError || isClosed) {
      return "failed";
    }
    return new Promise((resolve) => {
      const timer = setTimeout(() => finishSend("timedOut"), SEND_TIMEOUT_MS);
      const finishSend = (result) => {
        clearTimeout(timer);
        pendingSends.delete(finishSend);
        resolve(result);
      };
      pendingSends.add(finishSend);
      socket.send(bytes, 0, bytes.length, targetPort, targetAddress, (error) =>
        finishSend(error ? "failed" : "sent")
      );
    });
  };

  const close = () => {
    if (isClosed) {
      return;
    }
    isClosed = true;
    pendingSends.forEach((finishSend) => finishSend("failed"));
    // Android runs bind and close on separate threads, so a close that overtook
    // the bind would leave the socket open.
    if (!isBinding) {
      socket.close();
    }
  };

  return { bindResult, send, close };
};
