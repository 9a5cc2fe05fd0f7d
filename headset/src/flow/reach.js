// In metres from the eyes: x to the right, y up, distance forward.
const LIMITS_M = {
  centerX: [-0.25, 0.25],
  centerY: [-0.42, -0.15],
  distance: [0.35, 0.55],
  width: [0.32, 0.8],
  height: [0.22, 0.46],
};
const UNMEASURED_CENTER = {centerX: 0, centerY: -0.25, distance: 0.38};
// A hand that is closer than this rests against the body.
const MIN_SAMPLE_DISTANCE_M = 0.2;
// The corners of a circle's bounding box are out of reach.
const REACHABLE_SHARE = 0.8;

const clampValue = (value, [min, max]) => Math.min(max, Math.max(min, value));

const clampPlane = plane =>
  Object.fromEntries(
    Object.entries(LIMITS_M).map(([name, limits]) => [
      name,
      clampValue(plane[name], limits),
    ]),
  );

/** Collects hand positions, and fits an upright plane that the hand can cover. */
export const createReachMeasurement = () => {
  const samples = {
    count: 0,
    distanceSum: 0,
    minX: Infinity,
    maxX: -Infinity,
    minY: Infinity,
    maxY: -Infinity,
  };

  const recordPosition = ({x, y, z}) => {
    if (-z >= MIN_SAMPLE_DISTANCE_M) {
      samples.count += 1;
      samples.distanceSum -= z;
      samples.minX = Math.min(samples.minX, x);
      samples.maxX = Math.max(samples.maxX, x);
      samples.minY = Math.min(samples.minY, y);
      samples.maxY = Math.max(samples.maxY, y);
    }
  };

  /** Returns {centerX, centerY, distance, width, height} in metres. */
  const computePlane = () => {
    const {count, distanceSum, minX, maxX, minY, maxY} = samples;
    if (count === 0) {
      return clampPlane({...UNMEASURED_CENTER, width: 0, height: 0});
    }
    return clampPlane({
      centerX: (minX + maxX) / 2,
      centerY: (minY + maxY) / 2,
      distance: distanceSum / count,
      width: (maxX - minX) * REACHABLE_SHARE,
      height: (maxY - minY) * REACHABLE_SHARE,
    });
  };

  return {recordPosition, computePlane};
};
