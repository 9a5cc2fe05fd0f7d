import {drawStroke} from 'exercise-core/paced/figure/svg.js';

import {drawIcon} from '../icons.mjs';
import {drawBox, drawScaled} from '../shapes.mjs';
import {colors, tones} from '../theme.mjs';

const LOOP_WIDTH_PX = 24;

/** Draws joined loops of `loopHeights`, which look like a written word in no language. */
export const drawPseudoword = (loopHeights, center, scale) => {
  const loops = loopHeights.map(
    height => `c18 0 22 ${-height} 12 ${-height}s-6 ${height} 12 ${height}`,
  );
  const startX = (-LOOP_WIDTH_PX * loopHeights.length) / 2;
  return drawScaled(center, scale, [
    drawStroke(`M${startX} 18${loops.join('')}`, colors.text, 4),
  ]);
};

export const drawCueButton = (icon, box) => [
  drawBox(box, {fill: tones.primary.background, radius: box.height / 2}),
  drawIcon(icon, {...box, size: 34}, tones.primary.foreground),
];
