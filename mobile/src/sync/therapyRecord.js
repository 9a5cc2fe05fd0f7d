import {isHighPain} from '../therapy/sessions';

const mergeById = (...lists) => [
  ...new Map(lists.flat().map(row => [row.id, row])).values(),
];

const listRecords = (uploads, kind) =>
  uploads.filter(upload => upload.kind === kind).map(upload => upload.record);

/**
 * Returns `therapyRecord` with the {kind, record} pairs of `uploads` added.
 * For an id that it already holds, the server's version stays.
 */
export const addUploadsToRecord = (therapyRecord, uploads) => {
  const sessions = listRecords(uploads, 'session');
  const painAlerts = uploads
    .map(upload => upload.record)
    .filter(isHighPain)
    .map(({id, exerciseId, localDate, pain}) => ({
      id,
      exerciseId,
      localDate,
      pain,
      acknowledgedAt: null,
    }));

  return {
    ...therapyRecord,
    sessions: mergeById(sessions, therapyRecord.sessions).sort(
      (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt),
    ),
    painAlerts: mergeById(painAlerts, therapyRecord.painAlerts),
    practiceDates: [
      ...new Set([
        ...therapyRecord.practiceDates,
        ...sessions.map(session => session.localDate),
      ]),
    ].sort(),
  };
};

/** Returns `therapyRecord` with the upload queue's `entries` added. */
export const addEntriesToRecord = (therapyRecord, entries) =>
  addUploadsToRecord(
    therapyRecord,
    entries.map(({kind, body}) => ({kind, record: body})),
  );
