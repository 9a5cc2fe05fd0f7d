import {range} from 'd3-array';

// Before Android 12, SQLite rejects a statement with more than 999 parameters.
const MAX_BATCH_SIZE = 900;

const splitIntoBatches = keys =>
  range(0, keys.length, MAX_BATCH_SIZE).map(startIndex =>
    keys.slice(startIndex, startIndex + MAX_BATCH_SIZE),
  );

/** Returns the methods of `asyncStorage` that the app uses, for any number of keys. */
export const createStorage = asyncStorage => ({
  getItem: key => asyncStorage.getItem(key),
  setItem: (key, value) => asyncStorage.setItem(key, value),
  getAllKeys: () => asyncStorage.getAllKeys(),
  getMany: async keys => {
    const results = await Promise.all(
      splitIntoBatches(keys).map(batch => asyncStorage.getMany(batch)),
    );
    return Object.assign({}, ...results);
  },
  removeMany: keys =>
    Promise.all(
      splitIntoBatches(keys).map(batch => asyncStorage.removeMany(batch)),
    ),
});
