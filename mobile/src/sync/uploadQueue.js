import {createObservable} from '../storage/observable';

const UPLOAD_KINDS = ['session', 'painAlert'];

const isEntry = value =>
  UPLOAD_KINDS.includes(value.kind) && typeof value.body?.id === 'string';

/**
 * Returns the durable queue of one account. Its state is the list of entries,
 * each {kind, body, queuedAt} and stored under `body.id`. One that the server
 * rejects gets `isRejected` in memory only, so each start tries it once more.
 *
 * `uploadEntry(entry)` resolves to the server's record. `onUploaded(uploads)`
 * receives the {kind, record} pairs of a flush before they leave the queue, so
 * a record is always in the queue, the cache or both.
 */
export const createUploadQueue = ({store, uploadEntry, onUploaded}) => {
  const {getState, setState, subscribe} = createObservable([]);
  let isLoaded = false;

  const omitEntries = ids => {
    const omittedIds = new Set(ids);
    return getState().filter(entry => !omittedIds.has(entry.body.id));
  };

  const mergeEntries = entries => {
    const otherEntries = omitEntries(entries.map(entry => entry.body.id));
    setState(
      [...otherEntries, ...entries].sort((a, b) => a.queuedAt - b.queuedAt),
    );
  };

  const loadEntries = async () => {
    if (!isLoaded) {
      mergeEntries((await store.listValues()).filter(isEntry));
      isLoaded = true;
    }
  };

  const removeEntries = async ids => {
    await store.removeValues(ids);
    setState(omitEntries(ids));
  };

  /** Removes the entries of a deleted patient, which the server can never accept. */
  const removePatientEntries = async patientId => {
    await loadEntries();
    const entries = getState().filter(({body}) => body.patientId === patientId);
    await removeEntries(entries.map(entry => entry.body.id));
  };

  /** Resolves once the entry is on disk. */
  const enqueueUpload = async (kind, body) => {
    const entry = {kind, body, queuedAt: Date.now()};
    await store.writeValue(body.id, entry);
    mergeEntries([entry]);
  };

  const listPendingEntries = () =>
    getState().filter(entry => !entry.isRejected);

  const markRejected = id =>
    setState(
      getState().map(entry =>
        entry.body.id === id ? {...entry, isRejected: true} : entry,
      ),
    );

  const uploadPendingEntries = async () => {
    const uploads = [];
    for (const entry of listPendingEntries()) {
      try {
        const record = await uploadEntry(entry);
        if (record?.id === entry.body.id) {
          uploads.push({kind: entry.kind, record});
        }
      } catch (error) {
        if (error.isPermanent) {
          markRejected(entry.body.id);
        } else if (error.status !== 500) {
          // A 500 may concern this entry alone. Any other failure would repeat.
          break;
        }
      }
    }
    return uploads;
  };

  /** Uploads the pending entries, and resolves to the number that remain. */
  const flushUploads = async () => {
    await loadEntries();
    const uploads = await uploadPendingEntries();
    if (uploads.length > 0) {
      await onUploaded(uploads);
      await removeEntries(uploads.map(upload => upload.record.id));
    }
    return listPendingEntries().length;
  };

  /** Makes the entries that the server rejected pending again. */
  const clearRejections = () =>
    setState(getState().map(entry => ({...entry, isRejected: false})));

  return {
    getState,
    subscribe,
    loadEntries,
    enqueueUpload,
    flushUploads,
    clearRejections,
    removePatientEntries,
  };
};
