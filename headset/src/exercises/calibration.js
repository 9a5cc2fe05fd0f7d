import {InstancedMesh, Matrix4, MeshBasicMaterial, SphereGeometry} from 'three';

import {createReachMeasurement} from '../flow/reach';
import {disposeObject} from '../scene/disposal';
import {colors} from '../theme';

const MAX_TRAIL_POINT_COUNT = 400;
const TRAIL_POINT_RADIUS_M = 0.006;

/** Measures the reach of `workingHands`, and draws their sampled positions. */
export const createCalibration = ({stage, workingHands}) => {
  const trail = new InstancedMesh(
    new SphereGeometry(TRAIL_POINT_RADIUS_M, 10, 6),
    new MeshBasicMaterial({color: colors.primary}),
    MAX_TRAIL_POINT_COUNT,
  );
  Object.assign(trail, {visible: false, frustumCulled: false});
  stage.add(trail);
  const matrix = new Matrix4();
  let measurement = createReachMeasurement();

  const recordPosition = position => {
    measurement.recordPosition(position);
    if (trail.count < MAX_TRAIL_POINT_COUNT) {
      trail.setMatrixAt(trail.count, matrix.setPosition(position));
      trail.count += 1;
      trail.instanceMatrix.needsUpdate = true;
    }
  };

  return {
    setActive: isActive => {
      if (isActive && !trail.visible) {
        measurement = createReachMeasurement();
        trail.count = 0;
      }
      trail.visible = isActive;
    },
    update: () => {
      for (let index = 0; index < workingHands.length; index += 1) {
        if (workingHands[index].hasMoved) {
          recordPosition(workingHands[index].tip);
        }
      }
    },
    computePlane: () => measurement.computePlane(),
    dispose: () => disposeObject(trail),
  };
};
