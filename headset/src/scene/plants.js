import {pickNumber} from 'exercise-core';
import {
  ConeGeometry,
  CylinderGeometry,
  Mesh,
  MeshLambertMaterial,
  SphereGeometry,
} from 'three';
import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';

import {SCENERY_COLORS} from './sceneryColors';

const TREE_COUNT = 33;
const SHRUB_COUNT = 16;
const FLOWER_COUNT = 150;
// To each side of straight ahead, so that no plant competes with a task.
const OPEN_ANGLE_RAD = 0.7;

const createRoundCrown = () =>
  mergeGeometries([
    new SphereGeometry(0.8, 14, 10).translate(0, 1.9, 0),
    new SphereGeometry(0.55, 12, 8).translate(-0.6, 1.45, 0.1),
    new SphereGeometry(0.6, 12, 8).translate(0.55, 1.5, 0.1),
  ]);

const createConiferCrown = () =>
  mergeGeometries([
    new ConeGeometry(0.85, 1.5, 14).translate(0, 1.3, 0),
    new ConeGeometry(0.65, 1.3, 14).translate(0, 2.05, 0),
    new ConeGeometry(0.45, 1.1, 14).translate(0, 2.7, 0),
  ]);

const TREE_KINDS = [
  {name: 'conifer', createCrown: createConiferCrown},
  {name: 'blossom', createCrown: createRoundCrown},
  {name: 'foliage', createCrown: createRoundCrown},
];

const createTree = index => {
  const {name, createCrown} = TREE_KINDS[index % TREE_KINDS.length];
  return {
    [name]: createCrown(),
    trunk: new CylinderGeometry(0.08, 0.12, 1.4, 8).translate(0, 0.7, 0),
  };
};

const createShrub = () => ({
  foliage: createRoundCrown().translate(0, -1.3, 0).scale(0.42, 0.36, 0.42),
});

const createFlower = index => ({
  [index % 2 === 0 ? 'lupin' : 'blossom']: new SphereGeometry(0.035, 6, 4)
    .scale(1, 2.6, 1)
    .translate(0, 0.26, 0),
  conifer: new ConeGeometry(0.012, 0.24, 3, 1, true).translate(0, 0.12, 0),
});

/** Returns the trees, shrubs and flowers as one mesh for each colour. */
export const createPlants = random => {
  const geometriesByColor = {};

  const scatterPlants = (createPlant, count, [minDistance, maxDistance]) => {
    for (let index = 0; index < count; index += 1) {
      const size = pickNumber(random, 0.8, 1.25);
      const distance = pickNumber(random, minDistance, maxDistance);
      const angle =
        OPEN_ANGLE_RAD + (2 * (Math.PI - OPEN_ANGLE_RAD) * index) / (count - 1);
      Object.entries(createPlant(index)).forEach(([name, geometry]) => {
        geometry
          .scale(size, size, size)
          .translate(0, 0, -distance)
          .rotateY(angle);
        geometriesByColor[name] ??= [];
        geometriesByColor[name].push(geometry);
      });
    }
  };

  scatterPlants(createTree, TREE_COUNT, [12, 19]);
  scatterPlants(createShrub, SHRUB_COUNT, [5, 9]);
  scatterPlants(createFlower, FLOWER_COUNT, [3.1, 4.2]);

  return Object.entries(geometriesByColor).map(
    ([name, geometries]) =>
      new Mesh(
        mergeGeometries(geometries),
        new MeshLambertMaterial({color: SCENERY_COLORS[name]}),
      ),
  );
};
