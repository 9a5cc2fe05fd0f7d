/**
 * An adult seen from the right side, facing +x, on a floor at y = 0. So the
 * near limbs are the right ones. A leg is {thigh, shank, foot}, as angles.
 */
import {attachJoint, solveLimbAngles} from './kinematics.js';

const THIGH_LENGTH_CM = 42;
const SHANK_LENGTH_CM = 41;
const UPPER_ARM_LENGTH_CM = 30;
const FOREARM_LENGTH_CM = 25;
const GROUNDED_ANKLE = {x: 0, y: -9};
const SHOULDER_OFFSET = {x: -1, y: -46};
const HEAD_OFFSET = {x: 1.2, y: -59.5};
// Keeps the far limbs visible behind the near ones.
const FAR_SIDE_OFFSET = {x: 2.4, y: -1};

/** Returns the position of the hip above a `leg` whose foot is on the floor. */
export const locateHip = leg => {
  const ankle = {...GROUNDED_ANKLE, angle: leg.shank};
  const knee = attachJoint(ankle, {y: -SHANK_LENGTH_CM}, leg.thigh);
  const {x, y} = attachJoint(knee, {y: -THIGH_LENGTH_CM});
  return {x, y};
};

/** Returns the wrist joint of a hand that rests on the thigh of `leg`. */
export const locateWristOnThigh = (hip, leg) =>
  attachJoint({...hip, angle: leg.thigh}, {x: 9.2, y: 23}, leg.thigh + 13);

const solveSide = (trunk, {leg, wrist}) => {
  const thigh = {...trunk, angle: leg.thigh};
  const shank = attachJoint(thigh, {y: THIGH_LENGTH_CM}, leg.shank);
  const foot = attachJoint(shank, {y: SHANK_LENGTH_CM}, leg.foot);

  const shoulder = attachJoint(trunk, SHOULDER_OFFSET);
  const {upperAngle, lowerAngle} = solveLimbAngles({
    root: shoulder,
    target: wrist,
    upperLength: UPPER_ARM_LENGTH_CM,
    lowerLength: FOREARM_LENGTH_CM,
  });
  const upperArm = {...shoulder, angle: upperAngle};
  const forearm = attachJoint(upperArm, {y: UPPER_ARM_LENGTH_CM}, lowerAngle);
  const hand = attachJoint(forearm, {y: FOREARM_LENGTH_CM}, wrist.angle);
  return {thigh, shank, foot, upperArm, forearm, hand};
};

/** Returns the joints of a pose. `near` and `far` are each {leg, wrist}. */
export const solveBody = ({hip, trunkAngle, near, far}) => {
  const trunk = {...hip, angle: trunkAngle};
  const farTrunk = attachJoint({...hip, angle: 0}, FAR_SIDE_OFFSET, trunkAngle);
  return {
    trunk,
    // The head tilts less than the trunk, so the face points ahead.
    head: attachJoint(trunk, HEAD_OFFSET, trunkAngle / 2),
    near: solveSide(trunk, near),
    far: solveSide(farTrunk, far),
  };
};
