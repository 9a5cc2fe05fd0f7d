import {
  getTargetPictures,
  memorizeCards,
  memorizeLights,
  tapTiles,
} from './cognitivePlay.mjs';
import {advanceClockUntil, saveGame, startGame} from './gameSession.mjs';
import {createTouchscreen, getCenter} from './touchscreen.mjs';
import {getButton} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';

test('memory cards can be matched while a palm rests on another card', async ({
  page,
  therapist,
  patient,
}) => {
  const game = {page, therapist, patient};
  await startGame(game, {exerciseId: 'memory-cards', level: 3});
  const {finger, palm} = await createTouchscreen(page);
  const cardLabels = await memorizeCards(page);

  await palm.press(await getCenter(getButton(page, cardLabels.at(-1))));
  await tapTiles(page, finger, cardLabels.slice(0, 6));
  await expect(page.getByText('3 of 4 pairs')).toBeVisible();
  await palm.lift();

  expect(await saveGame(game)).toEqual({
    score: 100,
    repetitionCount: 3,
    pairCount: 3,
    avoidableErrorCount: 0,
  });
});

test('visual scanning records a search of the right half as omissions on the left', async ({
  page,
  therapist,
  patient,
}) => {
  const game = {page, therapist, patient};
  await startGame(game, {exerciseId: 'visual-scanning', level: 3});
  await advanceClockUntil(page, getTargetPictures(page));
  const {finger} = await createTouchscreen(page);
  const targets = await getTargetPictures(page).all();
  const centers = await Promise.all(targets.map(getCenter));

  for (const center of centers.filter(
    ({x}) => x > page.viewportSize().width / 2,
  )) {
    await finger.press(center);
    await finger.lift();
  }
  await finger.tap(getButton(page, 'Done'));
  await expect(getButton(page, 'Done')).toBeDisabled();

  const metrics = await saveGame(game);
  expect(metrics).toMatchObject({
    score: 50,
    repetitionCount: 2,
    leftOmissionCount: 2,
    rightOmissionCount: 0,
  });
  expect(metrics.centerOfCancellation).toBeGreaterThan(0);
});

test('tap or wait scores taps on the target only', async ({
  page,
  therapist,
  patient,
}) => {
  const game = {page, therapist, patient};
  await startGame(game, {exerciseId: 'go-no-go', level: 6});
  const {finger} = await createTouchscreen(page);

  for (const hitCount of [1, 2, 3]) {
    await advanceClockUntil(page, getTargetPictures(page));
    await finger.tap(getTargetPictures(page));
    await expect(page.getByLabel(`Right taps: ${hitCount}`)).toBeVisible();
  }

  expect(await saveGame(game)).toMatchObject({
    score: 100,
    repetitionCount: 3,
    omissionCount: 0,
    reactionTimeMs: expect.any(Number),
  });
});

test('repeat the lights records the span of a repeated sequence', async ({
  page,
  therapist,
  patient,
}) => {
  const game = {page, therapist, patient};
  await startGame(game, {exerciseId: 'sequence-recall', level: 4});
  const {finger} = await createTouchscreen(page);

  await tapTiles(page, finger, await memorizeLights(page, 3));
  await expect(page.getByText('Well remembered')).toBeVisible();

  expect(await saveGame(game)).toEqual({
    score: 100,
    repetitionCount: 1,
    longestSpan: 3,
    accuracyPercent: 100,
  });
});
