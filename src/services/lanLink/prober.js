import { PROBE_BYTES } from "./probe";
import { openUdpSocket } from "./udpSocket";

// Bounds a round to 16 send timeouts, since batches run in parallel.
const BATCH_SIZE = 16;
// On Android, react-native-udp adds and removes sockets in one unsynchronised
// table from different threads, so the closes of a round precede the next opens.
const CLOSE_LEAD_MS = 100;

const splitIntoBatches = (addresses) =>
  Array.from({ length: Math.ceil(addresses.length / BATCH_SIZE) }, (_, index) =>
    addresses.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)
  );

/**
 * Probes `await getAddresses()` in rounds, each on fresh sockets that stay open
 * for most of `intervalMs` to receive replies. `onRoundSent(hasSentUnicast)` follows
 * each round that had unicast addresses. Returns a function that stops it.
 */
export const startProber = ({
  config,
  intervalMs,
  getAddresses,
  onDatagram = () => {},
  onRoundSent = () => {},
}) => {
  let sockets = [];
  let timedOutAddresses = new Set();
  let timer = null;
  let isStopped = false;

  const openSocket = (isBroadcast) => {
    const { udp, bindAddress } = config;
    const socket = openUdpSocket({ udp, bindAddress, isBroadcast, onDatagram });
    sockets.push(socket);
    return socket;
  };

  const closeSockets = () => {
    sockets.forEach((socket) => socket.close());
    sockets = [];
  };

  // A failed send on iOS also loses the replies due on that socket, so the
  // addresses that failed in the previous round go first.
  const orderBatch = (batch) => [
    ...batch.filter((address) => timedOutAddresses.has(address)),
    ...batch.filter((address) => !timedOutAddresses.has(address)),
  ];

  const sendBatch = async (batch) => {
    const sends = [];
    let socket = null;
    for (const address of orderBatch(batch)) {
      if (isStopped) {
        break;
      }
      socket ??= openSocket(false);
      const result = await socket.send(
        PROBE_BYTES,
        config.discoveryPort,
        address
      );
      sends.push({ address, result });
      if (result === "timedOut") {
        socket = null;
      }
    }
    return sends;
  };

  const endRound = () => {
    closeSockets();
    timer = setTimeout(runRound, CLOSE_LEAD_MS);
  };

  const runRound = async () => {
    const { broadcastAddress, unicastAddresses } = await getAddresses();
    if (broadcastAddress && !isStopped) {
      // The result is ignored: an iPhone cannot broadcast without an entitlement.
      openSocket(true).send(
        PROBE_BYTES,
        config.discoveryPort,
        broadcastAddress
      );
    }
    const batches = splitIntoBatches(unicastAddresses);
    const sends = (await Promise.all(batches.map(sendBatch))).flat();
    if (isStopped) {
      return;
    }
    timedOutAddresses = new Set(
      sends
        .filter(({ result }) => result === "timedOut")
        .map(({ address }) => address)
    );
    timer = setTimeout(endRound, intervalMs - CLOSE_LEAD_MS);
    if (sends.length > 0) {
      onRoundSent(sends.some(({ result }) => result === "sent"));
    }
  };

  runRound();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    closeSockets();
  };
};
