import { recordsLoaded } from "./actions";
import {
  getRecord,
  isSavedGameKey,
  parseRecord,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  setRecord,
} from "./records";
import { DEFAULT_STATE, reduceState } from "./reducer";
import { gameSaved } from "./savedGames";
import { toastShown } from "./transient";

const getFailureMessageKey = (key) =>
  key === "preferences" ? "toast.settingsNotSaved" : "toast.scoreNotSaved";

/**
 * Mirrors the records named by `recordKeys` between a store and `storage`.
 * A record is never written before it has been read. Until then its actions
 * are logged, and they are replayed on the stored value once a read succeeds.
 */
export const createPersistence = (storage, recordKeys) => {
  const storedValues = new Map();
  const reportedFailures = new Map();
  let unreplayedActions = [];
  let isVersionStored = false;
  let writeQueue = Promise.resolve();

  const listUnreadKeys = () =>
    recordKeys.filter((key) => !storedValues.has(key));

  const logAction = (action) => {
    // Only a game's newest save matters, which keeps the log short.
    const isSuperseded = (loggedAction) =>
      gameSaved.match(action) &&
      gameSaved.match(loggedAction) &&
      loggedAction.payload.gameId === action.payload.gameId;
    unreplayedActions = [
      ...unreplayedActions.filter((logged) => !isSuperseded(logged)),
      action,
    ];
  };

  const readRecords = async (store) => {
    const reads = await Promise.allSettled(
      listUnreadKeys().map(async (key) => [key, await storage.readItem(key)])
    );
    const records = {};
    for (const read of reads.filter(({ status }) => status === "fulfilled")) {
      const [key, text] = read.value;
      const value = parseRecord(key, text) ?? getRecord(DEFAULT_STATE, key);
      const replayedState = unreplayedActions.reduce(
        reduceState,
        setRecord(DEFAULT_STATE, key, value)
      );
      storedValues.set(key, value);
      records[key] = getRecord(replayedState, key);
    }
    store.dispatch(recordsLoaded(records));
  };

  // A failure here loses no player data, and the next write repeats the attempt.
  const writeSchemaVersion = async () => {
    const [{ status }] = await Promise.allSettled([
      storage.writeItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)),
    ]);
    isVersionStored = status === "fulfilled";
  };

  const writeRecord = async (key, value) => {
    if (!storedValues.has(key)) {
      throw new Error(`Record "${key}" has not been read`);
    }
    if (value === getRecord(DEFAULT_STATE, key)) {
      await storage.removeItem(key);
    } else {
      await storage.writeItem(key, JSON.stringify(value));
    }
    storedValues.set(key, value);
    if (!isVersionStored) {
      await writeSchemaVersion();
    }
  };

  // A failed write is retried silently with every later one. It is reported
  // once for each value, and once for each game in the case of a saved game.
  const reportFailure = (store, key, value) => {
    const failureId = isSavedGameKey(key) ? value?.sessionId : value;
    if (reportedFailures.get(key) !== failureId) {
      reportedFailures.set(key, failureId);
      store.dispatch(toastShown(getFailureMessageKey(key)));
    }
  };

  const writeChangedRecords = async (store) => {
    if (listUnreadKeys().length > 0) {
      await readRecords(store);
    }
    for (const key of recordKeys) {
      const value = getRecord(store.getState(), key);
      const storedValue =
        storedValues.get(key) ?? getRecord(DEFAULT_STATE, key);
      if (value !== storedValue) {
        await writeRecord(key, value).catch(() =>
          reportFailure(store, key, value)
        );
      }
    }
  };

  const middleware = (store) => (next) => (action) => {
    const result = next(action);
    if (recordsLoaded.match(action) || action.type.startsWith("transient/")) {
      return result;
    }
    if (listUnreadKeys().length > 0) {
      logAction(action);
    }
    writeQueue = writeQueue.then(() => writeChangedRecords(store));
    return result;
  };

  return { middleware, readRecords };
};
