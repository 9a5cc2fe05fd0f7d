import {range} from 'd3-array';

import {computeSparc} from '../index.js';
import {computeSpeedProfile} from './sparc.js';

it('matches the published value for a Gaussian speed profile', () => {
  const speedProfile = range(-100, 100).map(index =>
    Math.exp(-5 * (index / 100) ** 2),
  );

  expect(computeSparc(speedProfile, 100)).toBeCloseTo(-1.41403, 5);
});

it('matches the reference implementation for a 250 ms movement', () => {
  const rise = [
    0, 55.7511, 192.2844, 368.64, 550.6844, 711.1111, 829.44, 892.0178,
  ];

  expect(computeSparc([...rise, ...[...rise].reverse()], 60)).toBeCloseTo(
    -1.4004949571,
    6,
  );
});

it('is null without movement', () => {
  expect(computeSparc([0, 0, 0], 60)).toBeNull();
});

it('resamples uneven samples to a uniform rate', () => {
  const samples = [0, 30, 30, 250, 400].map(timeMs => ({
    x: timeMs / 2,
    y: 0,
    timeMs,
  }));

  expect(computeSpeedProfile(samples, 10)).toEqual(
    Array(4).fill(expect.closeTo(500)),
  );
});

it('includes z in the speed', () => {
  const samples = [
    {x: 0, y: 0, z: 0, timeMs: 0},
    {x: 30, y: 0, z: 40, timeMs: 100},
  ];

  expect(computeSpeedProfile(samples, 10)).toEqual([500]);
});
