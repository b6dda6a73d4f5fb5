import { configureStore } from "@reduxjs/toolkit";

import { createPersistence } from "./persistence";
import { listRecordKeys } from "./records";
import { reduceState } from "./reducer";

/** Resolves to a store that holds what `services.storage` had and keeps it up to date. */
export const loadStore = async (services, gameIds) => {
  const persistence = createPersistence(
    services.storage,
    listRecordKeys(gameIds)
  );
  const store = configureStore({
    reducer: reduceState,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every saved game on each move of a development build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persistence.middleware),
  });
  await persistence.readRecords(store);
  return store;
};
