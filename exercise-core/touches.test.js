import {isRepeatedTouch} from './index.js';

const firstTouch = {x: 100, y: 100, timeMs: 0};

it('treats a quick second touch nearby as a tremor', () => {
  expect(isRepeatedTouch({x: 110, y: 95, timeMs: 150}, firstTouch)).toBe(true);
});

it('counts a quick touch elsewhere', () => {
  expect(isRepeatedTouch({x: 250, y: 95, timeMs: 150}, firstTouch)).toBe(false);
});

it('counts a later touch at the same position', () => {
  expect(isRepeatedTouch({...firstTouch, timeMs: 500}, firstTouch)).toBe(false);
});
