import {createFlushScheduler} from './flushScheduler';

jest.useFakeTimers();

const startScheduler = getRemainingCount => {
  const startMs = Date.now();
  const flushTimesSec = [];
  const scheduler = createFlushScheduler(async () => {
    flushTimesSec.push((Date.now() - startMs) / 1000);
    return getRemainingCount();
  });
  scheduler.start();
  return {scheduler, flushTimesSec};
};

it('doubles the retry delay up to 5 minutes', async () => {
  const {flushTimesSec} = startScheduler(() => 1);

  await jest.advanceTimersByTimeAsync(1200000);

  expect(flushTimesSec).toEqual([
    0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110,
  ]);
});

it('retries after a flush throws', async () => {
  const {flushTimesSec} = startScheduler(() =>
    Promise.reject(new Error('I/O error')),
  );

  await jest.advanceTimersByTimeAsync(2000);

  expect(flushTimesSec).toEqual([0, 2]);
});

it('does not retry when no change remains', async () => {
  const {flushTimesSec} = startScheduler(() => 0);

  await jest.advanceTimersByTimeAsync(60000);

  expect(flushTimesSec).toEqual([0]);
});

it('merges the requests made during a flush into one more flush', async () => {
  const {scheduler, flushTimesSec} = startScheduler(() => 0);

  scheduler.requestFlush();
  scheduler.requestFlush();
  await jest.advanceTimersByTimeAsync(60000);

  expect(flushTimesSec).toEqual([0, 0]);
});
