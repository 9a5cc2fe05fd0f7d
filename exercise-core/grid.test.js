import {fitGrid} from './index.js';

it('follows the orientation of the area', () => {
  expect(fitGrid(6, {width: 200, height: 300})).toEqual({
    columnCount: 2,
    rowCount: 3,
    cellWidth: 100,
    cellHeight: 100,
  });
});

it('prefers a full grid to slightly larger cells', () => {
  expect(fitGrid(20, {width: 1140, height: 560})).toMatchObject({
    columnCount: 5,
    rowCount: 4,
  });
});
