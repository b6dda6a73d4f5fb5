import { createAudio } from "../src/services/audio";
import { createSeed } from "../src/services/seed";
import { storage } from "../src/services/storage";

import { FRIENDS_SCENARIOS } from "./friendsScenarios";
import { createFriendsServices } from "./friendsServices";
import { SCENARIOS } from "./scenarios";

const failingStorage = {
  ...storage,
  writeItem: async (key) => {
    throw new Error(`The failing-write scenario refuses key "${key}"`);
  },
};

// The Escape key stands in for Android's Back button.
const createBackButton = () => {
  const subscribers = [];
  window.addEventListener("keydown", (event) => {
    if (event.key === "Escape") {
      subscribers.at(-1)?.();
    }
  });
  return {
    subscribe: (onPress) => {
      subscribers.push(onPress);
      return () => subscribers.splice(subscribers.indexOf(onPress), 1);
    },
  };
};

const createSeedSequence = (firstSeed) => {
  let nextSeed = firstSeed;
  return () => nextSeed++;
};

const loadScenario = async (name) => {
  if (!SCENARIOS[name]) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`
    );
  }
  const records = await SCENARIOS[name]();
  localStorage.clear();
  for (const [key, value] of Object.entries(records)) {
    await storage.writeItem(key, JSON.stringify(value));
  }
};

/** Resolves to the preview's services, configured by the URL's `searchParams`. */
export const createPreviewServices = async (searchParams) => {
  const scenario = searchParams.get("scenario");
  const seed = searchParams.get("seed");
  if (scenario) {
    await loadScenario(scenario);
  }
  return {
    ...createFriendsServices(FRIENDS_SCENARIOS[scenario]),
    audio: searchParams.has("mute") ? { playSound: () => {} } : createAudio(),
    backButton: createBackButton(),
    createSeed: seed ? createSeedSequence(Number(seed)) : createSeed,
    // Browser tests and benchmarks observe feedback through this event.
    haptics: {
      playHaptic: (eventName) =>
        window.dispatchEvent(
          new CustomEvent("feedback", { detail: eventName })
        ),
    },
    storage: scenario === "failing-write" ? failingStorage : storage,
  };
};
