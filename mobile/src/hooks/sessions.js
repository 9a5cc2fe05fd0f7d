import {usePagedQuery} from './usePagedQuery';
import {listSessions} from '../api/sessions';
import {getPatientKey} from '../sync/queryKeys';

/** Queries a patient's sessions, newest first, optionally of one exercise. */
export const useSessions = (patientId, exerciseId) =>
  usePagedQuery({
    queryKey: getPatientKey(patientId, 'sessions', {exerciseId}),
    listRows: listSessions,
    params: {patientId, exerciseId},
  });
