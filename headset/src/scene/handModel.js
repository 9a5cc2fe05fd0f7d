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

const alignWithParent = ({bone, parent, offset, rotation}) => {
  bone.position
    .copy(offset)
    .applyQuaternion(parent.quaternion)
    .add(parent.position);
  bone.quaternion.multiplyQuaternions(parent.quaternion, rotation);
};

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
    Object.entries(HAND_SHAPES).map(([shapeName, shape]) => [
      shapeName,
      listRotations(shape, side),
    ]),
  );
  const rotation = new Quaternion();

  const transformBone = (bone, source, matrix) => {
    bone.position.copy(source.position).applyMatrix4(matrix);
    bone.quaternion.setFromRotationMatrix(matrix).multiply(source.quaternion);
  };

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

    /** Bends the hand from its wrist. `pose` is {shapeName, extent}, from 0 (flat) to 1. */
    applyPose: pose => {
      const rotations = rotationsByShape.get(pose.shapeName);
      for (let index = 0; index < bones.length; index += 1) {
        if (index > 0) {
          alignWithParent(links[index - 1]);
        }
        const {axis, angleRad} = rotations[index];
        rotation.setFromAxisAngle(axis, angleRad * pose.extent);
        bones[index].quaternion.multiply(rotation);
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
