import leftHandUrl from '@webxr-input-profiles/assets/dist/profiles/generic-hand/left.glb?url';
import rightHandUrl from '@webxr-input-profiles/assets/dist/profiles/generic-hand/right.glb?url';
import {MathUtils, MeshLambertMaterial, Quaternion, Vector3} from 'three';
import {GLTFLoader} from 'three/addons/loaders/GLTFLoader.js';
import {clone} from 'three/addons/utils/SkeletonUtils.js';

import {HAND_SHAPES, JOINT_NAMES} from './handShapes';

export const loadHandScenes = async () => {
  const loader = new GLTFLoader();
  const [left, right] = await Promise.all(
    [leftHandUrl, rightHandUrl].map(url => loader.loadAsync(url)),
  );
  return {left: left.scene, right: right.scene};
};

/** Returns each joint's rotation {axis, angleRad} in the end position of `shape`. */
const listRotations = (shape, side) =>
  JOINT_NAMES.map(name => {
    const {flexion = 0, deviation = 0} = shape[name] ?? {};
    return {
      axis: new Vector3(
        -flexion,
        side === 'right' ? deviation : -deviation,
        0,
      ).normalize(),
      angleRad: MathUtils.degToRad(Math.hypot(flexion, deviation)),
    };
  });

/** The file's bones are siblings, so their hierarchy is derived from the flat hand. */
const linkBones = bones =>
  bones.slice(1).map((bone, index) => {
    const parent = bone.name.endsWith('metacarpal') ? bones[0] : bones[index];
    const inverse = parent.quaternion.clone().invert();
    return {
      bone,
      parent,
      offset: bone.position
        .clone()
        .sub(parent.position)
        .applyQuaternion(inverse),
      rotation: inverse.multiply(bone.quaternion),
    };
  });

/** Returns a hand mesh that follows tracked joints, a shape or another model. */
export const createHandModel = (handScenes, side, color) => {
  const object = clone(handScenes[side]);
  const mesh = object.getObjectByProperty('type', 'SkinnedMesh');
  mesh.material = new MeshLambertMaterial({color});
  // The bones move while the mesh's bounds stay at the origin.
  mesh.frustumCulled = false;

  const bones = JOINT_NAMES.map(name => object.getObjectByName(name));
  const [wrist] = bones;
  const wristInGripSpace = wrist.clone();
  const links = linkBones(bones);
  const rotationsByShape = new Map(
    Object.values(HAND_SHAPES).map(shape => [
      shape,
      listRotations(shape, side),
    ]),
  );
  const rotation = new Quaternion();

  const transformBone = (bone, source, matrix) => {
    bone.position.copy(source.position).applyMatrix4(matrix);
    bone.quaternion.setFromRotationMatrix(matrix).multiply(source.quaternion);
  };

  const rotateBone = (bone, {axis, angleRad}, extent) =>
    bone.quaternion.multiply(
      rotation.setFromAxisAngle(axis, angleRad * extent),
    );

  return {
    object,
    bones,
    indexTip: object.getObjectByName('index-finger-tip'),

    copyJoints: (joints, matrix) => {
      for (let index = 0; index < bones.length; index += 1) {
        transformBone(bones[index], joints[JOINT_NAMES[index]], matrix);
      }
    },

    positionWrist: gripMatrix =>
      transformBone(wrist, wristInGripSpace, gripMatrix),

    /** Bends the hand from its wrist. `extent` runs from 0 (flat) to 1. */
    applyShape: (shape, extent) => {
      const rotations = rotationsByShape.get(shape);
      rotateBone(wrist, rotations[0], extent);
      for (let index = 0; index < links.length; index += 1) {
        const link = links[index];
        link.bone.position
          .copy(link.offset)
          .applyQuaternion(link.parent.quaternion)
          .add(link.parent.position);
        link.bone.quaternion.multiplyQuaternions(
          link.parent.quaternion,
          link.rotation,
        );
        rotateBone(link.bone, rotations[index + 1], extent);
      }
    },

    /** Takes the pose of the opposite hand's `model`, reflected in the plane x = 0. */
    mirrorModel: model => {
      object.visible = model.object.visible;
      for (let index = 0; index < bones.length; index += 1) {
        const {position, quaternion} = model.bones[index];
        bones[index].position.set(-position.x, position.y, position.z);
        bones[index].quaternion.set(
          quaternion.x,
          -quaternion.y,
          -quaternion.z,
          quaternion.w,
        );
      }
    },
  };
};
