import {createEventBatcher} from './eventBatcher';
import {invalidatePatient, queryKeys} from './queryKeys';
import {subscribeToLiveEvents} from '../api/liveEvents';

const ALL_PATIENTS_KEYS = [
  ['patient'],
  queryKeys.patientLists,
  queryKeys.therapyRecord,
];
const HEADSET_KEYS = [queryKeys.headsets, queryKeys.headsetJobs];

const STALE_KEYS_BY_EVENT_TYPE = {
  // Any event may have been missed while the socket was closed.
  'connection.ready': [
    ...ALL_PATIENTS_KEYS,
    ...HEADSET_KEYS,
    queryKeys.therapists,
  ],
  // A therapist's row counts their patients.
  'patient.changed': [queryKeys.therapists],
  'therapist.changed': [queryKeys.therapists],
  'headset.changed': HEADSET_KEYS,
  'headsetJob.changed': HEADSET_KEYS,
};

const invalidateStaleQueries = (queryClient, events) => {
  const patientIds = new Set(
    events
      .filter(event => event.type === 'patient.changed')
      .map(event => event.id),
  );
  const staleKeys = new Set([
    ...events.flatMap(event => STALE_KEYS_BY_EVENT_TYPE[event.type] ?? []),
    // invalidatePatient for each of several would refetch the lists as often.
    ...(patientIds.size > 1 ? ALL_PATIENTS_KEYS : []),
  ]);
  return Promise.all([
    patientIds.size === 1 && invalidatePatient(queryClient, ...patientIds),
    ...[...staleKeys].map(queryKey =>
      queryClient.invalidateQueries({queryKey}),
    ),
  ]);
};

/** Refetches what `events` made stale, however many events there are. */
export const invalidateForEvents = async (queryClient, events) => {
  const firstFetchCount = queryClient.isFetching({
    predicate: query => query.state.data === undefined,
  });
  await invalidateStaleQueries(queryClient, events);
  // A query's first fetch is not restarted, so its response may predate `events`.
  if (firstFetchCount > 0) {
    await invalidateStaleQueries(queryClient, events);
  }
};

/** Keeps the cache up to date, and returns the function that stops doing so. */
export const startLiveUpdates = ({
  baseUrl,
  connection,
  queryClient,
  userId,
  onUserChange,
}) => {
  const batcher = createEventBatcher(events => {
    invalidateForEvents(queryClient, events);
    if (
      events.some(({type, id}) => id === userId || type === 'clinic.changed')
    ) {
      onUserChange();
    }
  });
  const unsubscribe = subscribeToLiveEvents({
    baseUrl,
    connection,
    onEvent: batcher.addEvent,
  });

  return () => {
    unsubscribe();
    batcher.stop();
  };
};
