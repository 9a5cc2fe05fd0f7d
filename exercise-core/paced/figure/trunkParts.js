import {drawCircle, drawEllipse, drawPath, drawStroke} from './svg.js';

/** The pelvis, shirt and neck, above the hip at (0, 0). */
export const drawTrunk = colors => {
  const pelvis = drawCircle({y: -0.8, radius: 10.3}, colors.trousers);
  const neck = drawStroke('M0 -51L1.6 -61', colors.skinShade, 8);
  const shirt = drawPath(
    'M-11 -4C-11 -9 -9 -14 -9.2 -20C-9.4 -28 -11 -35 -9.8 -43Q-8.6 -50.5 -4.4 -54.2L4.6 -51C7 -46 12.6 -40 12.4 -34C12.3 -29 10.2 -27 10.2 -20Q10.6 -11 10.6 -5Q0 -2.4 -11 -4Z',
    colors.shirt,
  );
  const hem = drawStroke('M-10.1 -4Q0 -2.6 9.7 -5', colors.shirtShade, 2);
  const collar = drawStroke(
    'M-4.2 -53.7Q0 -51.2 4.4 -50.7',
    colors.shirtShade,
    1.7,
  );
  return {
    bounds: {x: -12, y: -66, width: 25, height: 76},
    shapes: [pelvis, neck, shirt, hem, collar],
  };
};

const drawFace = colors => {
  const profile = drawPath(
    'M-6 -8C-6 -17 9 -18 10.2 -9.5Q10.5 -7.8 10.2 -6.6L12.1 -3.2Q12.4 -2.2 10.6 -1.8Q10.8 -0.4 10.2 0.8C10.3 3.4 9.2 4.6 7 4.4C3 4 0.4 2 -1 -1Z',
    colors.skin,
  );
  const cheek = drawCircle({x: 6.2, y: -2.6, radius: 1.7}, colors.blush);
  const eye = drawEllipse(
    {x: 7.9, y: -6.2, radiusX: 0.6, radiusY: 0.8},
    colors.eye,
  );
  const brow = drawStroke('M6.6 -8.2Q8 -8.9 9.2 -8.3', colors.hairShade, 0.5);
  const mouth = drawStroke('M10.1 0.3Q8.8 0.5 7.9 -0.4', colors.lips, 0.5);
  return [profile, cheek, eye, brow, mouth];
};

const drawHair = colors => {
  const bun = drawCircle({x: -9.6, y: -10.6, radius: 4.5}, colors.hair);
  const hair = drawPath(
    'M10.3 -11.2C11.4 -16 5.6 -18.8 0.6 -18.2C-6.4 -17.6 -9.8 -12.4 -8.6 -6.6Q-7.6 -2 -3.6 0.2Q-1.8 -1.6 -0.8 -4.4L2.6 -5.6Q3.2 -8.4 5 -9.6Q7 -10.6 7.8 -12.2Q9 -11.2 10.3 -11.2Z',
    colors.hair,
  );
  const strands = drawStroke(
    'M7 -15Q0 -17 -5.6 -12.6M4.6 -12.4Q0 -12.6 -5.8 -9.6M-12.4 -10.4Q-12 -13 -9.6 -13.4',
    colors.hairHighlight,
    0.55,
  );
  return [bun, hair, strands];
};

const drawEar = colors => [
  drawEllipse({x: 0.7, y: -4.6, radiusX: 1.7, radiusY: 2.4}, colors.skin),
  drawStroke('M1.1 -5.7Q-0.2 -5.6 0.5 -3.7', colors.skinShade, 0.4),
  drawCircle({x: 0.9, y: -2.3, radius: 0.55}, colors.white),
];

/** The head, above the top of the neck at (0, 0). */
export const drawHead = colors => ({
  bounds: {x: -15, y: -19, width: 28, height: 24},
  shapes: [...drawFace(colors), ...drawHair(colors), ...drawEar(colors)],
});
