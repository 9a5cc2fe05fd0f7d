import {useMutation, useQuery} from '@tanstack/react-query';

import {usePatientCounts} from './patients';
import {deletePatient, listPatientIds} from '../api/patients';
import {useAccount, useApi} from '../context/DeviceContext';
import {useServices} from '../context/ServicesContext';
import {useSync} from '../context/SyncContext';
import {openAccountStore} from '../storage/stores';
import {createPatientEraser} from '../sync/patientEraser';
import {UNCACHED_QUERY_OPTIONS} from '../sync/queryCache';
import {invalidatePatient} from '../sync/queryKeys';

const CLEANUP_STALE_TIME_MS = 60 * 60 * 1000;

const usePatientEraser = () => {
  const {user} = useAccount();
  const {storage, sharing} = useServices();
  return createPatientEraser({
    ...useSync(),
    cacheStore: openAccountStore(storage, user.id, 'cache'),
    sharing,
  });
};

/** Calls `onWithdrawn` if the patient has withdrawn their request meanwhile. */
export const useDeletePatient = (patientId, onWithdrawn) => {
  const api = useApi();
  const {queryClient} = useSync();
  const {erasePatient} = usePatientEraser();
  return useMutation({
    mutationFn: () => deletePatient(api, patientId),
    onSuccess: () => erasePatient(patientId),
    onError: error => {
      if (error.code === 'deletion_not_requested') {
        onWithdrawn();
      }
      // A colleague may also have confirmed first, or the response was lost.
      invalidatePatient(queryClient, patientId);
    },
  });
};

/**
 * Erases this device's copy of patients who were deleted elsewhere. As a query,
 * a failed run repeats when the app reconnects or returns to the foreground.
 */
export const useDeletedPatientCleanup = () => {
  const api = useApi();
  const {eraseDeletedPatients} = usePatientEraser();
  const {data: counts} = usePatientCounts();

  useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    // A deletion changes the total, and a new key runs the query at once.
    queryKey: ['deletedPatients', counts && counts.all + counts.archived],
    queryFn: () => eraseDeletedPatients(() => listPatientIds(api)),
    enabled: Boolean(counts),
    staleTime: CLEANUP_STALE_TIME_MS,
  });
};
