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
