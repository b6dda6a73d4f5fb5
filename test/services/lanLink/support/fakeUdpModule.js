import { deferCallback } from "./virtualNetwork";

/** Reproduces the native half of react-native-udp on `phone.platform`. */
export const createFakeUdpModule = ({ phone, network, emit }) => {
  const sockets = new Map();
  const isIos = phone.platform === "ios";

  // iOS reports a string and Android a plain object; neither has a `code`.
  const createError = (message) =>
    isIos ? message : { key: "error", message };

  const withSocket = (id, callback, action) =>
    deferCallback(() =>
      sockets.has(id)
        ? action(sockets.get(id))
        : callback(createError(`no client found with id ${id}`))
    );

  const isPortInUse = (port) =>
    [...network.udpSockets].some(
      (socket) => socket.address === phone.address && socket.port === port
    );

  const canSend = (socket, address) =>
    !phone.isPermissionDenied &&
    !phone.isUnreachable(address) &&
    (address !== "255.255.255.255" || (!isIos && socket.isBroadcast));

  const nativeModule = {
    createSocket: (id) => {
      sockets.set(id, {
        address: phone.address,
        canReceiveBroadcast: !isIos,
        receive: ({ data, fromAddress, fromPort }) =>
          emit(`udp-${id}-data`, {
            data,
            address: fromAddress,
            port: fromPort,
          }),
      });
    },
    bind: (id, port, address, options, callback) =>
      withSocket(id, callback, (socket) => {
        if (isPortInUse(port)) {
          callback(createError("Address already in use"));
          return;
        }
        socket.port = port || network.allocatePort();
        network.udpSockets.add(socket);
        // Android echoes the requested port, even when it is 0.
        callback(null, { address, port: isIos ? socket.port : port });
      }),
    setBroadcast: (id, isBroadcast, callback) =>
      withSocket(id, callback, (socket) => {
        socket.isBroadcast = isBroadcast;
        callback();
      }),
    send: (id, data, toPort, toAddress, callback) =>
      withSocket(id, callback, (socket) => {
        if (!socket.isDead && canSend(socket, toAddress)) {
          const source = { fromAddress: phone.address, fromPort: socket.port };
          network.sendDatagram({ ...source, toAddress, toPort, data });
          callback();
        } else if (isIos) {
          // The socket closes with no callback and no event.
          socket.isDead = true;
          network.udpSockets.delete(socket);
        } else {
          callback(createError("sendto failed"));
        }
      }),
    close: (id, callback) =>
      withSocket(id, callback, (socket) => {
        network.udpSockets.delete(socket);
        sockets.delete(id);
        callback();
      }),
  };

  return {
    nativeModule,
    countSockets: () => sockets.size,
    /** After a receive error, Android stays bound but silently stops receiving. */
    failReceiving: () =>
      sockets.forEach((socket) => {
        socket.receive = () => {};
      }),
  };
};
