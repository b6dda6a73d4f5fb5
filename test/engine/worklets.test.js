import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { advanceFrame } from "../../src/engine/timestep";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");

const isWorkletFile = (file) =>
  readFileSync(path.join(SOURCE_DIRECTORY, file), "utf8").startsWith(
    '"worklet";'
  );

const workletFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith(".js"))
  .filter(isWorkletFile);

const realTimeGames = readdirSync(path.join(SOURCE_DIRECTORY, "games")).filter(
  (name) => {
    const entryPath = path.join(SOURCE_DIRECTORY, "games", name, "index.js");
    return (
      existsSync(entryPath) &&
      readFileSync(entryPath, "utf8").includes("isRealTime: true")
    );
  }
);

/** Lists the paths from `value` to functions that are not worklets and to captures of undefined. */
const listFaults = (value, valuePath, visitedValues = new Set()) => {
  if (Object(value) !== value || visitedValues.has(value)) {
    return [];
  }
  visitedValues.add(value);
  const isFunction = typeof value === "function";
  if (isFunction && !value.__workletHash) {
    return [valuePath];
  }
  return Object.entries(isFunction ? value.__closure : value).flatMap(
    ([name, member]) =>
      isFunction && member === undefined
        ? [`${valuePath}.${name}`]
        : listFaults(member, `${valuePath}.${name}`, visitedValues)
  );
};

test.each(workletFiles)("%s reaches only worklets", (file) => {
  expect(listFaults(require(path.join(SOURCE_DIRECTORY, file)), file)).toEqual(
    []
  );
});

describe.each(realTimeGames)("%s", (name) => {
  const rulesFile = path.join("games", name, "game.js");

  const simulateSeconds = (seconds, framesPerSecond) => {
    const rules = require(path.join(SOURCE_DIRECTORY, rulesFile));
    const state = rules.createInitialState({
      mode: "solo",
      level: 1,
      difficulty: "medium",
      seed: 5,
    });
    const input = { ...rules.INITIAL_CONTROLS, commands: [] };
    let remainderMs = 0;
    for (let frame = 0; frame < seconds * framesPerSecond; frame += 1) {
      remainderMs = advanceFrame(
        rules.advanceState,
        state,
        input,
        1000 / framesPerSecond,
        remainderMs
      );
    }
    return state;
  };

  test("keeps its rules in a worklet file", () => {
    expect(workletFiles).toContain(rulesFile);
  });

  test.each([30, 120])(
    "reaches the same state at %d and 60 frames a second",
    (framesPerSecond) => {
      expect(simulateSeconds(8, framesPerSecond)).toEqual(
        simulateSeconds(8, 60)
      );
    }
  );

  test("keeps a state of finite numbers, which survives JSON", () => {
    const invalidKeys = [];
    JSON.stringify(simulateSeconds(8, 60), (key, value) => {
      if (typeof value === "number" && !Number.isFinite(value)) {
        invalidKeys.push(key);
      }
      return value;
    });
    expect(invalidKeys).toEqual([]);
  });
});
