import {useQueuedUploads, useSync} from '../context/SyncContext';

export const useUploadStatus = () => {
  const {queue, scheduler} = useSync();
  const entries = useQueuedUploads();
  const rejectedCount = entries.filter(entry => entry.isRejected).length;

  return {
    rejectedCount,
    pendingCount: entries.length - rejectedCount,
    retryUploads: () => {
      queue.clearRejections();
      scheduler.requestFlush();
    },
  };
};
