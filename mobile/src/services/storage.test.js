import {range} from 'd3-array';

import {createStorage} from './storage';
import {createFakeStorage} from '../../testing/fakeStorage';

const MAX_PARAMETER_COUNT = 999;
const ENTRIES = Object.fromEntries(
  range(2000).map(index => [`key/${index}`, String(index)]),
);

const limitKeyCount = runStatement => async keys => {
  if (keys.length > MAX_PARAMETER_COUNT) {
    throw new Error('too many SQL variables');
  }
  return runStatement(keys);
};

const createLimitedStorage = () => {
  const asyncStorage = createFakeStorage(ENTRIES);
  return createStorage({
    ...asyncStorage,
    getMany: limitKeyCount(asyncStorage.getMany),
    removeMany: limitKeyCount(asyncStorage.removeMany),
  });
};

it('reads more keys than one statement accepts', async () => {
  const storage = createLimitedStorage();

  expect(await storage.getMany(Object.keys(ENTRIES))).toEqual(ENTRIES);
});

it('removes more keys than one statement accepts', async () => {
  const storage = createLimitedStorage();

  await storage.removeMany(Object.keys(ENTRIES));

  expect(await storage.getAllKeys()).toEqual([]);
});
