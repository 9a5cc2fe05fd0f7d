import {createUploadQueue} from './uploadQueue';
import {createFakeStorage} from '../../testing/fakeStorage';
import {ApiError} from '../api/errors';
import {openAccountStore} from '../storage/stores';

const echoRecord = async entry => entry.body;

const failFirstEntry = fields => async entry => {
  if (entry.body.id === 'first') {
    throw new ApiError(fields);
  }
  return entry.body;
};

const openQueue = ({
  storage = createFakeStorage(),
  userId = 'user-1',
  uploadEntry = echoRecord,
  onUploaded = jest.fn(),
}) =>
  createUploadQueue({
    store: openAccountStore(storage, userId, 'uploads'),
    uploadEntry,
    onUploaded,
  });

const openQueueWithTwoSessions = async options => {
  const queue = openQueue(options);
  await queue.enqueueUpload('session', {id: 'first'});
  await queue.enqueueUpload('session', {id: 'second'});
  return queue;
};

const listIds = queue => queue.getState().map(entry => entry.body.id);

it('keeps entries across a restart', async () => {
  const storage = createFakeStorage();
  await openQueueWithTwoSessions({storage});

  const queue = openQueue({storage});
  await queue.loadEntries();

  expect(listIds(queue)).toEqual(['first', 'second']);
});

it('removes uploaded entries from storage', async () => {
  const storage = createFakeStorage();
  const queue = await openQueueWithTwoSessions({storage});

  await queue.flushUploads();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('reports the uploads of a flush once', async () => {
  const onUploaded = jest.fn();
  const queue = await openQueueWithTwoSessions({onUploaded});

  await queue.flushUploads();

  expect(onUploaded).toHaveBeenCalledTimes(1);
});

it('stops and keeps every entry when an upload times out', async () => {
  const queue = await openQueueWithTwoSessions({
    uploadEntry: failFirstEntry({code: 'timeout'}),
  });

  expect(await queue.flushUploads()).toBe(2);
});

it('keeps an entry whose id the response does not echo', async () => {
  const queue = await openQueueWithTwoSessions({
    uploadEntry: async () => ({status: 'ok'}),
  });

  expect(await queue.flushUploads()).toBe(2);
});

it.each([
  [400, 'invalid_input'],
  [500, 'server_error'],
])('uploads the other entries after a %i', async (status, code) => {
  const queue = await openQueueWithTwoSessions({
    uploadEntry: failFirstEntry({status, code}),
  });

  await queue.flushUploads();

  expect(listIds(queue)).toEqual(['first']);
});

it('does not retry a rejected entry by itself', async () => {
  const queue = await openQueueWithTwoSessions({
    uploadEntry: failFirstEntry({status: 409, code: 'id_conflict'}),
  });

  expect(await queue.flushUploads()).toBe(0);
});

it('tries a rejected entry again after a restart', async () => {
  const storage = createFakeStorage();
  const uploadEntry = failFirstEntry({status: 400, code: 'invalid_input'});
  const queue = await openQueueWithTwoSessions({storage, uploadEntry});
  await queue.flushUploads();

  await openQueue({storage}).flushUploads();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('uploads the entries after a rejected one while the disk is full', async () => {
  const storage = createFakeStorage();
  const uploadEntry = failFirstEntry({status: 400, code: 'invalid_input'});
  const queue = await openQueueWithTwoSessions({storage, uploadEntry});
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await queue.flushUploads();

  expect(listIds(queue)).toEqual(['first']);
});

it('does not upload the entries of another account', async () => {
  const storage = createFakeStorage();
  const uploadEntry = jest.fn();
  await openQueueWithTwoSessions({storage, userId: 'user-1'});

  await openQueue({storage, userId: 'user-2', uploadEntry}).flushUploads();

  expect(uploadEntry).not.toHaveBeenCalled();
});

it('does not list an entry that could not be written', async () => {
  const storage = {
    ...createFakeStorage(),
    setItem: () => Promise.reject(new Error('SQLITE_FULL')),
  };
  const queue = openQueue({storage});

  await expect(queue.enqueueUpload('session', {id: 'first'})).rejects.toThrow(
    'SQLITE_FULL',
  );

  expect(listIds(queue)).toEqual([]);
});
