import {CARD_RADIUS_DP, drawAnchorBar, fillBox} from '../panels/drawing';
import {colors, tones} from '../theme';

const HILLS = [
  {path: 'M0 78Q22 66 50 77T100 70V100H0Z', opacity: 0.1},
  {path: 'M0 90Q28 80 56 89T100 85V100H0Z', opacity: 0.14},
];

/** Draws the tinted card with soft hills that lies behind a task. */
export const drawBoard = (context, {area, tone, anchorSide}) => {
  const {background, solid} = tones[tone];
  fillBox(context, {...area, radius: CARD_RADIUS_DP, color: background});
  context.save();
  context.clip();
  Object.assign(context, {strokeStyle: colors.surface, lineWidth: 10});
  context.stroke();
  context.scale(area.width / 100, area.height / 100);
  HILLS.forEach(({path, opacity}) => {
    Object.assign(context, {fillStyle: solid, globalAlpha: opacity});
    context.fill(new Path2D(path));
  });
  context.restore();
  drawAnchorBar(context, {...area, side: anchorSide});
};
