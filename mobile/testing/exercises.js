import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRandom} from 'exercise-core';
import {PHONE_AREA} from 'exercise-core/testing/areas';

import {createFakeServices} from './fakeServices';
import {SEED} from './games';
import {createWrapper} from './providers';
import {EXERCISES} from '../exercises/registry';
import {createActiveClock} from '../src/therapy/activeClock';

/** Renders an exercise at level 1 on a phone, with a clock and a tally but no player. */
export const renderExercise = async (
  exerciseId,
  {durationMs = 600000, ...profile} = {},
) => {
  const {rules, Component} = EXERCISES[exerciseId];
  const services = createFakeServices();
  const clock = createActiveClock();
  clock.setRunning(true);
  let tally = rules.createTally();
  const props = {
    level: 1,
    profile: {affectedSide: 'left', aphasiaSupport: false, ...profile},
    area: PHONE_AREA,
    durationMs,
    random: createRandom(SEED),
    roundIndex: 0,
    isPaused: false,
    getActiveMs: clock.getActiveMs,
    onResult: jest.fn(result => {
      tally = rules.recordResult(tally, result);
    }),
    onInput: jest.fn(),
    onInputExpectedChange: jest.fn(),
    onRestPoint: jest.fn(),
  };
  await render(<Component {...props} />, {wrapper: createWrapper(services)});

  return {
    props,
    services,
    getMetrics: () => rules.computeMetrics(tally),
    listSpokenTexts: () =>
      services.speech.speak.mock.calls.map(([text]) => text),
    setPaused: isPaused => {
      clock.setRunning(!isPaused);
      screen.rerender(<Component {...props} isPaused={isPaused} />);
    },
    remountExercise: () =>
      screen.rerender(<Component key="remounted" {...props} />),
  };
};

/** Activates the TapTile labelled `name`, as a screen reader does. */
export const tapTile = name =>
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction');
