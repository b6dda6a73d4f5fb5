import {
  createBest,
  createLevelProgress,
  createPreferences,
  createSavedGame,
} from "../../dev/sampleRecords";
import { scoresReset } from "../../src/store/actions";
import { contentCursorChanged } from "../../src/store/contentCursors";
import { preferencesChanged } from "../../src/store/preferences";
import { getRecord } from "../../src/store/records";
import { DEFAULT_STATE } from "../../src/store/reducer";
import { gameSaved } from "../../src/store/savedGames";
import { toastHidden } from "../../src/store/transient";
import { createMemoryStorage } from "../support/memoryStorage";

import { finishSession, launchStore, waitForWrites } from "./support";

const RECORDS = {
  preferences: createPreferences({ playerName: "Mia", playerId: "id" }),
  bestScores: [createBest("sudoku", 90, 1), createBest("snake", 500)],
  streak: { current: 2, longest: 4, lastPlayedDate: "2020-01-02" },
  levelProgress: [createLevelProgress("sudoku", 2)],
  sessions: [
    { id: "old", gameId: "snake", endedAt: "2020-01-02T10:00:00.000Z" },
  ],
  playedDates: ["2020-01-02"],
  contentCursors: { hangman: { seed: 1, index: 9 } },
  "savedGame.sudoku": createSavedGame({ moveCount: 3 }),
};
const KEYS = Object.keys(RECORDS);

const getRecords = (store, keys = KEYS) =>
  Object.fromEntries(
    keys.map((key) => [key, getRecord(store.getState(), key)])
  );

const getToastKey = (store) => store.getState().transient.toast?.messageKey;

const saveGame = (store, fields) => {
  store.dispatch(
    gameSaved({
      gameId: "sudoku",
      savedGame: createSavedGame({ moveCount: 4 }, fields),
    })
  );
  return waitForWrites();
};

const changeEveryRecord = async (store) => {
  store.dispatch(preferencesChanged({ sound: false }));
  store.dispatch(
    contentCursorChanged({
      gameId: "trivia",
      contentCursor: { seed: 2, index: 1 },
    })
  );
  await saveGame(store);
  await finishSession(store, { level: 1, result: "win" });
};

test("every record is loaded at launch", async () => {
  const store = await launchStore(createMemoryStorage(RECORDS));
  expect(getRecords(store)).toEqual(RECORDS);
});

test("every change survives a relaunch", async () => {
  const storage = createMemoryStorage(RECORDS);
  const store = await launchStore(storage);
  await changeEveryRecord(store);
  expect(getRecords(await launchStore(storage))).toEqual(getRecords(store));
});

test("the schema version is stored with the first write", async () => {
  const storage = createMemoryStorage();
  await finishSession(await launchStore(storage));
  expect(storage.getRecord("schemaVersion")).toBe(1);
});

describe.each(KEYS)("%s", (key) => {
  const recordsWithDefault = {
    ...RECORDS,
    [key]: getRecord(DEFAULT_STATE, key),
  };

  test.each(["{not json", "null", "7", '"text"', "[null]", '{"hangman":7}'])(
    "stored as %s falls back to its default alone",
    async (text) => {
      const storage = createMemoryStorage(RECORDS);
      storage.items.set(key, text);
      expect(getRecords(await launchStore(storage))).toEqual(
        recordsWithDefault
      );
    }
  );

  test("failing to read falls back to its default alone", async () => {
    const storage = createMemoryStorage(RECORDS);
    storage.unreadableKeys.add(key);
    expect(getRecords(await launchStore(storage))).toEqual(recordsWithDefault);
  });

  test.each(["unreadableKeys", "unwritableKeys"])(
    "in %s keeps its stored value while the other records are written",
    async (failingKeys) => {
      const storage = createMemoryStorage(RECORDS);
      storage[failingKeys].add(key);
      const store = await launchStore(storage);
      await changeEveryRecord(store);
      storage[failingKeys].clear();
      expect(getRecords(await launchStore(storage))).toEqual({
        ...getRecords(store),
        [key]: RECORDS[key],
      });
    }
  );
});

describe("after the bests failed to read at launch", () => {
  const launchUnread = async () => {
    const storage = createMemoryStorage(RECORDS);
    storage.unreadableKeys.add("bestScores");
    return { storage, store: await launchStore(storage) };
  };

  test("a lower score does not replace the stored best", async () => {
    const { storage, store } = await launchUnread();
    storage.unreadableKeys.clear();
    await finishSession(store, { score: 100 });
    expect(storage.getRecord("bestScores")).toEqual(RECORDS.bestScores);
  });

  test("a score set meanwhile joins the stored bests once they can be read", async () => {
    const { storage, store } = await launchUnread();
    await finishSession(store, { score: 800 });
    storage.unreadableKeys.clear();
    await saveGame(store);
    expect(storage.getRecord("bestScores").map((best) => best.value)).toEqual([
      90, 800,
    ]);
  });

  test("a score counts as a failed write", async () => {
    const { store } = await launchUnread();
    await finishSession(store);
    expect(getToastKey(store)).toBe("toast.scoreNotSaved");
  });

  test("a reset still removes them", async () => {
    const { storage, store } = await launchUnread();
    storage.unreadableKeys.clear();
    store.dispatch(scoresReset());
    await waitForWrites();
    expect(storage.getRecord("bestScores")).toBeUndefined();
  });
});

describe("a failed write", () => {
  const launchUnwritable = async (key) => {
    const storage = createMemoryStorage();
    storage.unwritableKeys.add(key);
    return { storage, store: await launchStore(storage) };
  };

  test("keeps the score in memory", async () => {
    const { store } = await launchUnwritable("bestScores");
    await finishSession(store, { score: 70 });
    expect(store.getState().bestScores[0].value).toBe(70);
  });

  test("of each score shows the toast", async () => {
    const { store } = await launchUnwritable("bestScores");
    await finishSession(store, { score: 70 });
    store.dispatch(toastHidden());
    await finishSession(store, { score: 80 });
    expect(getToastKey(store)).toBe("toast.scoreNotSaved");
  });

  test("is repeated with the next write", async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    storage.failNextWrite();
    await finishSession(store, { score: 70 });
    await saveGame(store);
    expect(storage.getRecord("bestScores")[0].value).toBe(70);
  });

  test.each([
    ["first", undefined],
    ["second", "toast.scoreNotSaved"],
  ])(
    "of a saved game shows the toast once a game (next save: %s game)",
    async (sessionId, expectedToastKey) => {
      const { store } = await launchUnwritable("savedGame.sudoku");
      await saveGame(store, { sessionId: "first" });
      store.dispatch(toastHidden());
      await saveGame(store, { sessionId });
      expect(getToastKey(store)).toBe(expectedToastKey);
    }
  );

  test("of the schema version does not hold back a score", async () => {
    const { storage, store } = await launchUnwritable("schemaVersion");
    await finishSession(store, { score: 70 });
    expect(storage.getRecord("bestScores")[0].value).toBe(70);
  });
});
