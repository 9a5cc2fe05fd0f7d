/** Rigid parts of the arm and the leg. Each points down from its joint at (0, 0). */
import {drawCircle, drawPath, drawStroke} from './svg.js';

export const drawThigh = colors => ({
  bounds: {x: -10, y: -10, width: 20, height: 59},
  shapes: [
    drawCircle({radius: 9.4}, colors.trousers),
    drawPath(
      'M9.4 0C9.4 18 6.4 32 5.8 42H-5.8C-6.6 32 -9.2 16 -9.4 0Z',
      colors.trousers,
    ),
    drawCircle({y: 42, radius: 5.8}, colors.trousers),
  ],
});

export const drawShank = colors => ({
  bounds: {x: -8, y: -1, width: 15, height: 40},
  shapes: [
    drawPath(
      'M5.8 0C5.6 9 4.4 25 4.1 36.8Q0 38 -4.1 37.4C-4.5 29 -7.2 19 -6.8 11Q-6.5 5 -5.8 0Z',
      colors.trousers,
    ),
  ],
});

export const drawFoot = colors => {
  const sock = drawStroke('M0 1L0.4 -4', colors.white, 6.2);
  const shoe = drawPath(
    'M-6 7C-7 4 -6 1 -4.8 -1.2Q-1 1.4 2 -1L4 -1.9C7 1 11 2.4 15.5 3.2Q19.6 4 19.6 7Z',
    colors.shoe,
  );
  const sole = drawStroke('M-5.4 7.8H18.8', colors.white, 2.4);
  const laces = drawStroke(
    'M5.4 0.5l-1.1 1.4M7.9 1.9l-0.9 1.3M10.4 2.9l-0.7 1.1',
    colors.white,
    0.6,
  );
  return {
    bounds: {x: -8, y: -8, width: 29, height: 18},
    shapes: [sock, shoe, sole, laces],
  };
};

export const drawUpperArm = colors => ({
  bounds: {x: -6, y: -6, width: 12, height: 41},
  shapes: [
    drawCircle({radius: 5.4}, colors.sleeve),
    drawPath(
      'M-5.4 0C-5.7 10 -4.7 22 -4.2 30H4.2C4.8 22 5.7 10 5.4 0Z',
      colors.sleeve,
    ),
    drawCircle({y: 30, radius: 4.2}, colors.sleeve),
  ],
});

export const drawForearm = colors => {
  const skin = drawPath('M-3.3 10L-2.3 25H2.3L3.3 10Z', colors.skin);
  const sleeve = drawPath(
    'M-4.2 0Q-4.5 8 -3.4 17H3.4Q4.5 8 4.2 0Z',
    colors.sleeve,
  );
  const cuff = drawStroke('M-2.5 17.3H2.5', colors.shirtShade, 2.4);
  return {
    bounds: {x: -5, y: -1, width: 10, height: 27},
    shapes: [skin, sleeve, cuff],
  };
};

export const drawHand = colors => {
  const wrist = drawCircle({radius: 2.3}, colors.skin);
  const hand = drawPath(
    'M-2.3 0C-2.7 3 -3.5 5 -3.3 8.5L-3 13.6Q-2.7 14.9 -1.8 14.6Q-1.5 16.5 -0.4 16.1Q0.4 17.2 1.1 15.9Q2.2 15.9 2.3 14L2.4 8.4L2.6 10.8Q3.7 11.9 4.1 10.2C4.4 6 3.6 3 2.3 0Z',
    colors.skin,
  );
  const fingerGaps = drawStroke(
    'M-1.8 14.4V10.4M-0.4 15.8V10.6M1.1 15.6V10.5',
    colors.skinShade,
    0.25,
  );
  return {
    bounds: {x: -4, y: -3, width: 9, height: 21},
    shapes: [wrist, hand, fingerGaps],
  };
};
