import {createRandom} from 'exercise-core';
import {
  BackSide,
  CircleGeometry,
  CylinderGeometry,
  DirectionalLight,
  Group,
  HemisphereLight,
  Mesh,
  MeshBasicMaterial,
} from 'three';

import {createPlants} from './plants';
import {SCENERY_COLORS} from './sceneryColors';
import {createSky} from './sky';
import {colors} from '../theme';

const SEED = 0.37;
const SEATED_EYE_HEIGHT_M = 1.25;
// Stacked ellipses, in metres. None is centred below the eyes, where some rasterizers misdraw a triangle fan.
const GROUND_PATCHES = [
  {name: 'rug', radiusX: 1.3, radiusZ: 1.3, y: 0.08, z: -0.2},
  {name: 'terrace', radiusX: 2.4, radiusZ: 2.4, y: 0.06, z: -0.2},
  {name: 'lake', radiusX: 16, radiusZ: 61, y: 0.06, z: -65.5},
  {name: 'shore', radiusX: 16.4, radiusZ: 61.35, y: 0.03, z: -65.5},
  {name: 'meadow', radiusX: 125, radiusZ: 125, y: 0, z: -1},
];
const RIDGES = [
  {name: 'nearRidge', radius: 120, height: 6, peakCount: 7},
  {name: 'middleRidge', radius: 170, height: 16, peakCount: 9},
  {name: 'farRidge', radius: 240, height: 34, peakCount: 12},
];

const createGroundPatch = ({name, radiusX, radiusZ, y, z}) =>
  new Mesh(
    new CircleGeometry(1, 128)
      .scale(radiusX, radiusZ, 1)
      .rotateX(-Math.PI / 2)
      .translate(0, y, z),
    new MeshBasicMaterial({color: SCENERY_COLORS[name]}),
  );

const createRidge = ({name, radius, height, peakCount}) => {
  const geometry = new CylinderGeometry(radius, radius, 1, 240, 1, true);
  const {position} = geometry.attributes;
  for (let index = 0; index < position.count; index += 1) {
    if (position.getY(index) > 0) {
      const angle = Math.atan2(position.getX(index), position.getZ(index));
      const relief =
        0.26 * Math.sin(peakCount * angle + radius) +
        0.18 * Math.sin(4 * angle + height) +
        0.07 * Math.sin((2 * peakCount + 3) * angle);
      position.setY(index, height * (0.75 + relief));
    }
  }
  return new Mesh(
    geometry,
    new MeshBasicMaterial({color: SCENERY_COLORS[name], side: BackSide}),
  );
};

/** A terrace by a mountain lake. Nothing in it moves, so it neither distracts nor nauseates. */
export const createLandscape = () => {
  const random = createRandom(SEED);
  const sunlight = new DirectionalLight(colors.surface, 1.3);
  sunlight.position.set(4, 7, 5);
  const skylight = new HemisphereLight(colors.surface, colors.outline, 2.4);
  skylight.position.y = 10;
  const landscape = new Group().add(
    sunlight,
    skylight,
    createSky(random),
    ...GROUND_PATCHES.map(createGroundPatch),
    ...RIDGES.map(createRidge),
    ...createPlants(random),
  );
  landscape.position.y = -SEATED_EYE_HEIGHT_M;
  return landscape;
};
