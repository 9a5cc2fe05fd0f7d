/**
 * A joint is {x, y, angle}, in centimetres and clockwise degrees, with y down.
 * A limb at angle 0 points down from its joint.
 */
import {computeDistance} from '../../geometry.js';

const RADIANS_PER_DEGREE = Math.PI / 180;
// A fully straight limb would snap into position.
const MAX_REACH_SHARE = 0.995;

export const interpolateNumber = (from, to, share) =>
  from + (to - from) * share;

/** Interpolates each numeric field of `from` toward the same field of `to`. */
export const interpolateFields = (from, to, share) =>
  Object.fromEntries(
    Object.keys(from).map(key => [
      key,
      interpolateNumber(from[key], to[key], share),
    ]),
  );

/** Rises smoothly from 0 to 1 while `value` goes from `start` to `end`. */
export const computeSmoothstep = (value, start = 0, end = 1) => {
  const share = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return share * share * (3 - 2 * share);
};

/** Returns the joint at `offset` in the coordinates of `parent`. `angle` is absolute. */
export const attachJoint = (parent, {x = 0, y = 0}, angle = parent.angle) => {
  const sine = Math.sin(parent.angle * RADIANS_PER_DEGREE);
  const cosine = Math.cos(parent.angle * RADIANS_PER_DEGREE);
  return {
    x: parent.x + x * cosine - y * sine,
    y: parent.y + x * sine + y * cosine,
    angle,
  };
};

/** Returns the angle between two sides of a triangle, by the law of cosines. */
const computeIncludedAngle = (first, second, opposite) =>
  Math.acos((first ** 2 + second ** 2 - opposite ** 2) / (2 * first * second)) /
  RADIANS_PER_DEGREE;

/** Returns the angles of two segments that reach from `root` toward `target`. */
export const solveLimbAngles = ({root, target, upperLength, lowerLength}) => {
  const distance = Math.min(
    computeDistance(root, target),
    MAX_REACH_SHARE * (upperLength + lowerLength),
  );
  const direction =
    Math.atan2(root.x - target.x, target.y - root.y) / RADIANS_PER_DEGREE;
  return {
    upperAngle:
      direction + computeIncludedAngle(upperLength, distance, lowerLength),
    lowerAngle:
      direction - computeIncludedAngle(lowerLength, distance, upperLength),
  };
};
