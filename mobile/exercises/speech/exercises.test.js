import {screen} from '@testing-library/react-native';
import {
  createDeck,
  createRandom,
  pictureNaming,
  readAloud,
  wordPictureMatching,
} from 'exercise-core';

import {renderExercise, tapTile} from '../../testing/exercises';
import {SEED, advanceTime} from '../../testing/games';

/** Returns the first two items that an exercise from renderExercise draws. */
const listFirstItems = rules => {
  const deck = createDeck({
    pool: rules.getPool({language: 'en', level: 1}),
    random: createRandom(SEED),
  });
  return [deck.drawItem(), deck.drawItem()];
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['read-aloud', 'picture-naming'])('%s', exerciseId => {
  it('scores 0 for tapping "Said it" every 700 ms', async () => {
    const {getMetrics} = await renderExercise(exerciseId);

    for (let tapCount = 0; tapCount < 10; tapCount += 1) {
      await advanceTime(700);
      await tapTile('Said it');
    }

    expect(getMetrics()).toEqual({score: 0, repetitionCount: 0});
  });

  it('asks the patient to speak after a premature rating', async () => {
    await renderExercise(exerciseId);

    await tapTile('Said it');

    expect(screen.getByText('Say it first')).toBeOnTheScreen();
  });

  it('counts only the first rating of a trial', async () => {
    const {getMetrics} = await renderExercise(exerciseId);
    await advanceTime(3000);

    await tapTile('Said it');
    await tapTile('Not yet');

    expect(getMetrics()).toMatchObject({score: 100, repetitionCount: 1});
  });

  it('stays silent without aphasia support', async () => {
    const {listSpokenTexts} = await renderExercise(exerciseId);

    expect(listSpokenTexts()).toEqual([]);
  });

  it('stops speaking at a pause', async () => {
    const {services, setPaused} = await renderExercise(exerciseId);
    await tapTile('Listen');

    setPaused(true);

    expect(services.speech.stop).toHaveBeenCalledTimes(1);
  });
});

describe('with aphasia support', () => {
  const profile = {aphasiaSupport: true};

  it('speaks the instruction of read-aloud and not its prompt', async () => {
    const {listSpokenTexts} = await renderExercise('read-aloud', profile);

    expect(listSpokenTexts()).toEqual(['Read this aloud']);
  });

  it('speaks each naming cue, and the word only as the last', async () => {
    const items = listFirstItems(pictureNaming);
    const {listSpokenTexts} = await renderExercise('picture-naming', profile);

    await tapTile('Hint');
    await tapTile('Hint');
    await tapTile('Hint');

    expect(listSpokenTexts()).toEqual([
      'Say what you see',
      items[0].meaning,
      `It starts like: ${items[0].soundExample}`,
      items[0].text,
    ]);
  });

  it('speaks the name of a picture after its rating', async () => {
    const items = listFirstItems(pictureNaming);
    const {listSpokenTexts} = await renderExercise('picture-naming', profile);
    await advanceTime(3000);

    await tapTile('Not yet');

    expect(listSpokenTexts().at(-1)).toBe(items[0].text);
  });

  it('speaks the word to match', async () => {
    const items = listFirstItems(wordPictureMatching);
    const {listSpokenTexts} = await renderExercise(
      'word-picture-matching',
      profile,
    );

    expect(listSpokenTexts()).toEqual([items[0].text]);
  });
});

it('continues with the same deck after a rotation', async () => {
  const items = listFirstItems(readAloud);
  const {listSpokenTexts, remountExercise} = await renderExercise('read-aloud');

  await remountExercise();
  await tapTile('Listen');

  expect(listSpokenTexts()).toEqual([items[1].text]);
});
