import {pathTracing} from 'exercise-core';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useHitBurst} from '../../shared/HitBurst';
import {useDragGesture} from '../useDragGesture';
import {useTrialSequence} from '../useTrialSequence';

// A worklet would otherwise copy the whole namespace to the UI runtime.
const {advanceStroke, createPath, createStroke} = pathTracing;

/** Runs the paths of path-tracing. A finger's move changes only shared values. */
export const useTracing = exerciseProps => {
  const {level, area, random, isPaused, onInput, onResult} = exerciseProps;
  const [burstProps, playBurst] = useHitBurst();
  const stroke = useSharedValue(createStroke(0));
  const {
    trial: path,
    isComplete,
    completeTrial,
    fadeStyle,
  } = useTrialSequence(exerciseProps, {
    createTrial: previousPath =>
      createPath({level, random, area, previousPath}),
    onTrialChange: () => {
      stroke.value = createStroke(0);
    },
  });
  const {points, corridorWidth, markerDiameter: diameter} = path;
  const target = {...points.at(-1), diameter};

  const recordPath = lastStroke => {
    onResult(lastStroke);
    completeTrial();
  };

  const {gesture} = useDragGesture({
    enabled: !isPaused,
    getHandle: () => {
      'worklet';
      const {markerIndex, isPathComplete} = stroke.value;
      return isPathComplete ? null : {...points[markerIndex], diameter};
    },
    onMove: touch => {
      'worklet';
      stroke.value = advanceStroke(
        {points, corridorWidth},
        stroke.value,
        touch,
      );
      scheduleOnRN(onInput);
      if (stroke.value.isPathComplete) {
        playBurst(target);
        scheduleOnRN(recordPath, stroke.value);
      }
    },
    onEnd: () => {
      'worklet';
      if (!stroke.value.isPathComplete) {
        scheduleOnRN(onResult, stroke.value);
        stroke.value = createStroke(stroke.value.markerIndex);
      }
    },
  });

  return {path, target, isComplete, gesture, stroke, burstProps, fadeStyle};
};
