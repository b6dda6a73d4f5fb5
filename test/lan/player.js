// One phone: runs a state machine on the real adapter, commanded over IPC.
import assert from "node:assert/strict";
import dgram from "node:dgram";
import net from "node:net";
import { networkInterfaces } from "node:os";

import { createGuest } from "../../src/friends/guest";
import { createHost } from "../../src/friends/host";
import { createLanLink } from "../../src/services/lanLink";

const [role, name, address] = process.argv.slice(2);

// This process broadcasts and sweeps, so it refuses to run on any other network.
assert.deepEqual(
  Object.keys(networkInterfaces()).filter(
    (key) => !["lo", "lan0"].includes(key)
  ),
  [],
  "player.js must run inside a namespace created by run.js"
);

const createMachine = role === "host" ? createHost : createGuest;
const machine = createMachine({
  link: createLanLink({
    udp: dgram,
    tcp: net,
    getLocalAddress: async () => address,
  }),
  player: { playerId: `${role}-id`, name },
  gameId: "connect4",
});

machine.subscribe(() => process.send(machine.getState()));
process.on("message", ({ command, args }) => machine[command](...args));
process.on("disconnect", () => process.exit());
process.send(machine.getState());
