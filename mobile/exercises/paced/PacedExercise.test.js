import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PHONE_AREA} from 'exercise-core/testing/catalogue';

import {PACED_EXERCISES} from '.';
import {createActiveClock} from '../../src/therapy/activeClock';
import {createFakeServices} from '../../testing/fakeServices';
import {createWrapper} from '../../testing/providers';

// The timing of knee-extension at level 1.
const PREPARATION_SEC = 5;
const REPETITION_SEC = 6;
const SET_SEC = 30;
const REST_SEC = 30;

const renderExercise = async ({
  exerciseId = 'knee-extension',
  minutes = 10,
  ...profile
} = {}) => {
  const {Component} = PACED_EXERCISES[exerciseId];
  const services = createFakeServices();
  const clock = createActiveClock();
  clock.setRunning(true);
  const props = {
    level: 1,
    profile: {affectedSide: 'left', aphasiaSupport: false, ...profile},
    area: PHONE_AREA,
    durationMs: minutes * 60000,
    isPaused: false,
    getActiveMs: clock.getActiveMs,
    onResult: jest.fn(),
    onInputExpectedChange: jest.fn(),
  };
  await render(<Component {...props} />, {wrapper: createWrapper(services)});

  return {
    props,
    services,
    listSpokenTexts: () =>
      services.speech.speak.mock.calls.map(([text]) => text),
    setPaused: isPaused => {
      clock.setRunning(!isPaused);
      screen.rerender(<Component {...props} isPaused={isPaused} />);
    },
  };
};

const tapButton = name =>
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction');

/** Renders after each second, because each phase sets the timer of the next. */
const advanceSeconds = async secondCount => {
  for (let index = 0; index < secondCount; index += 1) {
    await act(async () => jest.advanceTimersByTime(1000));
  }
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('speaks each cue with aphasia support', async () => {
  const {listSpokenTexts} = await renderExercise({aphasiaSupport: true});

  await advanceSeconds(PREPARATION_SEC + REPETITION_SEC - 1);

  expect(listSpokenTexts()).toEqual([
    'Sit tall. Use your left leg.',
    'Straighten',
    'Hold',
    'Lower',
    'Relax',
  ]);
});

it('stops speaking when paused', async () => {
  const {services, setPaused} = await renderExercise({aphasiaSupport: true});

  setPaused(true);

  expect(services.speech.stop).toHaveBeenCalled();
});

it('speaks nothing without aphasia support', async () => {
  const {listSpokenTexts} = await renderExercise();

  await advanceSeconds(PREPARATION_SEC + REPETITION_SEC);

  expect(listSpokenTexts()).toEqual([]);
});

it('plays a haptic for each direction of a repetition', async () => {
  const {services} = await renderExercise();
  services.haptics.playHit.mockClear();

  await advanceSeconds(PREPARATION_SEC + REPETITION_SEC - 1);

  expect(services.haptics.playHit).toHaveBeenCalledTimes(2);
});

it('starts marching with the affected knee', async () => {
  await renderExercise({exerciseId: 'seated-marching'});

  await advanceSeconds(PREPARATION_SEC);

  expect(screen.getByText('Left knee')).toBeOnTheScreen();
});

it('resumes a set where it was paused', async () => {
  const {setPaused} = await renderExercise();
  await advanceSeconds(PREPARATION_SEC + REPETITION_SEC);

  setPaused(true);
  await advanceSeconds(SET_SEC);
  setPaused(false);
  await advanceSeconds(REPETITION_SEC);

  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
});

it('expects no touch during a set', async () => {
  const {props} = await renderExercise();

  await advanceSeconds(PREPARATION_SEC);

  expect(props.onInputExpectedChange).toHaveBeenLastCalledWith(false);
});

it('expects a touch after a set', async () => {
  const {props} = await renderExercise();

  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  expect(props.onInputExpectedChange).toHaveBeenLastCalledWith(true);
});

it('records no set without a confirmation', async () => {
  const {props} = await renderExercise();

  await advanceSeconds(PREPARATION_SEC + SET_SEC + REST_SEC);

  expect(props.onResult).not.toHaveBeenCalled();
});

it('does not skip the rest on a second tap', async () => {
  await renderExercise();
  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  tapButton('That is right');

  expect(screen.getByRole('button', {name: 'Next set'})).toBeDisabled();
});

it('changes the leg after the rest when both sides are affected', async () => {
  await renderExercise({affectedSide: 'both'});
  expect(screen.getByText(/right leg/)).toBeOnTheScreen();
  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  tapButton('That is right');
  await advanceSeconds(REST_SEC);

  expect(screen.getByText(/left leg/)).toBeOnTheScreen();
});

it('starts no set that the session would cut short', async () => {
  await renderExercise({minutes: 1});
  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  tapButton('That is right');

  expect(screen.getByText(/That was the last set/)).toBeOnTheScreen();
});
