import {computeDistance, isInsideCircle, reachAndDrag} from 'exercise-core';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';

import {useStrokeRecorder} from './useStrokeRecorder';
import {useHitBurst} from '../../shared/HitBurst';
import {useDragGesture} from '../useDragGesture';
import {useTrialSequence} from '../useTrialSequence';

const HELD_SCALE = 1.08;
const SCALE_TIMING = {duration: 200};
const TRAIL_SPACING_DP = 10;
const MAX_TRAIL_POINT_COUNT = 120;

const extendTrail = (trail, point) => {
  'worklet';
  return computeDistance(trail[trail.length - 1], point) < TRAIL_SPACING_DP
    ? trail
    : [...trail.slice(1 - MAX_TRAIL_POINT_COUNT), point];
};

/** Runs the trials of reach-and-drag. A finger's move changes only shared values. */
export const useReach = exerciseProps => {
  const {level, profile, area, random, isPaused, onInput, onResult} =
    exerciseProps;
  const {affectedSide} = profile;
  const {trial, isComplete, completeTrial, fadeStyle} = useTrialSequence(
    exerciseProps,
    {
      createTrial: () =>
        reachAndDrag.createTrial({level, random, area, affectedSide}),
      onTrialChange: nextTrial => resetObject(nextTrial.object),
    },
  );
  const {object, target} = trial;
  const [burstProps, playBurst] = useHitBurst();
  const position = useSharedValue({x: object.x, y: object.y});
  const trail = useSharedValue([object]);
  const scale = useSharedValue(1);
  const isPlaced = useSharedValue(false);
  const grabOffset = useSharedValue({x: 0, y: 0});

  const resetObject = ({x, y}) => {
    position.value = {x, y};
    trail.value = [{x, y}];
    scale.value = 1;
    isPlaced.value = false;
  };

  const {startStroke, addSample, cancelDwell, takeStrokes} = useStrokeRecorder({
    target,
    onDwell: () => scheduleOnUI(endDrag),
  });

  const recordMove = sample => {
    onInput();
    addSample(sample);
  };

  const recordPlacement = () => {
    cancelDwell();
    onResult({level, strokes: takeStrokes()});
    completeTrial();
  };

  const {gesture, endDrag} = useDragGesture({
    enabled: !isPaused,
    getHandle: () => {
      'worklet';
      return isPlaced.value
        ? null
        : {...position.value, diameter: object.diameter};
    },
    onStart: ({x, y, timeMs}) => {
      'worklet';
      grabOffset.value = {x: position.value.x - x, y: position.value.y - y};
      scale.value = withTiming(HELD_SCALE, SCALE_TIMING);
      scheduleOnRN(startStroke, {...position.value, timeMs});
    },
    onMove: ({x, y, timeMs}) => {
      'worklet';
      const radius = object.diameter / 2;
      position.value = {
        x: clamp(x + grabOffset.value.x, radius, area.width - radius),
        y: clamp(y + grabOffset.value.y, radius, area.height - radius),
      };
      trail.value = extendTrail(trail.value, position.value);
      scheduleOnRN(recordMove, {...position.value, timeMs});
    },
    onEnd: () => {
      'worklet';
      isPlaced.value = isInsideCircle(position.value, target);
      scale.value = withTiming(isPlaced.value ? 0 : 1, SCALE_TIMING);
      if (isPlaced.value) {
        playBurst(target);
        scheduleOnRN(recordPlacement);
      }
    },
  });

  return {
    trial,
    isComplete,
    gesture,
    position,
    scale,
    trail,
    burstProps,
    fadeStyle,
  };
};
