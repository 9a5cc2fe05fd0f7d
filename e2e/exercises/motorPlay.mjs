/** Plays the motor games by touch, on a page from startGame. */
import {getCenter} from './touchscreen.mjs';

const MOVE_INTERVAL_MS = 50;
const DRAG_STEP_COUNT = 8;
const TRACING_STEP_DP = 40;

export const getTarget = page => page.getByLabel('Target', {exact: true});

export const getHandle = page => page.getByLabel('Picture to slide');

/** Presses at the first of `points` and moves through the rest. The finger stays down. */
const slideFinger = async (page, finger, [start, ...points]) => {
  await finger.press(start);
  for (const point of points) {
    await page.clock.runFor(MOVE_INTERVAL_MS);
    await finger.move(point);
  }
  await page.clock.runFor(MOVE_INTERVAL_MS);
};

export const slideHandleTo = async (page, finger, end) => {
  const start = await getCenter(getHandle(page));
  const points = Array.from({length: DRAG_STEP_COUNT + 1}, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / DRAG_STEP_COUNT,
    y: start.y + ((end.y - start.y) * index) / DRAG_STEP_COUNT,
  }));
  await slideFinger(page, finger, points);
};

export const placeObject = async (page, finger) => {
  await slideHandleTo(page, finger, await getCenter(getTarget(page)));
  await finger.stopAndLift();
};

const listPathPoints = page =>
  page
    .getByLabel('Path', {exact: true})
    .locator('path')
    .first()
    .evaluate((path, stepLength) => {
      const count = Math.ceil(path.getTotalLength() / stepLength) + 1;
      return Array.from({length: count}, (_, index) => {
        const {x, y} = path
          .getPointAtLength(index * stepLength)
          .matrixTransform(path.getScreenCTM());
        return {x, y};
      });
    }, TRACING_STEP_DP);

export const tracePath = async (page, finger) => {
  await slideFinger(page, finger, await listPathPoints(page));
  await finger.stopAndLift();
};
