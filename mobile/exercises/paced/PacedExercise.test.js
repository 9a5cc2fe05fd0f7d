import {act, screen} from '@testing-library/react-native';

import {renderExercise, tapTile} from '../../testing/exercises';

// The timing of knee-extension at level 1.
const PREPARATION_SEC = 5;
const REPETITION_SEC = 6;
const SET_SEC = 30;
const REST_SEC = 30;

/** Renders after each second, because each phase sets the timer of the next. */
const advanceSeconds = async secondCount => {
  for (let index = 0; index < secondCount; index += 1) {
    await act(async () => jest.advanceTimersByTime(1000));
  }
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('speaks each cue with aphasia support', async () => {
  const {listSpokenTexts} = await renderExercise('knee-extension', {
    aphasiaSupport: true,
  });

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
  const {services, setPaused} = await renderExercise('knee-extension', {
    aphasiaSupport: true,
  });

  setPaused(true);

  expect(services.speech.stop).toHaveBeenCalled();
});

it('speaks nothing without aphasia support', async () => {
  const {listSpokenTexts} = await renderExercise('knee-extension');

  await advanceSeconds(PREPARATION_SEC + REPETITION_SEC);

  expect(listSpokenTexts()).toEqual([]);
});

it('plays a haptic for each direction of a repetition', async () => {
  const {services} = await renderExercise('knee-extension');
  services.haptics.playHit.mockClear();

  await advanceSeconds(PREPARATION_SEC + REPETITION_SEC - 1);

  expect(services.haptics.playHit).toHaveBeenCalledTimes(2);
});

it('starts marching with the affected knee', async () => {
  await renderExercise('seated-marching');

  await advanceSeconds(PREPARATION_SEC);

  expect(screen.getByText('Left knee')).toBeOnTheScreen();
});

it('resumes a set where it was paused', async () => {
  const {setPaused} = await renderExercise('knee-extension');
  await advanceSeconds(PREPARATION_SEC + REPETITION_SEC);

  setPaused(true);
  await advanceSeconds(SET_SEC);
  setPaused(false);
  await advanceSeconds(REPETITION_SEC);

  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
});

it('expects no touch during a set', async () => {
  const {props} = await renderExercise('knee-extension');

  await advanceSeconds(PREPARATION_SEC);

  expect(props.onInputExpectedChange).toHaveBeenLastCalledWith(false);
});

it('expects a touch after a set', async () => {
  const {props} = await renderExercise('knee-extension');

  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  expect(props.onInputExpectedChange).toHaveBeenLastCalledWith(true);
});

it('records no set without a confirmation', async () => {
  const {props} = await renderExercise('knee-extension');

  await advanceSeconds(PREPARATION_SEC + SET_SEC + REST_SEC);

  expect(props.onResult).not.toHaveBeenCalled();
});

it('does not skip the rest on a second tap', async () => {
  await renderExercise('knee-extension');
  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  tapTile('That is right');

  expect(screen.getByRole('button', {name: 'Next set'})).toBeDisabled();
});

it('changes the leg after the rest when both sides are affected', async () => {
  await renderExercise('knee-extension', {affectedSide: 'both'});
  expect(screen.getByText(/right leg/)).toBeOnTheScreen();
  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  tapTile('That is right');
  await advanceSeconds(REST_SEC);

  expect(screen.getByText(/left leg/)).toBeOnTheScreen();
});

it('starts no set that the session would cut short', async () => {
  await renderExercise('knee-extension', {durationMs: 60000});
  await advanceSeconds(PREPARATION_SEC + SET_SEC);

  tapTile('That is right');

  expect(screen.getByText(/That was the last set/)).toBeOnTheScreen();
});
