import {Vector3} from 'three';

const MIN_TRAVEL_M = 0.015;

/**
 * Notices that a fingertip of a hand with `bones` has moved against the wrist.
 * Moving the whole arm does not count.
 */
export const createFingerMovementDetector = bones => {
  const [wrist] = bones;
  const tips = bones.filter(({name}) => name.endsWith('tip'));
  const startOffsets = tips.map(() => new Vector3());
  const offset = new Vector3();
  const detector = {hasMoved: false};
  let hasStartPose = false;

  detector.reset = () => {
    detector.hasMoved = false;
    hasStartPose = false;
  };

  detector.recordPose = () => {
    for (let index = 0; index < tips.length; index += 1) {
      offset.subVectors(tips[index].position, wrist.position);
      if (!hasStartPose) {
        startOffsets[index].copy(offset);
      } else if (offset.distanceTo(startOffsets[index]) >= MIN_TRAVEL_M) {
        detector.hasMoved = true;
      }
    }
    hasStartPose = true;
  };

  return detector;
};
