import {useOpenPainAlerts} from './painAlerts';
import {useSessions} from './sessions';
import {useQueuedUploads} from '../context/SyncContext';
import {addEntriesToRecord} from '../sync/therapyRecord';

/**
 * Returns the `sessions` of one exercise and the `painAlerts` of a supervised
 * patient, as far as this device knows them: cached or still queued.
 */
export const useSupervisedRecord = (patientId, exerciseId) => {
  const {data: sessions = []} = useSessions(patientId, exerciseId);
  const {data: painAlerts = []} = useOpenPainAlerts(patientId);
  const entries = useQueuedUploads().filter(
    entry => entry.body.patientId === patientId,
  );
  return addEntriesToRecord({sessions, painAlerts, practiceDates: []}, entries);
};
