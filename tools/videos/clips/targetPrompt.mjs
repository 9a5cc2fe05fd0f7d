import {drawBox, drawPicture} from '../shapes.mjs';
import {colors} from '../theme.mjs';

export const TARGET_PICTURE = 'red-apple';
const PILL = {x: 480, y: 176, width: 160, height: 68};

/** The prompt of an attention exercise, with `actionPicture` in place of its sentence. */
export const drawTargetPrompt = actionPicture => [
  drawBox(PILL, {fill: colors.surface, radius: 16}),
  drawPicture(actionPicture, {x: PILL.x - 32, y: PILL.y}, 48),
  drawPicture(TARGET_PICTURE, {x: PILL.x + 32, y: PILL.y}, 52),
];
