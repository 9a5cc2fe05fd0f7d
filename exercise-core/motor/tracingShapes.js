import {range} from 'd3-array';

const CURVE_SEGMENT_COUNT = 240;

const sampleCurve = getPoint =>
  range(CURVE_SEGMENT_COUNT + 1).map(index =>
    getPoint(index / CURVE_SEGMENT_COUNT),
  );

const createPolyline = (...corners) => corners.map(([x, y]) => ({x, y}));

/** `turns` run clockwise on the screen, from the top. */
const createPolarPoint = (radius, turns) => ({
  x: radius * Math.sin(2 * Math.PI * turns),
  y: -radius * Math.cos(2 * Math.PI * turns),
});

const createArc = (startTurns, endTurns) =>
  sampleCurve(share =>
    createPolarPoint(1, startTurns + share * (endTurns - startTurns)),
  );

const createWave = periodCount =>
  sampleCurve(x => ({x, y: -Math.sin(2 * Math.PI * periodCount * x)}));

const createZigzag = segmentCount =>
  range(segmentCount + 1).map(x => ({x, y: x % 2}));

const createSpiral = turnCount =>
  sampleCurve(share => createPolarPoint(1 - 0.88 * share, turnCount * share));

const createLoops = loopCount =>
  sampleCurve(share => {
    const {x, y} = createPolarPoint(1, loopCount * share);
    return {x: 2.4 * loopCount * share + x, y: -y};
  });

const DIAGONAL = createPolyline([0, 0], [1, 1]);
const LETTER_L = createPolyline([0, 0], [0, 1], [1, 1]);
const LETTER_Z = createPolyline([0, 0], [1, 0], [0, 1], [1, 1]);
const LETTER_N = createPolyline([0, 1], [0, 0], [1, 1], [1, 0]);
const LETTER_M = createPolyline([0, 3], [0, 0], [1, 2], [2, 0], [2, 3]);
const LETTER_C = createArc(0.13, -0.63);
const LETTER_U = [{x: -1, y: -1.3}, ...createArc(0.75, 0.25), {x: 1, y: -1.3}];
const LETTER_S = [
  ...createArc(0.18, -0.5),
  ...createArc(0, 0.68).map(({x, y}) => ({x, y: y + 2})),
];
// A closed outline stops short of its start, so that the target does not hide the marker.
const STAR = [
  ...range(10).map(index =>
    createPolarPoint(index % 2 === 0 ? 0.48 : 1, (index + 1) / 10),
  ),
  createPolarPoint(0.82, 0.018),
];
const FLOWER = sampleCurve(share => {
  const turns = 0.955 * share;
  return createPolarPoint(1 + 0.3 * Math.cos(10 * Math.PI * turns), turns);
});

/**
 * The shapes by the level that introduces them. One that `isUpright` keeps its
 * orientation; the others stretch along the longer side of the area.
 */
export const TRACING_SHAPES = [
  {level: 1, points: DIAGONAL},
  {level: 1, points: createArc(-0.2, 0.2)},
  {level: 1, points: LETTER_L, isUpright: true},
  {level: 2, points: createZigzag(2), isUpright: true},
  {level: 2, points: LETTER_U, isUpright: true},
  {level: 3, points: LETTER_C, isUpright: true},
  {level: 3, points: createWave(1)},
  {level: 4, points: LETTER_Z, isUpright: true},
  {level: 4, points: LETTER_N, isUpright: true},
  {level: 5, points: LETTER_S, isUpright: true},
  {level: 5, points: createWave(1.5)},
  {level: 6, points: LETTER_M, isUpright: true},
  {level: 6, points: createSpiral(1.5), isUpright: true},
  {level: 7, points: createZigzag(5)},
  {level: 7, points: createWave(2)},
  {level: 8, points: STAR, isUpright: true},
  {level: 8, points: createLoops(2)},
  {level: 9, points: FLOWER, isUpright: true},
  {level: 9, points: createWave(3)},
  {level: 10, points: createSpiral(2.5), isUpright: true},
  {level: 10, points: createLoops(3)},
];
