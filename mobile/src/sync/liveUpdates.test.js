import {QueryObserver} from '@tanstack/react-query';

import {invalidateForEvents} from './liveUpdates';
import {createQueryClient} from './queryCache';
import {getPatientKey, queryKeys} from './queryKeys';

jest.useFakeTimers();

const OBSERVED_KEYS = [
  getPatientKey('1', 'sessions'),
  getPatientKey('2', 'sessions'),
  queryKeys.patientLists,
  queryKeys.exercises,
  queryKeys.headsets,
  [...queryKeys.headsetJobs, '3'],
];

const listRefetchedKeys = events => {
  const queryClient = createQueryClient();
  const refetchedKeys = [];
  OBSERVED_KEYS.forEach(queryKey =>
    new QueryObserver(queryClient, {
      queryKey,
      queryFn: async () => refetchedKeys.push(queryKey.join('/')),
      initialData: 0,
    }).subscribe(() => {}),
  );
  invalidateForEvents(queryClient, events);
  return refetchedKeys.sort();
};

const buildPatientEvent = id => ({type: 'patient.changed', id: String(id)});

it('refetches one patient once for 500 of their events', () => {
  const events = Array.from({length: 500}, () => buildPatientEvent(1));

  expect(listRefetchedKeys(events)).toEqual([
    'patient/1/sessions',
    'patientLists',
  ]);
});

it('refetches the list once for 500 patients', () => {
  const events = Array.from({length: 500}, (_, id) => buildPatientEvent(id));

  expect(listRefetchedKeys(events)).toEqual([
    'patient/1/sessions',
    'patient/2/sessions',
    'patientLists',
  ]);
});

it.each(['headset.changed', 'headsetJob.changed'])(
  'refetches headsets and jobs for %s',
  type => {
    expect(listRefetchedKeys([{type, id: '3'}])).toEqual([
      'headsetJobs/3',
      'headsets',
    ]);
  },
);

it('refetches everything but the catalogue after a reconnect', () => {
  expect(listRefetchedKeys([{type: 'connection.ready', id: '9'}])).toEqual([
    'headsetJobs/3',
    'headsets',
    'patient/1/sessions',
    'patient/2/sessions',
    'patientLists',
  ]);
});

it('ignores an event type of a newer server', () => {
  expect(listRefetchedKeys([{type: 'room.changed', id: '1'}])).toEqual([]);
});

it('refetches a query whose first response predates the event', async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.patientLists;
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('no alert')
    .mockResolvedValue('pain alert');
  new QueryObserver(queryClient, {queryKey, queryFn}).subscribe(() => {});

  await invalidateForEvents(queryClient, [buildPatientEvent(1)]);

  expect(queryClient.getQueryData(queryKey)).toBe('pain alert');
});
