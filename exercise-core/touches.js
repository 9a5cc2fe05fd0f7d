import {computeDistance} from './geometry.js';

const TREMOR_INTERVAL_MS = 350;
const TREMOR_RADIUS_DP = 48;

/** Returns whether `touch` is a tremor's repeat of `previousTouch`, if any. */
export const isRepeatedTouch = (touch, previousTouch) => {
  'worklet';
  return (
    previousTouch !== null &&
    touch.timeMs - previousTouch.timeMs < TREMOR_INTERVAL_MS &&
    computeDistance(touch, previousTouch) < TREMOR_RADIUS_DP
  );
};
