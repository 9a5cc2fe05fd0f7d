const MIN_TRAVEL_M = 0.015;

/**
 * Detects that a fingertip of a hand with `bones` has moved relative to the wrist.
 * Moving the whole arm does not count.
 */
export const createFingerMovementDetector = bones => {
  const [wrist] = bones;
  const tips = bones.filter(({name}) => name.endsWith('tip'));
  const startOffsets = tips.map(() => ({x: 0, y: 0, z: 0}));
  const detector = {hasMoved: false};
  let hasStartPose = false;

  detector.reset = () => {
    detector.hasMoved = false;
    hasStartPose = false;
  };

  detector.recordPose = () => {
    for (let index = 0; index < tips.length; index += 1) {
      const {position} = tips[index];
      const start = startOffsets[index];
      const x = position.x - wrist.position.x;
      const y = position.y - wrist.position.y;
      const z = position.z - wrist.position.z;
      if (!hasStartPose) {
        start.x = x;
        start.y = y;
        start.z = z;
      }
      const squaredTravel =
        (x - start.x) ** 2 + (y - start.y) ** 2 + (z - start.z) ** 2;
      if (squaredTravel >= MIN_TRAVEL_M ** 2) {
        detector.hasMoved = true;
      }
    }
    hasStartPose = true;
  };

  return detector;
};
