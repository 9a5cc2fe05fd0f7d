import {createEventBatcher} from './eventBatcher';

jest.useFakeTimers();

const sendBurst = eventCount => {
  const batches = [];
  const batcher = createEventBatcher(events => batches.push(events));
  for (let index = 0; index < eventCount; index += 1) {
    batcher.addEvent(index);
    jest.advanceTimersByTime(50);
  }
  return {batcher, batches};
};

it('turns 500 events in 25 s into 9 batches, and loses none', () => {
  const {batches} = sendBurst(500);

  jest.runAllTimers();

  expect(batches).toHaveLength(9);
  expect(batches.flat()).toHaveLength(500);
});

it('passes the first event after a burst on at once', () => {
  const {batcher, batches} = sendBurst(500);
  jest.runAllTimers();

  batcher.addEvent('pain alert');

  expect(batches.at(-1)).toEqual(['pain alert']);
});

it('passes nothing on after it is stopped', () => {
  const {batcher, batches} = sendBurst(2);

  batcher.stop();
  jest.runAllTimers();

  expect(batches).toEqual([[0]]);
});
