import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  drawTransformed,
  drawTranslucent,
} from './svg.js';

const FAR_FRAME_OFFSET = {x: 3.4, y: -1.4};

/** Draws the legs in `data` twice: shaded for the far side, then for the near side. */
const drawWoodenFrame = (data, colors) => [
  drawTransformed(FAR_FRAME_OFFSET, [drawStroke(data, colors.woodShade, 2.6)]),
  drawStroke(data, colors.wood, 2.6),
];

/** A disc behind the figure, and a floor that runs past both sides of `viewBox`. */
export const drawRoom = (viewBox, colors) => {
  const radius = 0.47 * viewBox.height;
  const disc = {
    x: viewBox.x + viewBox.width / 2,
    y: viewBox.y + viewBox.height / 2,
    radius,
  };
  const floor = drawPath('M-2000 -11H2000V2000H-2000Z', colors.tint);
  const shadow = {x: -16, y: -0.4, radiusX: 48, radiusY: 4};
  return [
    drawTranslucent(0.08, [drawCircle(disc, colors.tint), floor]),
    drawTranslucent(0.08, [floor]),
    drawTranslucent(0.1, [drawEllipse(shadow, colors.shadow)]),
  ];
};

export const drawChair = colors => [
  ...drawWoodenFrame(
    'M-54 -1.4L-50 -39L-55 -84M-16 -38L-14.4 -1.4M-52 -19H-18',
    colors,
  ),
  drawStroke('M-50 -38H-12.6M-52 -19H-15.4', colors.wood, 2.8),
  drawStroke('M-48.6 -41.5H-12.4', colors.cushion, 5),
  drawStroke('M-50.2 -64L-52.4 -83.6', colors.cushion, 5.6),
];

export const drawTable = colors => [
  ...drawWoodenFrame('M36 -64V-4M25 -1.4Q36 -7 47 -1.4', colors),
  drawStroke('M-16 -66.4H58', colors.wood, 3.2),
];

/** A folded towel under the hand, in the hand's coordinates. */
export const drawTowel = colors => ({
  bounds: {x: -7, y: -4, width: 7, height: 26},
  shapes: [
    drawStroke('M-4.3 -1L-3.6 19', colors.towelShade, 2.4),
    drawStroke('M-3 -0.4L-2.3 18.4', colors.towel, 2.6),
  ],
});
