import { once } from "node:events";

const PLAYER_PATH = require.resolve("./player");
const DEFAULT_TIMEOUT_MS = 20_000;

/** Starts player.js in `namespace` and mirrors the state of its machine. */
export const startRemotePlayer = ({ namespace, args, addCleanup }) => {
  const child = namespace.spawnNode([
    "-r",
    "esbuild-register",
    PLAYER_PATH,
    ...args,
  ]);
  addCleanup(() => child.kill());
  let state = null;
  child.on("message", (nextState) => (state = nextState));

  return {
    runCommand: (command, ...commandArgs) =>
      child.send({ command, args: commandArgs }),
    /** Resolves to the first state that satisfies `predicate`. */
    waitUntil: async (predicate, timeoutMs = DEFAULT_TIMEOUT_MS) => {
      const signal = AbortSignal.timeout(timeoutMs);
      while (!state || !predicate(state)) {
        await once(child, "message", { signal }).catch((cause) => {
          const message = `no state satisfied ${predicate} in ${timeoutMs} ms; the last was ${JSON.stringify(state)}`;
          throw new Error(message, { cause });
        });
      }
      return state;
    },
  };
};
