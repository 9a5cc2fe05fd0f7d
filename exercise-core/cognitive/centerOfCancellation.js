import {extent, mean} from 'd3-array';

/**
 * Returns where the found targets lie, from -1 (only the leftmost) to 1 (only
 * the rightmost), or null if none was found or `targetXs` do not vary.
 */
export const computeCenterOfCancellation = (targetXs, foundXs) => {
  const [minX, maxX] = extent(targetXs);
  return foundXs.length > 0 && maxX > minX
    ? (2 * (mean(foundXs) - mean(targetXs))) / (maxX - minX)
    : null;
};
