import {DoubleSide, Mesh, MeshBasicMaterial} from 'three';

/** Returns an unlit mesh in one colour, for a surface or the cursor. */
export const createShape = (geometry, {color, opacity = 1, renderOrder}) => {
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

/** Removes `object` from the scene, and frees the GPU memory of it and its descendants. */
export const disposeObject = object => {
  object.removeFromParent();
  object.traverse(descendant => {
    const {geometry, material, skeleton} = descendant;
    if (descendant.isInstancedMesh) {
      descendant.dispose();
    }
    geometry?.dispose();
    material?.map?.dispose();
    material?.dispose();
    skeleton?.dispose();
  });
};

export const disposeChildren = group =>
  [...group.children].forEach(disposeObject);
