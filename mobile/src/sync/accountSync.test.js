import {createAccountSync} from './accountSync';
import {queryKeys} from './queryKeys';
import {buildSession, buildTherapyRecord} from '../../testing/builders';
import {createFakeStorage} from '../../testing/fakeStorage';

jest.useFakeTimers();

const session = buildSession('2026-03-03');
const api = {post: async (url, body) => body};

const startSync = storage =>
  createAccountSync({storage, userId: 'patient-1', api});

const fetchRecord = ({queryClient}, queryFn) =>
  queryClient.fetchQuery({queryKey: queryKeys.therapyRecord, queryFn});

const saveSession = async ({checkpointStore, queue}) => {
  await checkpointStore.writeValue(session.id, session);
  await queue.enqueueUpload('session', session);
};

it('shows a session offline that was uploaded behind the PIN screen', async () => {
  const storage = createFakeStorage();
  const sync = startSync(storage);
  await fetchRecord(sync, async () => buildTherapyRecord());
  await jest.advanceTimersByTimeAsync(0);
  await saveSession(sync);

  await startSync(storage).queue.flushUploads();

  const record = await fetchRecord(startSync(storage), () =>
    Promise.reject(new Error('Network Error')),
  );
  expect(record.sessions).toEqual([session]);
});

it('does not offer a queued session for rating again', async () => {
  const storage = createFakeStorage();

  await saveSession(startSync(storage));

  expect(await startSync(storage).listInterruptedDrafts()).toEqual([]);
});

it('removes the checkpoint of an uploaded session', async () => {
  const storage = createFakeStorage();
  const sync = startSync(storage);
  await saveSession(sync);

  await sync.queue.flushUploads();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('keeps a fetched record that a full disk cannot store', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  // Outside production, the persister logs a failed write.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const sync = startSync(storage);

  await fetchRecord(sync, async () => buildTherapyRecord());
  await jest.advanceTimersByTimeAsync(0);

  expect(sync.queryClient.getQueryState(queryKeys.therapyRecord).status).toBe(
    'success',
  );
});
