import {computePathEfficiency} from '../index.js';

const ORIGIN = {x: 0, y: 0};

it('divides the straight distance by the path length', () => {
  expect(
    computePathEfficiency([ORIGIN, {x: 3, y: 0}, {x: 3, y: 4}]),
  ).toBeCloseTo(0.714286, 6);
});

it('counts a detour along z', () => {
  expect(
    computePathEfficiency([ORIGIN, {x: 3, y: 0, z: 4}, {x: 6, y: 0, z: 0}]),
  ).toBeCloseTo(0.6);
});

it('is null without movement', () => {
  expect(computePathEfficiency([ORIGIN, ORIGIN])).toBeNull();
});
