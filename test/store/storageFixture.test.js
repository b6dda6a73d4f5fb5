import { loadStore } from "../../src/store";
import {
  getRecord,
  isSavedGameKey,
  listRecordKeys,
} from "../../src/store/records";
import fixture from "../fixtures/storage-v1.json";
import { createMemoryStorage } from "../support/memoryStorage";

// The games that were released with version 1.
const GAME_IDS = Object.keys(fixture)
  .filter(isSavedGameKey)
  .map((key) => key.split(".")[1]);
const { schemaVersion, ...records } = fixture;

test("the version 1 fixture holds every record, with a save of all 20 games", () => {
  expect([schemaVersion, GAME_IDS.length]).toEqual([1, 20]);
  expect(Object.keys(records).sort()).toEqual(listRecordKeys(GAME_IDS).sort());
});

test("the version 1 fixture loads whole", async () => {
  const store = await loadStore(
    { storage: createMemoryStorage(fixture) },
    GAME_IDS
  );
  const loadedRecords = Object.keys(records).map((key) => [
    key,
    getRecord(store.getState(), key),
  ]);
  expect(Object.fromEntries(loadedRecords)).toEqual(records);
});
