import {createFlushScheduler} from './flushScheduler';
import {createQueryCache} from './queryCache';
import {invalidatePatient, queryKeys} from './queryKeys';
import {addUploadsToRecord} from './therapyRecord';
import {createUploadQueue} from './uploadQueue';
import {uploadPainAlert} from '../api/painAlerts';
import {uploadSession} from '../api/sessions';
import {openAccountStore} from '../storage/stores';
import {isRateable} from '../therapy/sessions';

const UPLOADERS = {session: uploadSession, painAlert: uploadPainAlert};

/** Connects the cache, the upload queue and the stores of one signed-in account. */
export const createAccountSync = ({storage, userId, api}) => {
  const openStore = area => openAccountStore(storage, userId, area);
  const {queryClient, updateStoredQuery} = createQueryCache(openStore('cache'));
  const checkpointStore = openStore('checkpoints');

  const completeUploads = async uploads => {
    await updateStoredQuery(queryKeys.therapyRecord, record =>
      addUploadsToRecord(record, uploads),
    );
    await checkpointStore.removeValues(uploads.map(({record}) => record.id));
    const patientIds = new Set(uploads.map(upload => upload.record.patientId));
    patientIds.forEach(patientId => invalidatePatient(queryClient, patientId));
  };

  const queue = createUploadQueue({
    store: openStore('uploads'),
    uploadEntry: entry => UPLOADERS[entry.kind](api, entry.body),
    onUploaded: completeUploads,
  });

  /** Returns the checkpoints that are not rated yet, oldest first. A rated one stays until its upload. */
  const listInterruptedDrafts = async () => {
    await queue.loadEntries();
    const queuedIds = queue.getState().map(entry => entry.body.id);
    return (await checkpointStore.listValues())
      .filter(draft => isRateable(draft) && !queuedIds.includes(draft.id))
      .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
  };

  return {
    queryClient,
    queue,
    scheduler: createFlushScheduler(queue.flushUploads),
    checkpointStore,
    listInterruptedDrafts,
    draftStore: openStore('drafts'),
  };
};
