import {isInsideCircle} from './geometry.js';

const CIRCLE = {x: 100, y: 200, diameter: 100};

it.each([
  ['the centre', {x: 100, y: 200}, true],
  ['a point on the edge', {x: 70, y: 240}, true],
  ['a point just past the edge', {x: 70, y: 241}, false],
])('decides whether %s is inside a circle', (_, point, expected) => {
  expect(isInsideCircle(point, CIRCLE)).toBe(expected);
});
