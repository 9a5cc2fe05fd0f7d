import {range} from 'd3-array';
import {createRandom, pathTracing, reachAndDrag} from 'exercise-core';

import {
  BOARD_AREA,
  SEED,
  advanceTime,
  createTouch,
  renderGame,
} from '../../testing/games';

jest.useFakeTimers();

const LEVEL = 5;
const MOVE_COUNT = 60;

const createTrial = createFirstTrial =>
  createFirstTrial({
    level: LEVEL,
    random: createRandom(SEED),
    area: BOARD_AREA,
  });

const {object, target} = createTrial(reachAndDrag.createTrial);
const reachPoints = range(MOVE_COUNT + 1).map(index => ({
  x: object.x + ((target.x - object.x) * index) / MOVE_COUNT,
  y: object.y + ((target.y - object.y) * index) / MOVE_COUNT,
}));
const tracingPoints = createTrial(pathTracing.createPath).points;

const slideTouch = async (touch, [start, ...points]) => {
  await touch.press(start);
  for (const point of points) {
    await touch.move(point);
  }
};

describe.each([
  ['reach-and-drag', reachPoints],
  ['path-tracing', tracingPoints],
])('%s', (exerciseId, points) => {
  it('commits nothing in React while the finger moves', async () => {
    const game = renderGame(exerciseId, LEVEL);
    game.onCommit.mockClear();

    await slideTouch(createTouch(0), points.slice(0, MOVE_COUNT + 1));

    expect(game.onInput).toHaveBeenCalledTimes(MOVE_COUNT);
    expect(game.onCommit).toHaveBeenCalledTimes(0);
  });

  it('plays a haptic at the target', async () => {
    const game = renderGame(exerciseId, LEVEL);
    const finger = createTouch(0);

    await slideTouch(finger, points);
    await finger.lift();

    expect(game.haptics.playHit).toHaveBeenCalledTimes(1);
  });

  it('follows the finger while a palm rests on the handle', async () => {
    const game = renderGame(exerciseId, LEVEL);
    const finger = createTouch(1);

    await createTouch(0).press(points[0]);
    await slideTouch(finger, points);
    await finger.lift();

    expect(game.getMetrics()).toMatchObject({score: 100, repetitionCount: 1});
  });

  it('keeps following the finger when a second one lifts', async () => {
    const game = renderGame(exerciseId, LEVEL);
    const [finger, secondFinger] = [createTouch(0), createTouch(1)];

    await slideTouch(finger, points.slice(0, 10));
    await secondFinger.press(points[9]);
    await secondFinger.lift();
    await finger.move(points[10]);

    expect(game.onInput).toHaveBeenCalledTimes(10);
  });

  it('continues from where the handle was dropped', async () => {
    const game = renderGame(exerciseId, LEVEL);
    const finger = createTouch(0);

    await slideTouch(finger, points.slice(0, 31));
    await finger.lift();
    await slideTouch(finger, points.slice(30));
    await finger.lift();

    expect(game.getMetrics()).toMatchObject({score: 100, repetitionCount: 1});
  });
});

it('places an object that is held in the target', async () => {
  const game = renderGame('reach-and-drag', LEVEL);

  await slideTouch(createTouch(0), reachPoints);
  await advanceTime(reachAndDrag.DWELL_MS + 100);

  expect(game.getMetrics().repetitionCount).toBe(1);
});

it('does not drag the next object with a finger that stayed down', async () => {
  const game = renderGame('reach-and-drag', LEVEL);
  const finger = createTouch(0);
  await slideTouch(finger, reachPoints);
  await advanceTime(2000);
  game.onInput.mockClear();

  await finger.move({x: -100, y: -100});

  expect(game.onInput).not.toHaveBeenCalled();
});

it('places an object once when a second finger takes over in the target', async () => {
  const game = renderGame('reach-and-drag', LEVEL);
  const secondFinger = createTouch(1);
  await slideTouch(createTouch(0), reachPoints);

  await slideTouch(secondFinger, [target, {...target, x: target.x + 20}]);
  await secondFinger.lift();

  expect(game.getMetrics().repetitionCount).toBe(1);
});
