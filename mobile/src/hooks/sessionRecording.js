import {useMutation} from '@tanstack/react-query';
import moment from 'moment';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {useSync} from '../context/SyncContext';
import {getLocalDate} from '../schedule/dates';
import {isHighPain, isLongEnough} from '../therapy/sessions';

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
  // A failed checkpoint must not interrupt the exercise. Saving reports a full disk.
  const {mutate: writeCheckpoint} = useMutation({
    mutationFn: draft => checkpointStore.writeValue(draft.id, draft),
    gcTime: 0,
  });

  return ({durationSec, metrics}) => {
    const draft = {...identity, durationSec, metrics};
    if (isLongEnough(draft)) {
      writeCheckpoint(draft);
    }
    return draft;
  };
};

/**
 * Returns the mutation that stores a rated session for upload. Of a session
 * under 30 s, only high pain is kept.
 */
export const useSaveSession = () => {
  const {queue, scheduler, checkpointStore} = useSync();
  return useMutation({
    mutationFn: async session => {
      if (isLongEnough(session)) {
        await queue.enqueueUpload('session', session);
      } else if (isHighPain(session)) {
        await queue.enqueueUpload('painAlert', session);
      }
      scheduler.requestFlush();
      await checkpointStore.removeValues([session.id]);
      return session;
    },
  });
};
