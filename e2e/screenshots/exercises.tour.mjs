import {readFileSync} from 'node:fs';

import {expect, test} from './support/fixtures.mjs';
import {advanceClockUntil} from '../exercises/gameSession.mjs';
import {publishPlan} from '../support/api.mjs';

const CATALOGUE = JSON.parse(
  readFileSync(
    new URL('../../backend/exercises/catalogue.json', import.meta.url),
  ),
);
const PREPARATION_DURATION_MS = 5000;
const TREMOR_INTERVAL_MS = 350;
const SAFETY_QUESTION_COUNT = 3;

const tapTile = async ({app, page}, key) => {
  await page.clock.fastForward(TREMOR_INTERVAL_MS);
  await app.tap(key);
};

const captureMovement = async ({app, page, name}) => {
  await page.clock.fastForward(PREPARATION_DURATION_MS);
  await app.capture(`${name}-movement`);
};

/** The states that follow an exercise's first screen. */
const FURTHER_STEPS = {
  'table-slides': captureMovement,
  'mirror-therapy': captureMovement,
  'knee-extension': captureMovement,
  'seated-marching': async tour => {
    const {app, page, name} = tour;
    await captureMovement(tour);
    await page.clock.fastForward('01:00');
    await app.waitForText('paced.confirmation.question');
    await app.capture(`${name}-confirmation`);
    await tapTile(tour, 'paced.confirmation.confirm');
    await app.capture(`${name}-rest`);
  },
  'sit-to-stand': async tour => {
    await tapTile(tour, 'paced.safety.no');
    await tour.app.capture(`${tour.name}-advice`);
    await tapTile(tour, 'paced.safety.retry');
    for (let index = 0; index < SAFETY_QUESTION_COUNT; index += 1) {
      await tapTile(tour, 'paced.safety.yes');
    }
    await captureMovement(tour);
  },
  'picture-naming': tour =>
    tour.app.capture(`${tour.name}-hints`, {
      enterState: async () => {
        await tapTile(tour, 'speech.pictureNaming.hint');
        await tapTile(tour, 'speech.pictureNaming.hint');
      },
    }),
  'go-no-go': ({app, page, name}) =>
    app.capture(`${name}-target`, {
      enterState: () => page.getByLabel(app.t('cognitive.target')).waitFor(),
    }),
  'memory-cards': ({app, page, name}) =>
    app.capture(`${name}-face-down`, {
      enterState: () =>
        advanceClockUntil(
          page,
          page.getByText(app.t('cognitive.memoryCards.prompts.play')),
        ),
    }),
};

for (const domain of new Set(CATALOGUE.map(exercise => exercise.domain))) {
  test(`${domain} exercises`, async ({app, page, therapist, patient}) => {
    const planItems = CATALOGUE.filter(
      exercise => exercise.domain === domain,
    ).map(({id}) => ({exerciseId: id, level: 4, requiresAssistance: false}));
    await publishPlan(therapist, patient, planItems);
    await app.signInPatient(patient);

    for (const {exerciseId} of planItems) {
      const name = `exercise-${exerciseId}`;
      await app.tapControl('button', `catalogue.titles.${exerciseId}`);
      await expect(page.locator('video')).toBeVisible();
      await app.capture(`instructions-${exerciseId}`);
      await app.startExercise();
      await app.capture(name);
      await FURTHER_STEPS[exerciseId]?.({app, page, name});
      await page.reload();
      await app.submitPin();
    }
  });
}
