import {createStoredValue} from './storedValue';

/**
 * Keeps the update that closes each job until the server has answered it. A
 * checkpoint is such an update, so it becomes the result after a crash.
 */
export const createOutbox = storage => {
  const {readValue, writeValue} = createStoredValue(storage, 'outbox');
  const listEntries = () => readValue() ?? [];
  const listOtherEntries = jobId =>
    listEntries().filter(entry => entry.jobId !== jobId);

  return {
    listEntries,
    saveUpdate: (jobId, update) =>
      writeValue([...listOtherEntries(jobId), {jobId, update}]),
    removeUpdate: jobId => writeValue(listOtherEntries(jobId)),
    removeAllUpdates: () => writeValue([]),
  };
};
