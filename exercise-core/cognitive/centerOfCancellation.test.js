import {computeCenterOfCancellation} from '../index.js';

const TARGET_XS = [0, 100, 200, 300, 400];

it.each([
  [0.5, [200, 300, 400]],
  [-1, [0]],
  [0, TARGET_XS],
  [null, []],
])('is %p when the targets at %j are found', (expected, foundXs) => {
  expect(computeCenterOfCancellation(TARGET_XS, foundXs)).toBe(expected);
});
