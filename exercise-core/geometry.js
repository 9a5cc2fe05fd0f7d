import {pairs, sum} from 'd3-array';

/** Points are {x, y}, with an optional z. */
export const computeDistance = (from, to) => {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y, (to.z ?? 0) - (from.z ?? 0));
};

export const computePathLength = points => sum(pairs(points, computeDistance));

/** Runs in every frame of a drag, so it avoids Math.hypot, which allocates. */
export const isInsideCircle = (point, circle) => {
  'worklet';
  const offsetX = point.x - circle.x;
  const offsetY = point.y - circle.y;
  const radius = circle.diameter / 2;
  return offsetX * offsetX + offsetY * offsetY <= radius * radius;
};
