import {computeDistance, isInsideCircle, reachAndDrag} from 'exercise-core';
import {useRef} from 'react';
import {useDebouncedCallback} from 'use-debounce';

// A stroke starts when the object has moved this far, not while it is only held.
const MOVEMENT_ONSET_DP = 3;

/**
 * Collects the object's positions outside React state. Calls `onDwell` when
 * the object has come no closer to the centre of `target` for DWELL_MS inside
 * it, which a trembling hand also achieves.
 */
export const useStrokeRecorder = ({target, onDwell}) => {
  const strokes = useRef([]);
  const closestDistance = useRef(Infinity);
  const scheduleDwell = useDebouncedCallback(onDwell, reachAndDrag.DWELL_MS);

  const cancelDwell = () => {
    closestDistance.current = Infinity;
    scheduleDwell.cancel();
  };

  const startStroke = sample => {
    strokes.current.push([sample]);
  };

  const addSample = sample => {
    const stroke = strokes.current.at(-1);
    if (
      stroke.length === 1 &&
      computeDistance(stroke[0], sample) < MOVEMENT_ONSET_DP
    ) {
      stroke[0] = {...stroke[0], timeMs: sample.timeMs};
    } else {
      stroke.push(sample);
    }

    const distance = Math.round(computeDistance(sample, target));
    if (!isInsideCircle(sample, target)) {
      cancelDwell();
    } else if (distance < closestDistance.current) {
      closestDistance.current = distance;
      scheduleDwell();
    }
  };

  const takeStrokes = () => strokes.current.splice(0);

  return {startStroke, addSample, cancelDwell, takeStrokes};
};
