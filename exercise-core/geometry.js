import {pairs, sum} from 'd3-array';

/** Points are {x, y}, with an optional z. */
export const computeDistance = (from, to) => {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y, (to.z ?? 0) - (from.z ?? 0));
};

export const computePathLength = points => sum(pairs(points, computeDistance));

export const isInsideCircle = (point, circle) => {
  'worklet';
  return computeDistance(point, circle) <= circle.diameter / 2;
};
