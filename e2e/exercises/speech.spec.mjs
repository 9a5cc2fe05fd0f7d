import {pictureNaming, wordPictureMatching} from 'exercise-core';

import {openExercise, waitForSavedMetrics} from './exerciseSession.mjs';
import {getButton} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {finishExercise} from '../support/player.mjs';

const POOL_OPTIONS = {language: 'en', level: 1};
// Longer than the tremor filter and than speaking a word of level 1.
const RESPONSE_MS = 2000;

const tapAfterResponseTime = async (page, locator) => {
  await expect(locator).toBeEnabled();
  await page.clock.fastForward(RESPONSE_MS);
  await locator.tap();
};

const getShownText = page => page.getByTestId('speech-text');

const findShownWord = async (page, rules) => {
  const text = await getShownText(page).textContent();
  return rules.getPool(POOL_OPTIONS).find(word => word.text === text);
};

test('read-aloud saves the self-score and the prompts listened to', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'read-aloud');

  await tapAfterResponseTime(page, getButton(page, 'Almost'));
  await expect(page.getByLabel('Texts practised: 1')).toBeVisible();
  await tapAfterResponseTime(page, getButton(page, 'Listen'));
  await tapAfterResponseTime(page, getButton(page, 'Said it'));
  await finishExercise(page);

  expect(await waitForSavedMetrics(therapist, patient)).toEqual({
    score: 60,
    repetitionCount: 2,
    selfScorePercent: 75,
    listenedPromptCount: 1,
  });
});

test('picture naming gives its cues in order', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'picture-naming');

  await tapAfterResponseTime(page, getButton(page, 'Hint'));
  await tapAfterResponseTime(page, getButton(page, 'Hint'));
  await expect(getShownText(page)).toHaveText(/^[a-z]+_+$/);
  await tapAfterResponseTime(page, getButton(page, 'Hint'));
  await expect(getShownText(page)).toHaveText(/^[a-z]+$/);
  const word = await findShownWord(page, pictureNaming);
  await expect(page.getByText(word.meaning)).toBeVisible();
});

test('picture naming saves the mean cue count', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'picture-naming');

  await tapAfterResponseTime(page, getButton(page, 'Hint'));
  await tapAfterResponseTime(page, getButton(page, 'Hint'));
  await tapAfterResponseTime(page, getButton(page, 'Hint'));
  await tapAfterResponseTime(page, getButton(page, 'Said it'));
  await expect(page.getByLabel('Pictures practised: 1')).toBeVisible();
  await tapAfterResponseTime(page, getButton(page, 'Said it'));
  await finishExercise(page);

  expect(await waitForSavedMetrics(therapist, patient)).toEqual({
    score: 60,
    repetitionCount: 2,
    uncuedNamingPercent: 50,
    meanCueCount: 1.5,
  });
});

test('word-picture matching scores only the first choice for a word', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'word-picture-matching');

  const firstWord = await findShownWord(page, wordPictureMatching);
  await tapAfterResponseTime(
    page,
    page.getByTestId(`choice-${firstWord.picture}`),
  );
  await expect(getShownText(page)).not.toHaveText(firstWord.text);
  const {picture} = await findShownWord(page, wordPictureMatching);
  const distractor = page.locator(
    `[data-testid^="choice-"]:not([data-testid="choice-${picture}"])`,
  );
  await tapAfterResponseTime(page, distractor);
  await expect(distractor).toBeDisabled();
  await tapAfterResponseTime(page, page.getByTestId(`choice-${picture}`));
  await finishExercise(page);

  expect(await waitForSavedMetrics(therapist, patient)).toEqual({
    score: 50,
    repetitionCount: 2,
    accuracyPercent: 50,
    responseTimeMs: expect.any(Number),
  });
});
