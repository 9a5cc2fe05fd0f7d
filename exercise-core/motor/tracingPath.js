import {bisectLeft, cumsum, extent, pairs, range} from 'd3-array';

import {computeDistance} from '../geometry.js';

export const STEP_LENGTH_DP = 5;
const MAX_UPRIGHT_ASPECT_RATIO = 1.2;

const scalePoints = (points, {center, width, height}) => {
  const [minX, maxX] = extent(points, point => point.x);
  const [minY, maxY] = extent(points, point => point.y);
  return points.map(({x, y}) => ({
    x: center.x + ((x - minX) / (maxX - minX) - 0.5) * width,
    y: center.y + ((y - minY) / (maxY - minY) - 0.5) * height,
  }));
};

const resamplePoints = points => {
  const lengths = cumsum([0, ...pairs(points, computeDistance)]);
  const pathLength = lengths[points.length - 1];
  const stepCount = Math.ceil(pathLength / STEP_LENGTH_DP);
  return range(stepCount + 1).map(stepIndex => {
    const length = (pathLength * stepIndex) / stepCount;
    const index = bisectLeft(lengths, length, 1, points.length - 1);
    const [from, to] = [points[index - 1], points[index]];
    const share = (length - lengths[index - 1]) / computeDistance(from, to);
    return {
      x: from.x + share * (to.x - from.x),
      y: from.y + share * (to.y - from.y),
    };
  });
};

/** Returns `shape` as equally spaced points, centred in `area` and `inset` from its edges. */
export const fitShape = ({shape, area, inset}) => {
  const center = {x: area.width / 2, y: area.height / 2};
  const width = area.width - 2 * inset;
  const height = area.height - 2 * inset;
  const maxSide = shape.isUpright
    ? Math.min(width, height) * MAX_UPRIGHT_ASPECT_RATIO
    : Infinity;
  const isTransposed = !shape.isUpright && height > width;
  const points = isTransposed
    ? shape.points.map(({x, y}) => ({x: y, y: x}))
    : shape.points;
  return resamplePoints(
    scalePoints(points, {
      center,
      width: Math.min(width, maxSide),
      height: Math.min(height, maxSide),
    }),
  );
};

const computeSegmentDistance = (point, from, to) => {
  'worklet';
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection =
    ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  const share = Math.min(1, Math.max(0, projection));
  return computeDistance(point, {
    x: from.x + share * dx,
    y: from.y + share * dy,
  });
};

/**
 * Returns {index, distance} of the step nearest to `point`, among those that
 * end within `windowSize` indexes of `centerIndex`.
 */
export const findNearestStep = ({points, point, centerIndex, windowSize}) => {
  'worklet';
  const firstIndex = Math.max(1, centerIndex - windowSize);
  const lastIndex = Math.min(points.length - 1, centerIndex + windowSize);
  let nearest = {index: centerIndex, distance: Infinity};
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const distance = computeSegmentDistance(
      point,
      points[index - 1],
      points[index],
    );
    if (distance < nearest.distance) {
      nearest = {index, distance};
    }
  }
  return nearest;
};
