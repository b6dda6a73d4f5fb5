// Plays real matches between processes in network namespaces. Needs root.
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { createNamespacePair } from "./namespaces";
import { startRemotePlayer } from "./remotePlayer";

// 15 s, plus an allowance for scheduling on a loaded machine.
const DISCONNECT_TIMEOUT_MS = 17_000;
// Keeps scripted play below the limit of 20 messages a second.
const MOVE_INTERVAL_MS = 100;

const SCENARIOS = [
  { label: "open", addresses: { host: "10.77.1.20", guest: "10.77.1.30" } },
  {
    label: "broadcast-blocked",
    addresses: { host: "10.77.1.200", guest: "10.77.1.30" },
    isBroadcastBlocked: true,
  },
  // The sweep covers only the guest's /24, so only a broadcast finds this host.
  {
    label: "broadcast-only",
    addresses: { host: "10.77.2.20", guest: "10.77.1.30" },
  },
];

const playColumns = async ({ starter, follower, columns }) => {
  for (const [index, column] of columns.entries()) {
    const player = index % 2 === 0 ? starter : follower;
    await sleep(MOVE_INTERVAL_MS);
    await player.waitUntil(
      ({ match }) =>
        match?.canMove && match.board.filter(Boolean).length === index
    );
    player.runCommand("playMove", column);
  }
};

const waitForBoth = ({ host, guest }, predicate, timeoutMs) =>
  Promise.all(
    [host, guest].map((player) => player.waitUntil(predicate, timeoutMs))
  );

const STEPS = {
  "the guest discovers the room": async (context) => {
    await waitForBoth(context, ({ status }) => status === "closed");
    context.host.runCommand("start");
    context.guest.runCommand("start");
    const state = await context.guest.waitUntil(({ rooms }) => rooms.length);
    assert.equal(state.rooms[0].hostName, "Ana");
    if (context.isBroadcastBlocked) {
      assert.ok(context.namespaces.host.countBlockedBroadcasts() > 0);
    }
  },
  "the host accepts the guest": async ({ host, guest }) => {
    const listing = await guest.waitUntil(({ rooms }) => rooms.length);
    guest.runCommand("joinRoom", listing.rooms[0].roomId);
    const { request } = await host.waitUntil((state) => state.request);
    assert.equal(request.guestName, "李明");
    host.runCommand("acceptRequest", request.requestId);
    await guest.waitUntil(({ status }) => status === "playing");
  },
  "the host wins on both boards": async (context) => {
    const { host: starter, guest: follower } = context;
    await playColumns({ starter, follower, columns: [0, 1, 0, 1, 0, 1, 0] });
    const states = await waitForBoth(context, ({ match }) => match.outcome);
    assert.deepEqual(states[0].match.board, states[1].match.board);
    assert.deepEqual(states[1].match.outcome, {
      result: "lose",
      winnerNumber: 1,
      winningCells: [14, 21, 28, 35],
    });
  },
  "the guest starts and wins the rematch": async (context) => {
    const { guest: starter, host: follower } = context;
    [starter, follower].forEach((player) =>
      player.runCommand("requestRematch")
    );
    await waitForBoth(context, ({ match }) => match.roundNumber === 2);
    await playColumns({ starter, follower, columns: [0, 0, 1, 1, 2, 2, 3] });
    for (const state of await waitForBoth(
      context,
      ({ match }) => match.outcome
    )) {
      assert.deepEqual(state.match.tally, { local: 1, friend: 1, draws: 0 });
    }
  },
  "both sides detect a downed link": async (context) => {
    const startTime = performance.now();
    context.namespaces.guest.setLinkDown();
    await waitForBoth(
      context,
      ({ status }) => status === "disconnected",
      DISCONNECT_TIMEOUT_MS
    );
    return `${((performance.now() - startTime) / 1000).toFixed(1)} s`;
  },
};

const cleanups = [];
const addCleanup = (cleanup) => cleanups.unshift(cleanup);

const createContext = ({ label, addresses, isBroadcastBlocked }) => {
  const namespaces = createNamespacePair({ label, addresses, addCleanup });
  if (isBroadcastBlocked) {
    namespaces.host.blockBroadcast();
  }
  const startPlayer = (role, name) =>
    startRemotePlayer({
      namespace: namespaces[role],
      args: [role, name, addresses[role]],
      addCleanup,
    });
  return {
    namespaces,
    isBroadcastBlocked,
    host: startPlayer("host", "Ana"),
    guest: startPlayer("guest", "李明"),
  };
};

/** Returns the number of steps that passed; a failure also fails the later ones. */
const runScenario = async (scenario) => {
  let passedCount = 0;
  let stepName = "the namespaces are created";
  try {
    const context = createContext(scenario);
    for (stepName of Object.keys(STEPS)) {
      const note = await STEPS[stepName](context);
      console.log(`ok    ${scenario.label}: ${stepName} ${note ?? ""}`.trim());
      passedCount += 1;
    }
  } catch (error) {
    console.log(`FAIL  ${scenario.label}: ${stepName}\n${error.message}`);
  }
  return passedCount;
};

const runAllScenarios = async () => {
  let passedCount = 0;
  for (const count of await Promise.all(SCENARIOS.map(runScenario))) {
    passedCount += count;
  }
  const failedCount =
    SCENARIOS.length * Object.keys(STEPS).length - passedCount;
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exit(failedCount === 0 ? 0 : 1);
};

process.on("exit", () => cleanups.forEach((cleanup) => cleanup()));
process.on("SIGINT", () => process.exit(130));
process.on("SIGTERM", () => process.exit(143));

runAllScenarios();
