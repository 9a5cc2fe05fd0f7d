/** Rigid parts of a left hand that lies palm up, with the fingers toward -y. */
import {drawCircle, drawEllipse, drawPath, drawStroke} from './svg.js';

const OUTLINE_WIDTH_CM = 0.16;

/** An open `data` path has no outline across its opening, where it joins the next part. */
const drawSkin = (data, colors) => [
  drawPath(data, colors.skin),
  drawStroke(data, colors.skinOutline, OUTLINE_WIDTH_CM),
];

const drawCreases = (data, colors) =>
  drawStroke(data, colors.skinShade, OUTLINE_WIDTH_CM);

/** The shapes of the forearm, below the wrist at (0, 0). */
export const drawRestingForearm = colors => [
  ...drawSkin('M-3.2 8L-2.7 -1H2.7L3.2 8', colors),
  drawPath('M-3.7 6L-5.4 24V200H5.4V24L3.7 6Z', colors.sleeve),
  drawStroke('M-2.9 5.8H2.9', colors.shirtShade, 2),
];

/** Its origin is the wrist. */
export const drawPalm = colors => ({
  bounds: {x: -5, y: -11, width: 10, height: 14},
  shapes: [
    drawCircle({radius: 2.65}, colors.skin),
    drawPath(
      'M-2.7 0Q-4.4 -2 -4.2 -9.4Q-1 -11.2 4.15 -8.7Q4.9 -2.6 2.7 0Z',
      colors.skin,
    ),
    drawStroke(
      'M-2.7 0Q-4.4 -2 -4.2 -9.4M4.15 -8.7Q4.9 -2.6 2.7 0',
      colors.skinOutline,
      OUTLINE_WIDTH_CM,
    ),
    drawCreases(
      'M3.6 -6.8Q0.4 -6.8 -1.8 -8.3M-3.4 -7Q-0.4 -6.4 2.2 -4.6M-1.5 0.6Q0 1 1.5 0.6',
      colors,
    ),
  ],
});

/** Its origin is the centre of the fingertip. It slides behind the palm as the finger bends. */
export const drawStraightFinger = (length, colors) => ({
  bounds: {x: -1.5, y: -1.5, width: 3, height: length + 3},
  shapes: [
    ...drawSkin(
      `M-0.9 ${length + 1}L-1.05 ${length}L-0.92 0A0.92 0.92 0 0 1 0.92 0L1.05 ${length}L0.6 ${length + 1}`,
      colors,
    ),
    drawCreases(`M-0.5 ${0.22 * length}h1M-0.55 ${0.56 * length}h1.1`, colors),
  ],
});

/** The last two phalanges, folded over the palm. Its origin is the middle knuckle. */
export const drawFoldedFinger = colors => ({
  bounds: {x: -1.5, y: -1.5, width: 3, height: 7},
  shapes: [
    ...drawSkin('M-1.03 0L-0.95 3.8A0.95 0.95 0 0 0 0.95 3.8L1.03 0', colors),
    drawEllipse({y: 3.7, radiusX: 0.56, radiusY: 0.7}, colors.nail),
  ],
});

/** The ball of the thumb. Its origin is next to the wrist. */
export const drawThumbBase = colors => ({
  bounds: {x: -3, y: -6.5, width: 6, height: 9},
  shapes: [
    drawPath(
      'M-1.7 0.6Q-2 -2 -1.2 -4.6A1.2 1.2 0 0 1 1.2 -4.6Q2.9 -2.4 1.7 0.6Z',
      colors.skin,
    ),
    drawStroke(
      'M-1.7 0.6Q-2 -2 -1.2 -4.6A1.2 1.2 0 0 1 1.2 -4.6Q2.2 -3.3 2.2 -1.8',
      colors.skinOutline,
      OUTLINE_WIDTH_CM,
    ),
  ],
});

/** Its origin is the thumb's knuckle. */
export const drawThumbTip = colors => ({
  bounds: {x: -2, y: -6, width: 4, height: 8},
  shapes: [
    drawCircle({radius: 1.1}, colors.skin),
    ...drawSkin('M-1.2 0L-1.05 -3.9A1.05 1.05 0 0 1 1.05 -3.9L1.2 0', colors),
    drawCreases('M-0.6 -2.1h1.2', colors),
  ],
});
