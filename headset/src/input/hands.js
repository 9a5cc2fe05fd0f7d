import {Matrix4, Vector3} from 'three';

import {createHandModel} from '../scene/handModel';
import {HAND_COLORS} from '../theme';

const INPUT_SLOT_COUNT = 2;
const SQUEEZE_BUTTON_INDEX = 1;
const MIN_MOVEMENT_M = 0.02;
const FINGERS_ALONG_RAY = new Matrix4().makeRotationX(Math.PI / 2);

const createHand = (side, model) => ({
  side,
  model,
  slot: null,
  isTracked: false,
  hasMoved: false,
  isSelectPending: false,
  tip: model.indexTip.position,
  rayOrigin: new Vector3(),
  rayDirection: new Vector3(),
  restingTip: new Vector3(),
});

/**
 * Returns both hands in the coordinates of `stage`. A controller is shown as
 * the hand that holds it, so everything else treats the two alike.
 */
export const createHands = ({xr, stage, handScenes}) => {
  const [left, right] = ['left', 'right'].map(side =>
    createHand(side, createHandModel(handScenes, side, HAND_COLORS.wearer)),
  );
  const handsBySide = {left, right};
  const worldToStage = new Matrix4();
  const matrix = new Matrix4();
  const gripPose = {shapeName: 'fist', extent: 0};
  left.model.object.name = 'leftHand';
  right.model.object.name = 'rightHand';
  stage.add(left.model.object, right.model.object);

  for (let index = 0; index < INPUT_SLOT_COUNT; index += 1) {
    const ray = xr.getController(index);
    const spaces = {
      ray,
      grip: xr.getControllerGrip(index),
      hand: xr.getHand(index),
    };
    // A controller without handedness counts as the right one.
    const getHand = source => handsBySide[source.handedness] ?? right;
    ray.addEventListener('connected', ({data: source}) => {
      getHand(source).slot = {...spaces, source};
    });
    // At the end of a session, an unused slot gets this event too, without a source.
    ray.addEventListener('disconnected', () => {
      const hand = [left, right].find(({slot}) => slot?.ray === ray);
      if (hand) {
        hand.slot = null;
      }
    });
    ray.addEventListener('selectstart', ({data: source}) => {
      getHand(source).isSelectPending = true;
    });
  }

  const isSlotTracked = ({source, hand, grip}) =>
    source.hand ? hand.visible && hand.joints.wrist.visible : grip.visible;

  const updateHand = hand => {
    const {slot, model} = hand;
    hand.isTracked = slot !== null && isSlotTracked(slot);
    hand.hasMoved = false;
    model.object.visible = hand.isTracked;
    if (!hand.isTracked) {
      return;
    }

    if (slot.source.hand) {
      model.copyJoints(slot.hand.joints, worldToStage);
    } else {
      const squeeze = slot.source.gamepad?.buttons[SQUEEZE_BUTTON_INDEX];
      matrix
        .multiplyMatrices(slot.ray.matrix, FINGERS_ALONG_RAY)
        .copyPosition(slot.grip.matrix)
        .premultiply(worldToStage);
      model.positionWrist(matrix);
      gripPose.extent = squeeze?.value ?? 0;
      model.applyPose(gripPose);
    }
    matrix.multiplyMatrices(worldToStage, slot.ray.matrix);
    hand.rayOrigin.setFromMatrixPosition(matrix);
    hand.rayDirection.setFromMatrixColumn(matrix, 2).negate();

    hand.hasMoved = hand.tip.distanceTo(hand.restingTip) >= MIN_MOVEMENT_M;
    if (hand.hasMoved) {
      hand.restingTip.copy(hand.tip);
    }
  };

  return {
    ...handsBySide,
    /** `side` is left, right or either. */
    listHands: side =>
      side === 'either' ? [left, right] : [handsBySide[side]],
    update: () => {
      worldToStage.copy(stage.matrix).invert();
      updateHand(left);
      updateHand(right);
    },
  };
};
