import {computeSmoothstep, interpolateFields} from './kinematics.js';

/** Curls run from 0 (straight) to 1 (folded). `spread` scales the fan of the fingers. */
const OPEN_HAND = {
  wristAngle: 0,
  spread: 0.2,
  indexCurl: 0,
  otherCurl: 0,
  thumbBaseAngle: -40,
  thumbTipAngle: -26,
};

// In the order in which the levels add them: from the whole hand to single fingers.
const END_POSES = {
  fist: {
    spread: 0,
    indexCurl: 1,
    otherCurl: 1,
    thumbBaseAngle: -26,
    thumbTipAngle: 74,
  },
  wristTilt: {wristAngle: 22, spread: 0.05},
  spread: {spread: 1, thumbBaseAngle: -56, thumbTipAngle: -60},
  thumbAcross: {thumbBaseAngle: 8, thumbTipAngle: 72},
  pinch: {indexCurl: 0.55, spread: 0.6, thumbBaseAngle: -52, thumbTipAngle: 20},
};

export const HAND_MOVEMENTS = Object.keys(END_POSES);

export const getHandPose = (movement, {extent}) =>
  interpolateFields(
    OPEN_HAND,
    {...OPEN_HAND, ...END_POSES[movement]},
    computeSmoothstep(extent),
  );
