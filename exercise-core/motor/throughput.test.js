import {computeThroughput} from '../index.js';

const RIGHT = {x: 540, y: 592};
const LEFT = {x: 227, y: 592};

// The worked example of MacKenzie and Soukoreff's Throughput class.
const publishedTrials = [
  [218, 534, 262],
  [529, 496, 268],
  [195, 608, 248],
  [533, 547, 233],
  [209, 651, 251],
  [607, 554, 252],
  [231, 650, 283],
  [540, 568, 214],
  [231, 642, 301],
  [560, 567, 266],
  [207, 653, 258],
  [524, 604, 258],
  [239, 704, 248],
  [515, 610, 242],
  [180, 675, 241],
  [501, 606, 252],
  [215, 666, 243],
  [571, 621, 255],
  [215, 690, 252],
  [521, 641, 210],
].map(([x, y, movementTimeMs], index) => ({
  from: index % 2 === 0 ? RIGHT : LEFT,
  to: index % 2 === 0 ? LEFT : RIGHT,
  selection: {x, y},
  movementTimeMs,
}));

it('matches the published example', () => {
  expect(computeThroughput(publishedTrials)).toBeCloseTo(8.074805, 5);
});

it('is null for a single trial', () => {
  expect(computeThroughput(publishedTrials.slice(0, 1))).toBeNull();
});
