import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRandom} from 'exercise-core';
import {Profiler} from 'react';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {createFakeServices} from './fakeServices';
import {createWrapper} from './providers';
import {EXERCISES} from '../exercises/registry';

export const SEED = 7;
export const BOARD_AREA = {width: 1120, height: 580};

const FRAME_MS = 16;
const TIME_STEP_MS = 100;

/** Advances fake timers in steps, so that a render can set the next timeout. */
export const advanceTime = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
};

/** Renders an exercise that uses BoardLayout, with a tally but no player. */
export const renderGame = (exerciseId, level) => {
  const {rules, Component} = EXERCISES[exerciseId];
  const services = createFakeServices();
  const onCommit = jest.fn();
  let tally = rules.createTally();
  const props = {
    level,
    profile: {affectedSide: 'both', neglectSide: null},
    random: createRandom(SEED),
    roundIndex: 0,
    getActiveMs: () => performance.now(),
    onInput: jest.fn(),
    onRestPoint: jest.fn(),
    onResult: result => {
      tally = rules.recordResult(tally, result);
    },
  };
  const createElement = isPaused => (
    <Profiler id="game" onRender={onCommit}>
      <Component {...props} isPaused={isPaused} />
    </Profiler>
  );

  render(createElement(false), {wrapper: createWrapper(services)});
  fireEvent(screen.getByTestId('board'), 'layout', {
    nativeEvent: {layout: BOARD_AREA},
  });

  return {
    haptics: services.haptics,
    onCommit,
    onInput: props.onInput,
    getMetrics: () => rules.computeMetrics(tally),
    setPaused: isPaused => screen.rerender(createElement(isPaused)),
  };
};

/** Returns a touch on the game's useTouchGesture. fireGestureHandler sends no touch events. */
export const createTouch = id => {
  let position;
  const sendEvent = (callbackName, point) =>
    act(async () => {
      position = point;
      const {config} = getByGestureTestId('touch-gesture');
      config[callbackName]({changedTouches: [{id, x: point.x, y: point.y}]});
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
  return {
    press: point => sendEvent('onTouchesDown', point),
    move: point => sendEvent('onTouchesMove', point),
    lift: () => sendEvent('onTouchesUp', position),
  };
};
