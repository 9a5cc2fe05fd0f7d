import {createReachMeasurement} from './reach';

const measurePlane = positions => {
  const measurement = createReachMeasurement();
  positions.forEach(([x, y, z]) => measurement.recordPosition({x, y, z}));
  return measurement.computePlane();
};

it('fits the plane inside the positions', () => {
  const plane = measurePlane([
    [-0.4, -0.4, -0.4],
    [0.2, 0, -0.5],
  ]);

  expect(plane).toEqual({
    centerX: expect.closeTo(-0.1),
    centerY: expect.closeTo(-0.2),
    distance: expect.closeTo(0.45),
    width: expect.closeTo(0.48),
    height: expect.closeTo(0.32),
  });
});

it('gives a hand that barely moves the smallest plane around it', () => {
  const plane = measurePlane([[0.1, -0.4, -0.36]]);

  expect(plane).toEqual({
    centerX: 0.1,
    centerY: -0.4,
    distance: 0.36,
    width: 0.32,
    height: 0.22,
  });
});

it('ignores a hand that rests against the body', () => {
  expect(measurePlane([[0.3, -0.7, -0.1]])).toEqual(measurePlane([]));
});
