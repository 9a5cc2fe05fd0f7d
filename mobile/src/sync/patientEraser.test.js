import {getDraftNames} from './draftNames';
import {createPatientEraser} from './patientEraser';
import {createQueryCache} from './queryCache';
import {getPatientKey, queryKeys} from './queryKeys';
import {createUploadQueue} from './uploadQueue';
import {createFakeStorage} from '../../testing/fakeStorage';
import {openAccountStore} from '../storage/stores';

// The query client's garbage collection timers would keep Jest running.
jest.useFakeTimers();

const createDevice = () => {
  const storage = createFakeStorage();
  const cacheStore = openAccountStore(storage, 'maya', 'cache');
  const draftStore = openAccountStore(storage, 'maya', 'drafts');
  const checkpointStore = openAccountStore(storage, 'maya', 'checkpoints');
  const queue = createUploadQueue({
    store: openAccountStore(storage, 'maya', 'uploads'),
  });
  const {queryClient, updateStoredQuery} = createQueryCache(cacheStore);
  const sharing = {removeSharedFiles: jest.fn()};
  return {
    ...createPatientEraser({
      queryClient,
      cacheStore,
      checkpointStore,
      draftStore,
      queue,
      sharing,
    }),
    checkpointStore,
    queue,
    storage,
    sharing,
    storeDraft: patientId =>
      draftStore.writeValue(getDraftNames(patientId).plan, {patientId}),
    storeQuery: (queryKey, data = {}) => {
      queryClient.setQueryData(queryKey, data);
      return updateStoredQuery(queryKey, () => data);
    },
  };
};

it('removes the queries, lists and drafts that hold the patient', async () => {
  const device = createDevice();
  await device.storeQuery(getPatientKey('rosa'));
  await device.storeQuery(getPatientKey('rosa', 'assessments'));
  await device.storeQuery([...queryKeys.patientLists, 'mine'], {
    pages: [{results: [{id: 'rosa'}]}],
  });
  await device.storeDraft('rosa');

  await device.erasePatient('rosa');

  expect(await device.storage.getAllKeys()).toEqual([]);
});

it('removes the headset list that names the patient in a loan', async () => {
  const device = createDevice();
  await device.storeQuery([...queryKeys.headsets, 'list'], {
    pages: [{results: [{id: 'headset-1', lentToId: 'rosa'}]}],
  });

  await device.erasePatient('rosa');

  expect(await device.storage.getAllKeys()).toEqual([]);
});

it('removes the last shared file', async () => {
  const device = createDevice();

  await device.erasePatient('rosa');

  expect(device.sharing.removeSharedFiles).toHaveBeenCalled();
});

it('keeps a patient who still exists', async () => {
  const device = createDevice();
  await device.storeQuery(getPatientKey('henrik'));
  await device.storeDraft('henrik');
  const expectedKeys = await device.storage.getAllKeys();
  await device.storeQuery(getPatientKey('rosa'));

  await device.eraseDeletedPatients(async () => ['henrik']);

  expect(await device.storage.getAllKeys()).toEqual(expectedKeys);
});

it('finds a deleted patient of whom only a draft is left', async () => {
  const device = createDevice();
  await device.storeDraft('rosa');

  await device.eraseDeletedPatients(async () => []);

  expect(await device.storage.getAllKeys()).toEqual([]);
});

it('removes the unsent supervised sessions of a deleted patient', async () => {
  const device = createDevice();
  await device.checkpointStore.writeValue('interrupted', {
    id: 'interrupted',
    patientId: 'rosa',
  });
  await device.queue.enqueueUpload('session', {
    id: 'queued',
    patientId: 'rosa',
  });

  await device.eraseDeletedPatients(async () => []);

  expect(await device.storage.getAllKeys()).toEqual([]);
});
