import {DoubleSide, Mesh, MeshBasicMaterial} from 'three';

/** Returns an unlit mesh in one colour, for a surface or the cursor. */
export const createFlatMesh = (geometry, {color, opacity = 1, renderOrder}) => {
  const material = new MeshBasicMaterial({
    color,
    opacity,
    transparent: true,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
  });
  return Object.assign(new Mesh(geometry, material), {renderOrder});
};
