import {useMutation} from '@tanstack/react-query';

import {useQueuedUploads, useSync} from '../context/SyncContext';

export const useUploadStatus = () => {
  const {queue, scheduler} = useSync();
  const entries = useQueuedUploads();
  const rejectedCount = entries.filter(entry => entry.rejectionCode).length;
  const {mutate} = useMutation({
    mutationFn: queue.clearRejections,
    onSettled: scheduler.requestFlush,
  });

  return {
    rejectedCount,
    pendingCount: entries.length - rejectedCount,
    retryUploads: () => mutate(),
  };
};
