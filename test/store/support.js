import { loadStore } from "../../src/store";
import { recordSession } from "../../src/store/thunks";
import { createMemoryStorage } from "../support/memoryStorage";

const GAME_IDS = ["snake", "sudoku"];

/** Resolves once the store's queued writes have finished. */
export const waitForWrites = () =>
  new Promise((resolve) => setImmediate(resolve));

export const launchStore = (storage = createMemoryStorage()) =>
  loadStore({ storage }, GAME_IDS);

export const finishSession = (
  store,
  { scoreDirection = "higher", ...fields } = {}
) => {
  const session = {
    id: "session",
    gameId: "snake",
    level: null,
    mode: "solo",
    score: 100,
    startedAt: "2027-01-10T10:00:00.000Z",
    result: "done",
    ...fields,
  };
  store.dispatch(recordSession({ session, scoreDirection, levelCount: 3 }));
  return waitForWrites();
};
