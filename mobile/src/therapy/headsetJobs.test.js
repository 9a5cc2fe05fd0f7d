import {buildRatingsInput, needsRatings} from './headsetJobs';

const buildDoneJob = (result, fields) => ({
  state: 'done',
  result: {durationSec: 300, metrics: {}, isPainful: false, ...result},
  ...fields,
});

describe('needsRatings', () => {
  it('is true for a result of 30 s', () => {
    expect(needsRatings(buildDoneJob({durationSec: 30}))).toBe(true);
  });

  it('is false for a result of 29 s', () => {
    expect(needsRatings(buildDoneJob({durationSec: 29}))).toBe(false);
  });

  it('is true for a short result that ended in pain', () => {
    const job = buildDoneJob({durationSec: 5, isPainful: true});

    expect(needsRatings(job)).toBe(true);
  });

  it('is false for a running job', () => {
    expect(needsRatings({state: 'running', result: null})).toBe(false);
  });
});

describe('buildRatingsInput', () => {
  it("dates the draft by the local day of the job's start", () => {
    const startedAt = new Date(2025, 2, 3, 23, 50).toISOString();

    const {draft} = buildRatingsInput(buildDoneJob({}, {startedAt}));

    expect(draft.localDate).toBe('2025-03-03');
  });
});
