import {useOpenPainAlerts} from './painAlerts';
import {useSessions} from './sessions';
import {useQueuedUploads} from '../context/SyncContext';
import {addUploadsToRecord} from '../sync/therapyRecord';

/**
 * Returns the `sessions` of one exercise and the `painAlerts` of a supervised
 * patient, as far as this device knows them: cached or still queued.
 */
export const useSupervisedRecord = (patientId, exerciseId) => {
  const {data: sessions = []} = useSessions(patientId, exerciseId);
  const {data: painAlerts = []} = useOpenPainAlerts(patientId);
  const uploads = useQueuedUploads()
    .filter(entry => entry.body.patientId === patientId)
    .map(({kind, body}) => ({kind, record: body}));
  return addUploadsToRecord({sessions, painAlerts, practiceDates: []}, uploads);
};
