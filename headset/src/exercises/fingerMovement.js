import {computeDistance} from 'exercise-core';

const MIN_TRAVEL_M = 0.015;

/**
 * Detects that a fingertip of a hand with `bones` has moved relative to the wrist.
 * Moving the whole arm does not count.
 */
export const createFingerMovementDetector = bones => {
  const [wrist] = bones;
  const tips = bones.filter(({name}) => name.endsWith('tip'));
  const startOffsets = tips.map(() => ({x: 0, y: 0, z: 0}));
  const offset = {x: 0, y: 0, z: 0};
  const detector = {hasMoved: false};
  let hasStartPose = false;

  detector.reset = () => {
    detector.hasMoved = false;
    hasStartPose = false;
  };

  detector.recordPose = () => {
    for (let index = 0; index < tips.length; index += 1) {
      const {position} = tips[index];
      offset.x = position.x - wrist.position.x;
      offset.y = position.y - wrist.position.y;
      offset.z = position.z - wrist.position.z;
      if (!hasStartPose) {
        Object.assign(startOffsets[index], offset);
      } else if (computeDistance(offset, startOffsets[index]) >= MIN_TRAVEL_M) {
        detector.hasMoved = true;
      }
    }
    hasStartPose = true;
  };

  return detector;
};
