/** Listens on an ephemeral port. `getPort` returns null until it is bound. */
export const startTcpListener = ({ tcp, bindAddress, onSocket, onError }) => {
  let port = null;
  let isStopped = false;

  const server = tcp.createServer((socket) => {
    if (isStopped) {
      socket.on("error", () => {});
      socket.destroy();
    } else {
      onSocket(socket);
    }
  });

  server.on("listening", () => {
    // react-native-tcp-socket ignores a close() that precedes this event.
    if (isStopped) {
      server.close();
    } else {
      port = server.address().port;
    }
  });

  server.on("error", (error) => {
    if (isStopped) {
      return;
    }
    isStopped = true;
    // react-native-tcp-socket has already closed the server and cleared
    // `listening`; a second close() crashes the app on Android.
    if (server.listening) {
      server.close();
    }
    onError(error);
  });

  server.listen({ port: 0, host: bindAddress });

  return {
    getPort: () => port,
    stop: () => {
      if (!isStopped && port !== null) {
        server.close();
      }
      isStopped = true;
    },
  };
};
