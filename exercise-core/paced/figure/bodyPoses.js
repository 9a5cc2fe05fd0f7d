/** Each function maps a position of getPacedPosition to a pose of solveBody. */
import {locateHip, locateWristOnThigh} from './bodySkeleton.js';
import {
  computeSmoothstep,
  interpolateFields,
  interpolateNumber,
} from './kinematics.js';

const SEATED_LEG = {thigh: -88, shank: 6, foot: 0};
const LIFTED_LEG = {thigh: -113, shank: 2, foot: 6};
const EXTENDED_LEG = {thigh: -90, shank: -84, foot: -82};
const SEATED_HIP = locateHip(SEATED_LEG);
const RETRACTED_WRIST = {x: -12, y: -73.4, angle: -88};
const EXTENDED_WRIST = {x: 13, y: -73.4, angle: -88};
const TABLE_SLIDE_LEAN_DEG = 4;
const STAND_UP_LEAN_DEG = 42;

const buildSeatedSide = leg => ({
  leg,
  wrist: locateWristOnThigh(SEATED_HIP, leg),
});

const buildMovingSide = (endLeg, extent) =>
  buildSeatedSide(
    interpolateFields(SEATED_LEG, endLeg, computeSmoothstep(extent)),
  );

export const SEATED_POSE = {
  hip: SEATED_HIP,
  trunkAngle: 0,
  near: buildSeatedSide(SEATED_LEG),
  far: buildSeatedSide(SEATED_LEG),
};

export const getTableSlidePose = ({extent}) => {
  const share = computeSmoothstep(extent);
  return {
    ...SEATED_POSE,
    trunkAngle: TABLE_SLIDE_LEAN_DEG * share,
    near: {
      leg: SEATED_LEG,
      wrist: interpolateFields(RETRACTED_WRIST, EXTENDED_WRIST, share),
    },
  };
};

export const getMarchPose = ({extent, repetitionIndex}) => {
  const side = repetitionIndex % 2 === 0 ? 'near' : 'far';
  return {...SEATED_POSE, [side]: buildMovingSide(LIFTED_LEG, extent)};
};

export const getKneeExtensionPose = ({extent}) => ({
  ...SEATED_POSE,
  near: buildMovingSide(EXTENDED_LEG, extent),
});

export const getSitToStandPose = ({extent}) => {
  // The trunk leans until the weight is over the feet, and only then does the hip rise.
  const leanShare = computeSmoothstep(extent, 0, 0.4);
  const riseShare = computeSmoothstep(extent, 0.32, 1);
  const uprightShare = computeSmoothstep(extent, 0.48, 1);
  const armDropShare = computeSmoothstep(extent, 0.55, 1);

  const leg = {
    thigh: interpolateNumber(-86, 1, riseShare),
    shank: interpolateNumber(18, 3, uprightShare),
    foot: 0,
  };
  const hip = locateHip(leg);
  const hangingWrist = {x: hip.x + 3, y: hip.y + 8.3, angle: -10};
  const wrist = interpolateFields(
    locateWristOnThigh(hip, leg),
    hangingWrist,
    armDropShare,
  );
  return {
    hip,
    trunkAngle: STAND_UP_LEAN_DEG * leanShare * (1 - uprightShare),
    near: {leg, wrist},
    far: {leg, wrist},
  };
};
