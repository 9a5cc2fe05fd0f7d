import {openExercise, waitForSavedMetrics} from './exerciseSession.mjs';
import {getButton, tapButton} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {rateSession, stopExercise} from '../support/player.mjs';

const PREPARATION_DURATION_MS = 5000;
const MAX_LEVEL_1_SET_DURATION_MS = 36000;
const MIN_REST_DURATION_MS = 3000;
const TREMOR_INTERVAL_MS = 350;

/** Taps late enough that the tap does not count as a tremor's repeat. */
const tapTile = async (page, name) => {
  await page.clock.fastForward(TREMOR_INTERVAL_MS);
  await tapButton(page, name);
};

const startSet = async (page, number) => {
  await expect(page.getByText(`Set ${number}:`)).toBeVisible();
  await page.clock.fastForward(PREPARATION_DURATION_MS);
  await expect(page.getByText(/^\d+ of \d+$/)).toBeVisible();
};

const followFirstSet = async page => {
  await startSet(page, 1);
  await page.clock.fastForward(MAX_LEVEL_1_SET_DURATION_MS);
  await expect(getButton(page, 'That is right')).toBeVisible();
};

/** Ends and rates the session, and returns the metrics that reach the server. */
const saveSession = async ({page, therapist, patient}) => {
  await stopExercise(page);
  await rateSession(page);
  return waitForSavedMetrics(therapist, patient);
};

for (const [exerciseId, repetitionCount] of [
  ['mirror-therapy', 6],
  ['seated-marching', 8],
]) {
  test(`${exerciseId} saves a confirmed set`, async ({
    page,
    therapist,
    patient,
  }) => {
    await openExercise({page, therapist, patient}, exerciseId);

    await followFirstSet(page);
    await tapTile(page, 'That is right');

    expect(await saveSession({page, therapist, patient})).toEqual({
      score: 100,
      repetitionCount,
      completedSetCount: 1,
    });
  });
}

test('table-slides saves the corrected repetitions', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'table-slides');

  await followFirstSet(page);
  await tapTile(page, 'One fewer');
  await expect(page.getByText('4 of 5')).toBeVisible();
  await tapTile(page, 'That is right');

  expect(await saveSession({page, therapist, patient})).toEqual({
    score: 80,
    repetitionCount: 4,
    completedSetCount: 0,
  });
});

test('knee-extension keeps its score when stopped within a set', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'knee-extension');
  await followFirstSet(page);
  await tapTile(page, 'That is right');

  await expect(page.getByText('Set 1 done.')).toBeVisible();
  await page.clock.fastForward(MIN_REST_DURATION_MS);
  await tapTile(page, 'Next set');
  await startSet(page, 2);
  await page.clock.fastForward(10000);

  expect(await saveSession({page, therapist, patient})).toEqual({
    score: 100,
    repetitionCount: 5,
    completedSetCount: 1,
  });
});

test('sit-to-stand starts once every safety question is answered with yes', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'sit-to-stand');

  await tapTile(page, 'No');
  await expect(page.getByText('Stay seated.')).toBeVisible();
  await tapTile(page, 'Ask again');
  for (const number of [1, 2, 3]) {
    await expect(page.getByText(`Safety check ${number} of 3`)).toBeVisible();
    await tapTile(page, 'Yes');
  }
  await followFirstSet(page);
  await tapTile(page, 'That is right');

  expect(await saveSession({page, therapist, patient})).toEqual({
    score: 100,
    repetitionCount: 3,
    completedSetCount: 1,
  });
});

test('a rotation keeps the set that awaits confirmation', async ({
  page,
  therapist,
  patient,
}) => {
  await openExercise({page, therapist, patient}, 'knee-extension');
  await followFirstSet(page);

  await page.setViewportSize({width: 780, height: 360});
  await tapTile(page, 'That is right');

  await expect(page.getByLabel('Lifts you counted: 5')).toBeVisible();
});
