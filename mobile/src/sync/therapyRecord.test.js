import {addUploadsToRecord} from './therapyRecord';
import {buildTherapyRecord} from '../../testing/builders';

const session = {
  id: 'session-1',
  exerciseId: 'target-tapping',
  startedAt: '2026-03-02T09:00:00Z',
  localDate: '2026-03-02',
  pain: 8,
};
const uploads = [{kind: 'session', record: session}];

it('counts a session once when it is both synced and queued', () => {
  const record = addUploadsToRecord(
    buildTherapyRecord({sessions: [session]}),
    uploads,
  );

  expect(record.sessions).toEqual([session]);
});

it('opens a pain alert for queued high pain', () => {
  const record = addUploadsToRecord(buildTherapyRecord(), uploads);

  expect(record.painAlerts).toMatchObject([
    {exerciseId: 'target-tapping', acknowledgedAt: null},
  ]);
});

it('does not reopen an acknowledged alert', () => {
  const alert = {id: session.id, acknowledgedAt: '2026-03-02T10:00:00Z'};

  const record = addUploadsToRecord(
    buildTherapyRecord({painAlerts: [alert]}),
    uploads,
  );

  expect(record.painAlerts).toEqual([alert]);
});
