import moment from 'moment';

import {isRateable} from './sessions';
import {getLocalDate} from '../schedule/dates';

export const PICKUP_TIMEOUT_SEC = 120;

export const isJobOpen = ({state}) => state === 'queued' || state === 'running';

export const needsRatings = ({state, result}) =>
  state === 'done' && isRateable(result);

/** Returns {draft, isPainful} for a done `job`. The draft has the job's id, so it is saved once. */
export const buildRatingsInput = job => ({
  draft: {
    id: job.id,
    patientId: job.patientId,
    planItemId: job.planItemId,
    exerciseId: job.exerciseId,
    level: job.level,
    device: 'headset',
    headsetId: job.headsetId,
    startedAt: moment(job.startedAt).toISOString(true),
    localDate: getLocalDate(job.startedAt),
    durationSec: job.result.durationSec,
    metrics: job.result.metrics,
  },
  isPainful: job.result.isPainful,
});

/** Returns the assignment that `job` was sent for, as far as a player needs it. */
export const buildJobAssignment = (job, profile) => ({
  profile,
  planItem: {id: job.planItemId, exerciseId: job.exerciseId},
  level: job.level,
  durationSec: job.durationSec,
});
