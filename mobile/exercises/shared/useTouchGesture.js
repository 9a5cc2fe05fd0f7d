import {
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';

const reportTouches = ({changedTouches}, onTouch) => {
  'worklet';
  const timeMs = performance.now();
  for (const {id, x, y} of changedTouches) {
    onTouch?.({id, x, y, timeMs});
  }
};

/**
 * Returns a gesture that reports each finger on its own, so a resting palm
 * blocks nothing. The worklets `onDown`, `onMove` and `onUp` receive
 * {id, x, y, timeMs}. A cancelled touch counts as lifted.
 */
export const useTouchGesture = ({enabled, onDown, onMove, onUp, onFinalize}) =>
  useManualGesture({
    enabled,
    onFinalize,
    testID: 'touch-gesture',
    onTouchesDown: event => {
      'worklet';
      reportTouches(event, onDown);
    },
    onTouchesMove: event => {
      'worklet';
      reportTouches(event, onMove);
    },
    onTouchesUp: event => {
      'worklet';
      reportTouches(event, onUp);
      // A manual gesture does not end by itself.
      if (event.numberOfTouches === 0) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onTouchesCancel: event => {
      'worklet';
      reportTouches(event, onUp);
    },
  });
