import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import * as jobsApi from '../api/headsetJobs';
import {useApi} from '../context/DeviceContext';
import {useQueuedUploads} from '../context/SyncContext';
import {UNCACHED_QUERY_OPTIONS} from '../sync/queryCache';
import {queryKeys} from '../sync/queryKeys';
import {
  buildRatingsInput,
  isJobOpen,
  needsRatings,
} from '../therapy/headsetJobs';

const JOB_POLL_INTERVAL_MS = 2000;
const PENDING_POLL_INTERVAL_MS = 5000;
const AGE_TICK_INTERVAL_MS = 250;

/**
 * Queries the jobs that this account sent for `patientId` and that are open or
 * await their ratings. `exerciseId` is an optional filter.
 */
export const usePendingJobs = ({patientId, exerciseId}) => {
  const api = useApi();
  const queuedIds = useQueuedUploads().map(entry => entry.body.id);
  const isPending = job =>
    isJobOpen(job) || (needsRatings(job) && !queuedIds.includes(job.id));
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [...queryKeys.headsetJobs, 'pending', {patientId, exerciseId}],
    queryFn: () => jobsApi.listPendingJobs(api, {patientId, exerciseId}),
    select: page => page.results.filter(isPending),
    refetchInterval: ({state}) =>
      state.data?.results.some(isPending) && PENDING_POLL_INTERVAL_MS,
  });
};

/** Follows `initialJob` for as long as it can still change. */
export const useJob = initialJob => {
  const api = useApi();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [...queryKeys.headsetJobs, initialJob.id],
    queryFn: () => jobsApi.getJob(api, initialJob.id),
    initialData: initialJob,
    // A late result still completes a job that timed out.
    refetchInterval: ({state: {data: job}}) =>
      (isJobOpen(job) || job.failureCode === 'timeout') && JOB_POLL_INTERVAL_MS,
  });
};

/**
 * Returns the seconds since `job` was sent: the age that the server reported,
 * advanced on the monotonic clock. The device's date plays no part.
 */
export const useJobAgeSec = job => {
  const [ageSec, setAgeSec] = useState(job.ageSec);
  const sentAtMs = useRef(Infinity);

  useEffect(() => {
    // Latency and device sleep only ever make an estimate too late.
    sentAtMs.current = Math.min(
      sentAtMs.current,
      performance.now() - job.ageSec * 1000,
    );
    const timer = setInterval(
      () =>
        setAgeSec(Math.floor((performance.now() - sentAtMs.current) / 1000)),
      AGE_TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [job.ageSec]);

  return ageSec;
};

const useJobMutation = sendRequest => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    // Not awaited, so the caller moves on before the refetch changes its screen.
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: queryKeys.headsetJobs});
    },
  });
};

/** Returns the mutation that sends an assignment to a `headsetId`. A retry creates no second job. */
export const useSendJob = ({planItem, level, durationSec}) => {
  const [id] = useState(() => createUuid());
  return useJobMutation((api, headsetId) =>
    jobsApi.createJob(api, {
      id,
      headsetId,
      planItemId: planItem.id,
      level,
      durationSec,
    }),
  );
};

export const useCancelJob = () => useJobMutation(jobsApi.cancelJob);

/**
 * Returns `acknowledgeResult(jobId)`, for a result that leads to no upload. If
 * it fails, the job stays pending and is offered again.
 */
export const useAcknowledgeResult = () =>
  useJobMutation(jobsApi.acknowledgeResult).mutate;

/** Returns `consumeResult(job)`, which returns {draft, isPainful} for a done job. */
export const useConsumeResult = () => {
  const acknowledgeResult = useAcknowledgeResult();
  return job => {
    // Any other result stays pending until it is rated, in case the app closes.
    if (!needsRatings(job)) {
      acknowledgeResult(job.id);
    }
    return buildRatingsInput(job);
  };
};
