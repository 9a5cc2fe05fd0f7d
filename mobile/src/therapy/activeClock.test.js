import {createActiveClock} from './activeClock';

jest.useFakeTimers();

const startClock = () => {
  const clock = createActiveClock();
  clock.setRunning(true);
  return clock;
};

it('does not count paused time', () => {
  const clock = startClock();
  jest.advanceTimersByTime(5000);
  clock.setRunning(false);

  jest.advanceTimersByTime(20000);

  expect(clock.getActiveMs()).toBe(5000);
});

it('stops 60 s after the last input', () => {
  const clock = startClock();
  jest.advanceTimersByTime(10000);
  clock.recordInput();

  jest.advanceTimersByTime(300000);

  expect(clock.getActiveMs()).toBe(70000);
});

it('keeps counting while no input is expected', () => {
  const clock = startClock();
  clock.setInputExpected(false);

  jest.advanceTimersByTime(300000);

  expect(clock.getActiveMs()).toBe(300000);
});

it('ignores a change of the wall clock', () => {
  const clock = startClock();

  jest.setSystemTime(Date.now() + 3600000);

  expect(clock.getActiveMs()).toBe(0);
});
