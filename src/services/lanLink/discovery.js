import { parseRoomReply } from "../../friends/messages";

import { decodeDatagram } from "./framing";
import { startProber } from "./prober";
import { createRateLimiter } from "./rateLimiter";
import { createRoomDirectory } from "./roomDirectory";

const SWEEP_INTERVAL_MS = 3000;
const REFRESH_INTERVAL_MS = 1000;
const PERMISSION_INTERVAL_MS = 1000;
const FAILED_ROUNDS_FOR_DENIAL = 3;

const resolveProbeAddresses = async (config) => {
  // A rejection means that the phone has no address yet; the next round retries.
  const localAddress = await config.getLocalAddress().catch(() => null);
  return config.getProbeAddresses(localAddress);
};

/** iOS has no API for the permission, so it is inferred from the send results. */
const createPermissionTracker = (onPermission) => {
  let failedRoundCount = 0;
  return (hasSentUnicast) => {
    failedRoundCount = hasSentUnicast ? 0 : failedRoundCount + 1;
    if (hasSentUnicast || failedRoundCount >= FAILED_ROUNDS_FOR_DENIAL) {
      onPermission({ isDenied: !hasSentUnicast });
    }
  };
};

/** Sweeps the subnet for rooms and re-probes the hosts that have replied. */
export const startBrowser = ({ config, onFound, onLost, onPermission }) => {
  const directory = createRoomDirectory({ onFound, onLost });
  const tryAcquire = createRateLimiter({ maxPerSecond: 5, maxSourceCount: 64 });

  const handleDatagram = (bytes, { address }) => {
    const reply = tryAcquire(address) && parseRoomReply(decodeDatagram(bytes));
    if (reply) {
      directory.recordReply(reply, address);
    }
  };

  const stopSweep = startProber({
    config,
    intervalMs: SWEEP_INTERVAL_MS,
    getAddresses: () => resolveProbeAddresses(config),
    onDatagram: handleDatagram,
    onRoundSent: createPermissionTracker(onPermission),
  });
  const stopRefresh = startProber({
    config,
    intervalMs: REFRESH_INTERVAL_MS,
    getAddresses: () => ({ unicastAddresses: directory.listAddresses() }),
    onDatagram: handleDatagram,
  });

  return {
    findEndpoint: directory.findEndpoint,
    stop: () => {
      stopSweep();
      stopRefresh();
      directory.clear();
    },
  };
};

/** Sends one unicast probe a round until one succeeds. Returns a function that stops it. */
export const startPermissionProbe = ({ config, onPermission }) => {
  const trackRound = createPermissionTracker(onPermission);
  let roundIndex = -1;

  const stop = startProber({
    config,
    intervalMs: PERMISSION_INTERVAL_MS,
    // Each round takes the next address: a send to an absent host can fail too.
    getAddresses: async () => {
      const { unicastAddresses } = await resolveProbeAddresses(config);
      roundIndex = (roundIndex + 1) % Math.max(unicastAddresses.length, 1);
      return {
        unicastAddresses: unicastAddresses.slice(roundIndex, roundIndex + 1),
      };
    },
    onRoundSent: (hasSentUnicast) => {
      if (hasSentUnicast) {
        stop();
      }
      trackRound(hasSentUnicast);
    },
  });

  return stop;
};
