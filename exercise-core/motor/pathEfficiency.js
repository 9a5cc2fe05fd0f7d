import {computeDistance, computePathLength} from '../geometry.js';

/** Returns straight distance over path length, or null if `points` do not move. */
export const computePathEfficiency = points => {
  const pathLength = computePathLength(points);
  return pathLength > 0
    ? computeDistance(points[0], points.at(-1)) / pathLength
    : null;
};
