import {fireEvent, render, screen} from '@testing-library/react-native';
import {createDeck, createRandom} from 'exercise-core';
import {PHONE_AREA} from 'exercise-core/testing/catalogue';

import {SPEECH_EXERCISES} from '.';
import {createFakeServices} from '../../testing/fakeServices';
import {SEED, advanceTime} from '../../testing/games';
import {createWrapper} from '../../testing/providers';

const getActiveMs = () => Date.now();

/** Renders an exercise at level 1. `items` are the first two that it draws. */
const renderExercise = async (exerciseId, {aphasiaSupport = false} = {}) => {
  const {rules, Component} = SPEECH_EXERCISES[exerciseId];
  const services = createFakeServices();
  let tally = rules.createTally();
  const props = {
    level: 1,
    profile: {aphasiaSupport},
    area: PHONE_AREA,
    random: createRandom(SEED),
    roundIndex: 0,
    isPaused: false,
    getActiveMs,
    onResult: result => {
      tally = rules.recordResult(tally, result);
    },
    onInput: jest.fn(),
    onRestPoint: jest.fn(),
  };
  await render(<Component {...props} />, {wrapper: createWrapper(services)});
  const deck = createDeck({
    pool: rules.getPool({language: 'en', level: 1}),
    random: createRandom(SEED),
  });

  return {
    items: [deck.drawItem(), deck.drawItem()],
    speech: services.speech,
    listSpokenTexts: () =>
      services.speech.speak.mock.calls.map(([text]) => text),
    getMetrics: () => rules.computeMetrics(tally),
    pauseExercise: () => screen.rerender(<Component {...props} isPaused />),
    remountExercise: () =>
      screen.rerender(<Component key="rotated" {...props} />),
  };
};

const tapButton = name =>
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['read-aloud', 'picture-naming'])('%s', exerciseId => {
  it('scores 0 for tapping "Said it" every 700 ms', async () => {
    const {getMetrics} = await renderExercise(exerciseId);

    for (let tapCount = 0; tapCount < 10; tapCount += 1) {
      await advanceTime(700);
      await tapButton('Said it');
    }

    expect(getMetrics()).toEqual({score: 0, repetitionCount: 0});
  });

  it('asks the patient to speak after a premature rating', async () => {
    await renderExercise(exerciseId);

    await tapButton('Said it');

    expect(screen.getByText('Say it first')).toBeOnTheScreen();
  });

  it('counts only the first rating of a trial', async () => {
    const {getMetrics} = await renderExercise(exerciseId);
    await advanceTime(3000);

    await tapButton('Said it');
    await tapButton('Not yet');

    expect(getMetrics()).toMatchObject({score: 100, repetitionCount: 1});
  });

  it('stays silent without aphasia support', async () => {
    const {listSpokenTexts} = await renderExercise(exerciseId);

    expect(listSpokenTexts()).toEqual([]);
  });

  it('stops speaking at a pause', async () => {
    const {speech, pauseExercise} = await renderExercise(exerciseId);
    await tapButton('Listen');

    await pauseExercise();

    expect(speech.stop).toHaveBeenCalledTimes(1);
  });
});

describe('with aphasia support', () => {
  const profile = {aphasiaSupport: true};

  it('speaks the instruction of read-aloud and not its prompt', async () => {
    const {listSpokenTexts} = await renderExercise('read-aloud', profile);

    expect(listSpokenTexts()).toEqual(['Read this aloud']);
  });

  it('speaks each naming cue, and the word only as the last', async () => {
    const {items, listSpokenTexts} = await renderExercise(
      'picture-naming',
      profile,
    );

    await tapButton('Hint');
    await tapButton('Hint');
    await tapButton('Hint');

    expect(listSpokenTexts()).toEqual([
      'Say what you see',
      items[0].meaning,
      `It starts like: ${items[0].soundExample}`,
      items[0].text,
    ]);
  });

  it('speaks the name of a picture after its rating', async () => {
    const {items, listSpokenTexts} = await renderExercise(
      'picture-naming',
      profile,
    );
    await advanceTime(3000);

    await tapButton('Not yet');

    expect(listSpokenTexts().at(-1)).toBe(items[0].text);
  });

  it('speaks the word to match', async () => {
    const {items, listSpokenTexts} = await renderExercise(
      'word-picture-matching',
      profile,
    );

    expect(listSpokenTexts()).toEqual([items[0].text]);
  });
});

it('continues with the same deck after a rotation', async () => {
  const {items, listSpokenTexts, remountExercise} =
    await renderExercise('read-aloud');

  await remountExercise();
  await tapButton('Listen');

  expect(listSpokenTexts()).toEqual([items[1].text]);
});
