import { execFileSync, spawn } from "node:child_process";

const INTERFACE_NAME = "lan0";

const BLOCK_BROADCAST_RULES = `
table ip filter {
  chain input {
    type filter hook input priority 0;
    meta pkttype broadcast counter drop
  }
}`;

const runIp = (args, input) =>
  execFileSync("ip", args.split(" "), { input, encoding: "utf8" });

const createNamespace = (name) => {
  runIp(`netns add ${name}`);
  return {
    name,
    configure: (address) => {
      runIp(`-n ${name} address add ${address}/16 dev ${INTERFACE_NAME}`);
      // The kernel delivers "host unreachable" errors through loopback.
      runIp(`-n ${name} link set lo up`);
      runIp(`-n ${name} link set ${INTERFACE_NAME} up`);
      // 255.255.255.255 needs a route, which a phone gets from its router.
      runIp(`-n ${name} route add default dev ${INTERFACE_NAME}`);
    },
    setLinkDown: () => runIp(`-n ${name} link set ${INTERFACE_NAME} down`),
    blockBroadcast: () =>
      runIp(`netns exec ${name} nft -f -`, BLOCK_BROADCAST_RULES),
    countBlockedBroadcasts: () =>
      Number(
        /packets (\d+)/.exec(runIp(`netns exec ${name} nft list ruleset`))[1]
      ),
    spawnNode: (args) =>
      spawn("ip", ["netns", "exec", name, process.execPath, ...args], {
        stdio: ["ignore", "inherit", "inherit", "ipc"],
      }),
    remove: () => runIp(`netns delete ${name}`),
  };
};

/**
 * Creates two namespaces joined by one veth pair and by nothing else, so their
 * traffic cannot reach the machine's network. `addCleanup` receives their removal.
 */
export const createNamespacePair = ({ label, addresses, addCleanup }) => {
  const [host, guest] = ["host", "guest"].map((role) => {
    const namespace = createNamespace(`arcade-${process.pid}-${label}-${role}`);
    addCleanup(namespace.remove);
    return namespace;
  });
  runIp(
    `-n ${host.name} link add ${INTERFACE_NAME} type veth peer name ${INTERFACE_NAME} netns ${guest.name}`
  );
  host.configure(addresses.host);
  guest.configure(addresses.guest);
  return { host, guest };
};
