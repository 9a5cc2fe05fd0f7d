import {max, pairs, range} from 'd3-array';

import {
  getKneeExtensionPose,
  getMarchPose,
  getSitToStandPose,
  getTableSlidePose,
} from './bodyPoses.js';
import {solveBody} from './bodySkeleton.js';
import {
  computeDistance,
  createFigureScene,
  fitViewBox,
  kneeExtension,
  mirrorTherapy,
  seatedMarching,
  sitToStand,
  tableSlides,
} from '../../index.js';

const EXTENTS = range(41).map(index => index / 40);
const MOVEMENTS = [
  tableSlides,
  mirrorTherapy,
  seatedMarching,
  kneeExtension,
  sitToStand,
].flatMap(rules => rules.getLevelParameters(8).movements);

const listBodies = (getPose, repetitionIndex = 0) =>
  EXTENTS.map(extent => solveBody(getPose({extent, repetitionIndex})));

const computeMaxDisplacement = points =>
  max(points, point => computeDistance(points[0], point));

describe.each(MOVEMENTS)('the scene of %s', movement => {
  const {viewBox, listLayers} = createFigureScene(movement, {});
  const frames = EXTENTS.map(extent =>
    listLayers({extent, repetitionIndex: 0}),
  );

  it('moves between the start and the end position', () => {
    expect(frames.at(-1)).not.toEqual(frames[0]);
  });

  it('has the same parts in both positions', () => {
    const listParts = layers => layers.map(layer => layer.part);

    expect(listParts(frames.at(-1))).toEqual(listParts(frames[0]));
  });

  it('turns no joint abruptly', () => {
    const angleSteps = pairs(frames).flatMap(([previous, next]) =>
      next.map(({transform}, index) =>
        Math.abs(transform.angle - previous[index].transform.angle),
      ),
    );

    expect(Math.max(...angleSteps)).toBeLessThan(10);
  });

  it('keeps every joint inside the view box', () => {
    const margins = frames
      .flat()
      .flatMap(({transform: {x, y}}) => [
        x - viewBox.x,
        y - viewBox.y,
        viewBox.x + viewBox.width - x,
        viewBox.y + viewBox.height - y,
      ]);

    expect(Math.min(...margins)).toBeGreaterThan(0);
  });
});

it('keeps the feet in position while standing up', () => {
  const feet = listBodies(getSitToStandPose).map(body => body.near.foot);

  expect(computeMaxDisplacement(feet)).toBeCloseTo(0);
});

it('keeps the other leg still in a knee extension', () => {
  const feet = listBodies(getKneeExtensionPose).map(body => body.far.foot);

  expect(computeMaxDisplacement(feet)).toBe(0);
});

it('lifts the other knee in the second marching step', () => {
  const {near, far} = listBodies(getMarchPose, 1).at(-1);

  expect(far.shank.y).toBeLessThan(near.shank.y - 10);
});

it('keeps the hand on the table in a table slide', () => {
  const heights = listBodies(getTableSlidePose).map(body => body.near.hand.y);

  expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(0.5);
});

it('centres a view box in a taller area', () => {
  const viewBox = {x: 0, y: 0, width: 100, height: 100};

  expect(fitViewBox(viewBox, {width: 200, height: 300})).toEqual({
    x: 0,
    y: -25,
    width: 100,
    height: 150,
    scale: 2,
  });
});
