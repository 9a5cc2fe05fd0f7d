import {
  CircleGeometry,
  CylinderGeometry,
  DoubleSide,
  Group,
  Mesh,
  MeshBasicMaterial,
  RingGeometry,
  Vector3,
} from 'three';

import {RENDER_ORDER, colors} from '../theme';

const RING_SEGMENT_COUNT = 48;
const INDICES_PER_SEGMENT = 6;
const MATRIX_Z_AXIS_OFFSET = 8;

const createPart = (geometry, color, opacity = 1) => {
  const material = new MeshBasicMaterial({
    color,
    opacity,
    transparent: true,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
  });
  const mesh = new Mesh(geometry, material);
  mesh.renderOrder = RENDER_ORDER.cursor;
  return mesh;
};

/** A dot with a ring that fills during `dwell`, and a beam from the vector `beamOrigin`. */
export const createCursor = ({stage, dwell, beamOrigin}) => {
  const ring = createPart(
    new RingGeometry(
      0.013,
      0.019,
      RING_SEGMENT_COUNT,
      1,
      Math.PI / 2,
      -2 * Math.PI,
    ),
    colors.accent,
  );
  const marker = new Group().add(
    ring,
    createPart(new RingGeometry(0.004, 0.006, 24), colors.surface),
    createPart(new CircleGeometry(0.004, 24), colors.text),
  );
  const beam = createPart(
    new CylinderGeometry(0.0012, 0.0006, 1, 8, 1, true)
      .translate(0, 0.5, 0)
      .rotateX(Math.PI / 2),
    colors.primary,
    0.45,
  );
  beam.matrixAutoUpdate = false;
  const direction = new Vector3();
  stage.add(marker, beam);

  return {
    show: (position, hasBeam) => {
      marker.visible = true;
      marker.position.copy(position);
      ring.geometry.setDrawRange(
        0,
        Math.floor(dwell.progress * RING_SEGMENT_COUNT) * INDICES_PER_SEGMENT,
      );
      // A hidden beam is updated too, because V8 deoptimizes on the first use of a branch.
      beam.visible = hasBeam;
      // Matrix4.makeBasis would box the coordinates of `direction`.
      direction
        .subVectors(position, beamOrigin)
        .toArray(beam.matrix.elements, MATRIX_Z_AXIS_OFFSET);
      beam.matrix.setPosition(beamOrigin);
      beam.matrixWorldNeedsUpdate = true;
    },
    hide: () => {
      marker.visible = false;
      beam.visible = false;
    },
  };
};
