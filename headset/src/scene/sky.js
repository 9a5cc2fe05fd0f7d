import {pickNumber} from 'exercise-core';
import {
  BackSide,
  Color,
  Float32BufferAttribute,
  Group,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  SphereGeometry,
} from 'three';
import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';

import {SCENERY_COLORS} from './sceneryColors';

const SKY_RADIUS_M = 400;
const CLOUD_COUNT = 11;
const CLOUD_DISTANCE_M = 300;
// The offset and radius of each sphere of a cloud.
const CLOUD_LOBES = [
  [-1.2, 0.7],
  [0, 1.15],
  [1.15, 0.8],
  [2, 0.45],
];

const createDome = () => {
  const geometry = new SphereGeometry(SKY_RADIUS_M, 24, 48);
  const {position} = geometry.attributes;
  const vertexColors = Array.from({length: position.count}, (_, index) => {
    const elevation = position.getY(index) / SKY_RADIUS_M;
    return new Color(SCENERY_COLORS.horizon)
      .lerp(SCENERY_COLORS.haze, MathUtils.smoothstep(elevation, 0.04, 0.3))
      .lerp(SCENERY_COLORS.zenith, MathUtils.smoothstep(elevation, 0.2, 0.8))
      .toArray();
  });
  geometry.setAttribute(
    'color',
    new Float32BufferAttribute(vertexColors.flat(), 3),
  );
  return new Mesh(
    geometry,
    new MeshBasicMaterial({vertexColors: true, side: BackSide}),
  );
};

const createCloudGeometry = (random, index) => {
  const size = pickNumber(random, 11, 19);
  const lobes = CLOUD_LOBES.map(([offset, radius]) =>
    new SphereGeometry(radius, 16, 10).translate(offset, radius * 0.6, 0),
  );
  return mergeGeometries(lobes)
    .scale(size, size * 0.5, size * 0.5)
    .translate(0, pickNumber(random, 70, 150), -CLOUD_DISTANCE_M)
    .rotateY((2 * Math.PI * (index + random() * 0.6)) / CLOUD_COUNT);
};

export const createSky = random =>
  new Group().add(
    createDome(),
    new Mesh(
      new SphereGeometry(17, 32, 16).translate(215, 62, -280),
      new MeshBasicMaterial({color: SCENERY_COLORS.sun}),
    ),
    new Mesh(
      mergeGeometries(
        Array.from({length: CLOUD_COUNT}, (_, index) =>
          createCloudGeometry(random, index),
        ),
      ),
      new MeshBasicMaterial({color: SCENERY_COLORS.cloud}),
    ),
  );
