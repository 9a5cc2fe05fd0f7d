import {advanceClockUntil, saveGame, startGame} from './gameSession.mjs';
import {
  getHandle,
  getTarget,
  placeObject,
  slideHandleTo,
  tracePath,
} from './motorPlay.mjs';
import {createTouchscreen, getCenter} from './touchscreen.mjs';
import {expect, test} from '../support/fixtures.mjs';

const NEXT_TRIAL_DELAY_MS = 1000;

/** Starts reach-and-drag, rests a palm on the object, and returns the free finger. */
const startReachWithPalmOnObject = async game => {
  const {page} = game;
  await startGame(game, {exerciseId: 'reach-and-drag', level: 6});
  await advanceClockUntil(page, getHandle(page));
  const {finger, palm} = await createTouchscreen(page);
  const {x, y} = await getCenter(getHandle(page));
  await palm.press({x: x + 10, y});
  return finger;
};

test('target tapping counts hits while a palm rests on the screen', async ({
  page,
  therapist,
  patient,
}) => {
  const game = {page, therapist, patient};
  await startGame(game, {exerciseId: 'target-tapping'});
  await advanceClockUntil(page, getTarget(page));
  const {finger, palm} = await createTouchscreen(page);

  await palm.press({x: 40, y: 800});
  for (const hitCount of [1, 2, 3]) {
    await page.clock.runFor(500);
    await finger.tap(getTarget(page));
    await expect(page.getByLabel(`Targets hit: ${hitCount}`)).toBeVisible();
  }
  await palm.lift();

  expect(await saveGame(game)).toMatchObject({repetitionCount: 3});
});

test('reach and place saves the metrics of straight drags', async ({
  page,
  therapist,
  patient,
}) => {
  const game = {page, therapist, patient};
  await startGame(game, {exerciseId: 'reach-and-drag'});
  const {finger} = await createTouchscreen(page);

  for (const placedCount of [1, 2]) {
    await advanceClockUntil(page, getHandle(page));
    await page.clock.runFor(NEXT_TRIAL_DELAY_MS);
    await placeObject(page, finger);
    await expect(
      page.getByLabel(`Things placed: ${placedCount}`),
    ).toBeVisible();
  }

  expect(await saveGame(game)).toEqual({
    score: 100,
    repetitionCount: 2,
    pathEfficiencyPercent: expect.closeTo(100, 0),
    smoothnessSparc: expect.any(Number),
    movementTimeMs: expect.any(Number),
  });
});

test('a dropped object keeps its position while a palm rests on the screen', async ({
  page,
  therapist,
  patient,
}) => {
  const finger = await startReachWithPalmOnObject({page, therapist, patient});
  const start = await getCenter(getHandle(page));
  const end = await getCenter(getTarget(page));
  const middle = {x: (start.x + end.x) / 2, y: (start.y + end.y) / 2};

  await slideHandleTo(page, finger, middle);
  await finger.stopAndLift();
  await page.clock.runFor(1000);

  expect(await getCenter(getHandle(page))).toEqual({
    x: expect.closeTo(middle.x, -1),
    y: expect.closeTo(middle.y, -1),
  });
});

test('a finger places the object that a palm rests on', async ({
  page,
  therapist,
  patient,
}) => {
  const finger = await startReachWithPalmOnObject({page, therapist, patient});

  await placeObject(page, finger);

  await expect(page.getByLabel('Things placed: 1')).toBeVisible();
});

test('path tracing saves the metrics of exact traces', async ({
  page,
  therapist,
  patient,
}) => {
  const game = {page, therapist, patient};
  await startGame(game, {exerciseId: 'path-tracing', level: 1});
  const {finger} = await createTouchscreen(page);

  for (const pathCount of [1, 2]) {
    await advanceClockUntil(page, getHandle(page));
    await page.clock.runFor(NEXT_TRIAL_DELAY_MS);
    await tracePath(page, finger);
    await expect(page.getByLabel(`Paths traced: ${pathCount}`)).toBeVisible();
  }

  expect(await saveGame(game)).toEqual({
    score: 100,
    repetitionCount: 2,
    insideCorridorPercent: 100,
    meanDeviationDp: expect.closeTo(0, -1),
  });
});
