import {createFlushScheduler} from './flushScheduler';
import {createQueryCache} from './queryCache';
import {invalidatePatient, queryKeys} from './queryKeys';
import {addUploadsToRecord} from './therapyRecord';
import {createUploadQueue} from './uploadQueue';
import {uploadPainAlert} from '../api/painAlerts';
import {uploadSession} from '../api/sessions';
import {openAccountStore} from '../storage/stores';

const UPLOADERS = {session: uploadSession, painAlert: uploadPainAlert};

/** Connects the cache, the upload queue and the stores of one signed-in account. */
export const createAccountSync = ({storage, userId, api}) => {
  const openStore = area => openAccountStore(storage, userId, area);
  const {queryClient, persister} = createQueryCache(openStore('cache'));

  const moveUploadsToCache = async uploads => {
    const queryKey = queryKeys.therapyRecord;
    if (queryClient.getQueryData(queryKey)) {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, record =>
        addUploadsToRecord(record, uploads),
      );
      // The server has the records, so a full disk must not keep them queued.
      await Promise.allSettled([
        persister.persistQueryByKey(queryKey, queryClient),
      ]);
    }
    const patientIds = new Set(uploads.map(upload => upload.record.patientId));
    patientIds.forEach(patientId => invalidatePatient(queryClient, patientId));
  };

  const queue = createUploadQueue({
    store: openStore('uploads'),
    uploadEntry: entry => UPLOADERS[entry.kind](api, entry.body),
    onUploaded: moveUploadsToCache,
  });

  return {
    queryClient,
    queue,
    scheduler: createFlushScheduler(queue.flushUploads),
    checkpointStore: openStore('checkpoints'),
    draftStore: openStore('drafts'),
  };
};
