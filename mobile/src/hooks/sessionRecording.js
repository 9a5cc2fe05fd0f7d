import {useMutation, useQuery} from '@tanstack/react-query';
import moment from 'moment';
import {useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {useAcknowledgeResult} from './headsetJobs';
import {useRemoveAllVideos} from './videos';
import {useSync} from '../context/SyncContext';
import {getLocalDate} from '../schedule/dates';
import {isHighPain, isLongEnough, isRateable} from '../therapy/sessions';

const CHECKPOINTS_KEY = ['checkpoints'];

/**
 * Fixes a session's identity at its start. Returns `saveCheckpoint(progress)`,
 * which stores and returns the draft: a session that lacks only its ratings.
 */
export const useSessionCheckpoint = ({profile, planItem, level}) => {
  const {checkpointStore} = useSync();
  const [identity] = useState(() => ({
    id: createUuid(),
    patientId: profile.id,
    planItemId: planItem.id,
    exerciseId: planItem.exerciseId,
    level,
    device: 'tablet',
    startedAt: moment().toISOString(true),
    localDate: getLocalDate(),
  }));
  const latestDraft = useRef(identity);

  return progress => {
    // The player's last checkpoint follows its finish, and must not drop `isPainful`.
    const draft = {...latestDraft.current, ...progress};
    latestDraft.current = draft;
    if (isRateable(draft)) {
      // A failed checkpoint must not interrupt the exercise. Saving reports a full disk.
      Promise.allSettled([checkpointStore.writeValue(draft.id, draft)]);
    }
    return draft;
  };
};

/**
 * Returns the signed-in account's drafts that were never saved, oldest first.
 * It reads them on mount only, so a running session is not among them.
 */
export const useInterruptedSessions = () => {
  const {listInterruptedDrafts} = useSync();
  const {data: drafts = []} = useQuery({
    queryKey: CHECKPOINTS_KEY,
    queryFn: listInterruptedDrafts,
    persister: undefined,
    refetchOnMount: 'always',
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  return drafts;
};

/**
 * Returns the mutation that stores a rated session for upload. Of a session
 * under 30 s, only high pain is kept.
 */
export const useSaveSession = () => {
  const {queryClient, queue, scheduler, checkpointStore} = useSync();
  const removeAllVideos = useRemoveAllVideos();
  const acknowledgeResult = useAcknowledgeResult();

  // Storage errors do not name a full disk reliably, so any failure frees space once.
  const enqueueUpload = (kind, session) =>
    queue.enqueueUpload(kind, session).catch(async () => {
      await removeAllVideos();
      await queue.enqueueUpload(kind, session);
    });

  return useMutation({
    mutationFn: async session => {
      if (isLongEnough(session)) {
        await enqueueUpload('session', session);
      } else if (isHighPain(session)) {
        await enqueueUpload('painAlert', session);
      } else if (session.device === 'headset') {
        acknowledgeResult(session.id);
      } else {
        // A failure must not keep the patient from Help. The draft is then offered again.
        await Promise.allSettled([checkpointStore.removeValues([session.id])]);
      }
      scheduler.requestFlush();
      await queryClient.invalidateQueries({
        queryKey: CHECKPOINTS_KEY,
        refetchType: 'all',
      });
      return session;
    },
  });
};
