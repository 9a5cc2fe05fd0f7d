import {Vector3} from 'three';

import {createDwell} from './dwell';
import {createCursor} from '../scene/cursor';

const TOUCH_HOLD_MS = 450;
const POINT_HOLD_MS = 1600;
const TOUCH_DISTANCE_M = 0.04;
// From here on the cursor follows the fingertip instead of the ray.
const APPROACH_DISTANCE_M = 0.12;
// A shaky hand keeps its target within this margin.
const TREMOR_MARGIN_DP = 16;
const HOVER_SCALE = 1.05;

/**
 * Lets `hand` select the targets of `surfaces` in three ways: by touching one,
 * by pointing at it for a moment, or by pointing with a pinch or the trigger.
 * A target is {object, width, height, onSelect}.
 */
export const createPointer = ({hand, stage, surfaces}) => {
  const dwell = createDwell();
  const cursor = createCursor({stage, dwell, beamOrigin: hand.tip});
  const point = new Vector3();
  const position = new Vector3();
  let isNear = false;

  const findSurface = () => {
    for (let index = 0; index < surfaces.length; index += 1) {
      const surface = surfaces[index];
      surface.projectPosition(hand.tip, point);
      if (surface.containsPoint(point) && point.z <= APPROACH_DISTANCE_M) {
        isNear = true;
        return surface;
      }
    }
    isNear = false;
    for (let index = 0; index < surfaces.length; index += 1) {
      const surface = surfaces[index];
      if (
        surface.targets.length > 0 &&
        surface.intersectRay(hand.rayOrigin, hand.rayDirection, point)
      ) {
        return surface;
      }
    }
    return null;
  };

  /** Returns the target under `point`. Where two overlap, the current one stays. */
  const findTarget = ({targets}) => {
    let foundTarget = null;
    for (let index = 0; index < targets.length; index += 1) {
      const target = targets[index];
      const center = target.object.position;
      const isCurrent = target === dwell.target;
      const margin = isCurrent ? TREMOR_MARGIN_DP : 0;
      const isUnderPoint =
        Math.abs(point.x - center.x) <= target.width / 2 + margin &&
        Math.abs(point.y - center.y) <= target.height / 2 + margin;
      if (isUnderPoint && (isCurrent || foundTarget === null)) {
        foundTarget = target;
      }
    }
    return foundTarget;
  };

  const update = deltaMs => {
    const surface = hand.isTracked ? findSurface() : null;
    const isApproaching =
      isNear && point.z > TOUCH_DISTANCE_M && !hand.isSelectPending;
    const target = surface && !isApproaching ? findTarget(surface) : null;
    if (target !== dwell.target) {
      dwell.target?.object.scale.setScalar(1);
      target?.object.scale.setScalar(HOVER_SCALE);
    }

    const holdMs = isNear ? TOUCH_HOLD_MS : POINT_HOLD_MS;
    const isSelected =
      dwell.advance(target, deltaMs, holdMs) || hand.isSelectPending;
    hand.isSelectPending = false;

    if (surface) {
      surface.unprojectPoint(point, position);
      cursor.show(position, !isNear);
    } else {
      cursor.hide();
    }
    if (target && isSelected) {
      dwell.suppressTarget();
      target.onSelect(hand);
    }
  };

  return {update, suppressTarget: dwell.suppressTarget};
};
