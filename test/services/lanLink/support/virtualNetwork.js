const LATENCY_MS = 5;

/** Runs `callback` asynchronously, as the React Native bridge does. */
export const deferCallback = (callback) => Promise.resolve().then(callback);

/** An in-memory IP network for the fake native modules. It opens no real socket. */
export const createVirtualNetwork = () => {
  const udpSockets = new Set();
  const tcpServers = new Set();
  const datagrams = [];
  let lastPort = 50000;

  const transmit = (deliver) => setTimeout(deliver, LATENCY_MS);

  return {
    udpSockets,
    tcpServers,
    /** Every datagram sent so far. */
    datagrams,
    transmit,
    allocatePort: () => (lastPort += 1),
    sendDatagram: (datagram) => {
      datagrams.push(datagram);
      const isBroadcast = datagram.toAddress === "255.255.255.255";
      [...udpSockets]
        .filter(
          (socket) =>
            socket.port === datagram.toPort &&
            (isBroadcast
              ? socket.canReceiveBroadcast
              : socket.address === datagram.toAddress)
        )
        .forEach((socket) =>
          transmit(() => udpSockets.has(socket) && socket.receive(datagram))
        );
    },
  };
};
