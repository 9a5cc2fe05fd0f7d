/** Shapes that several clips share. A box is {x, y, width, height} around its centre. */
import {icons as collection} from '@iconify-json/fluent-emoji-flat';
import {
  drawCircle,
  drawStroke,
  drawTransformed,
  drawTranslucent,
} from 'exercise-core/paced/figure/svg.js';

import {colors, tones} from './theme.mjs';

export const FRAME = {x: 480, y: 360, width: 960, height: 720};
const PICTURE_SIZE_PX = 32;
const BURST_DURATION_MS = 450;

export const drawBox = (
  {x, y, width, height},
  {fill, radius = 0, stroke = 'none', strokeWidth = 2},
) =>
  `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;

export const drawRing = ({x, y, radius}, color, width) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const drawScaled = ({x, y}, scale, shapes) =>
  drawTransformed({x, y, scaleX: scale, scaleY: scale}, shapes);

export const drawBackground = () =>
  drawBox(FRAME, {fill: tones.primary.background});

/** Draws the Fluent Emoji Flat picture `name` around `center`. */
export const drawPicture = (name, center, size) => {
  if (!(name in collection.icons)) {
    throw new Error(`Fluent Emoji Flat has no picture named "${name}".`);
  }
  return drawScaled(
    {x: center.x - size / 2, y: center.y - size / 2},
    size / PICTURE_SIZE_PX,
    [collection.icons[name].body],
  );
};

/** Draws `picture` on a white `circle` with an outline and a halo in `tone`. */
export const drawTargetDisc = (picture, circle, tone) => [
  drawCircle({...circle, radius: circle.radius + 12}, `${tone.solid}26`),
  drawCircle(circle, colors.surface),
  drawRing(circle, tone.solid, 5),
  drawPicture(picture, circle, 1.2 * circle.radius),
];

export const drawCheckBadge = (center, radius) =>
  drawScaled(center, radius / 10, [
    drawCircle({radius: 10}, tones.success.foreground),
    drawStroke('M-4.4 0.4L-1.4 3.6L4.4 -3.4', colors.surface, 2),
  ]);

export const drawCornerBadge = ({x, y, width, height}) =>
  drawCheckBadge({x: x + width / 2 - 24, y: y - height / 2 + 24}, 16);

/** Draws the ring that spreads from `circle`, `ageMs` after a hit. */
export const drawBurst = (circle, ageMs) => {
  const progress = ageMs / BURST_DURATION_MS;
  if (progress < 0 || progress >= 1) {
    return '';
  }
  const radius = circle.radius * (1 + progress / 2);
  return drawTranslucent(1 - progress, [
    drawRing({...circle, radius}, colors.accent, 12),
  ]);
};

export const drawLayers = layers =>
  layers.map(({part, transform}) => drawTransformed(transform, part.shapes));
