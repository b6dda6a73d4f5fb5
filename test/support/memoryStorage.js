/** An in-memory storage service that holds `records` and fails on command. */
export const createMemoryStorage = (records = {}) => {
  const items = new Map(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)])
  );
  const unreadableKeys = new Set();
  const unwritableKeys = new Set();
  let isNextWriteFailing = false;

  const checkWritable = (key) => {
    const isFailing = isNextWriteFailing || unwritableKeys.has(key);
    isNextWriteFailing = false;
    if (isFailing) {
      throw new Error(`Write of key "${key}" failed`);
    }
  };

  return {
    items,
    unreadableKeys,
    unwritableKeys,
    failNextWrite: () => {
      isNextWriteFailing = true;
    },
    getRecord: (key) =>
      items.has(key) ? JSON.parse(items.get(key)) : undefined,
    readItem: async (key) => {
      if (unreadableKeys.has(key)) {
        throw new Error(`Read of key "${key}" failed`);
      }
      return items.get(key) ?? null;
    },
    writeItem: async (key, text) => {
      checkWritable(key);
      items.set(key, text);
    },
    removeItem: async (key) => {
      checkWritable(key);
      items.delete(key);
    },
  };
};
