import {computeDistance} from 'exercise-core';
import {useSharedValue} from 'react-native-reanimated';

import {useTouchGesture} from '../shared/useTouchGesture';

// An unsteady finger may land this far outside the handle.
const GRAB_MARGIN_DP = 20;
const TAKEOVER_DISTANCE_DP = 12;

/**
 * Returns a `gesture` that follows one finger, by its touch id, from the moment
 * that it lands on the handle or slides onto it. The worklet `getHandle`
 * returns the handle's circle, or null while it cannot be held. The worklets
 * `onStart` and `onMove` receive {x, y, timeMs}. The returned worklet `endDrag`
 * ends the drag before the finger lifts.
 */
export const useDragGesture = ({
  enabled,
  getHandle,
  onStart,
  onMove,
  onEnd,
}) => {
  const activeTouch = useSharedValue(null);
  // A second touch on the handle, and where the active one was at that time.
  const candidate = useSharedValue(null);

  const endDrag = () => {
    'worklet';
    candidate.value = null;
    if (activeTouch.value) {
      activeTouch.value = null;
      onEnd();
    }
  };

  const startDrag = touch => {
    'worklet';
    activeTouch.value = touch;
    onStart?.(touch);
  };

  const moveDrag = touch => {
    'worklet';
    activeTouch.value = touch;
    onMove(touch);
  };

  const handleOtherTouch = touch => {
    'worklet';
    const handle = getHandle();
    if (
      !handle ||
      computeDistance(touch, handle) > handle.diameter / 2 + GRAB_MARGIN_DP
    ) {
      return;
    }
    if (activeTouch.value) {
      candidate.value = {start: touch, activeStart: activeTouch.value};
    } else {
      startDrag(touch);
    }
  };

  // A palm may hold the handle. A finger that moves further than it takes over.
  const handleCandidateMove = touch => {
    'worklet';
    const {start, activeStart} = candidate.value;
    const extraDistance =
      computeDistance(start, touch) -
      computeDistance(activeStart, activeTouch.value);
    if (extraDistance <= TAKEOVER_DISTANCE_DP) {
      return;
    }
    endDrag();
    // Ending the drag may have completed the trial.
    if (getHandle()) {
      startDrag(start);
      moveDrag(touch);
    }
  };

  const gesture = useTouchGesture({
    enabled,
    onDown: handleOtherTouch,
    onMove: touch => {
      'worklet';
      if (!getHandle()) {
        endDrag();
      } else if (touch.id === activeTouch.value?.id) {
        moveDrag(touch);
      } else if (touch.id === candidate.value?.start.id) {
        handleCandidateMove(touch);
      } else if (!candidate.value) {
        handleOtherTouch(touch);
      }
    },
    onUp: touch => {
      'worklet';
      if (touch.id === activeTouch.value?.id) {
        endDrag();
      } else if (touch.id === candidate.value?.start.id) {
        candidate.value = null;
      }
    },
    onFinalize: endDrag,
  });

  return {gesture, endDrag};
};
