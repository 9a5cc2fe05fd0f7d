import {createDwell} from './dwell';

const HOLD_MS = 400;
const FRAME_MS = 100;

/** Each character of `frames` names that frame's target, and a dot means none. */
const countSelections = (dwell, frames) =>
  [...frames].filter(name =>
    dwell.advance(name === '.' ? null : name, FRAME_MS, HOLD_MS),
  ).length;

it.each([
  ['a pointer that passes over targets', 'aabbaabb', 0],
  ['a pointer that rests', 'aaaaa', 1],
  ['a pointer that keeps resting', 'aaaaaaaaaaaaaaa', 1],
  ['a pointer that leaves and returns', 'aaaaa.aaaaa', 2],
])('counts the selections of %s', (_, frames, expectedCount) => {
  expect(countSelections(createDwell(), frames)).toBe(expectedCount);
});

it('ignores a target that appears under a resting pointer', () => {
  const dwell = createDwell();

  dwell.suppressTarget();

  expect(countSelections(dwell, 'aaaaaaaaaa')).toBe(0);
});

it('continues a dwell while other targets appear', () => {
  const dwell = createDwell();
  countSelections(dwell, 'aaa');

  dwell.suppressTarget();

  expect(countSelections(dwell, 'aa')).toBe(1);
});
