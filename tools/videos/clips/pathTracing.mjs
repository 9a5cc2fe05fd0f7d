import {drawStroke} from 'exercise-core/paced/figure/svg.js';

import {createTabletClip, drawLandscape} from '../tablet.mjs';
import {colors, tones} from '../theme.mjs';
import {
  buildDragKeyframes,
  drawDottedGuide,
  drawDragDiscs,
  formatDragPath,
  getDragShare,
} from './dragging.mjs';

const CORRIDOR_WIDTH_PX = 96;
const WAVE = {
  startMs: 1800,
  endMs: 8000,
  getPoint: share => ({
    x: 200 + 550 * share,
    y: 350 - 100 * Math.sin(2 * Math.PI * share),
  }),
};

const drawTask = timeMs => {
  const {solid} = tones.motor;
  const tracedPath = formatDragPath(WAVE, getDragShare(WAVE, timeMs));
  return [
    ...drawLandscape(tones.motor),
    drawStroke(formatDragPath(WAVE), solid, CORRIDOR_WIDTH_PX + 6),
    drawStroke(formatDragPath(WAVE), colors.surface, CORRIDOR_WIDTH_PX),
    drawDottedGuide(WAVE),
    drawStroke(tracedPath, `${solid}8C`, CORRIDOR_WIDTH_PX),
    ...drawDragDiscs(WAVE, {handle: 'honeybee', target: 'sunflower'}, timeMs),
  ];
};

export const pathTracingClip = createTabletClip({
  durationMs: 10500,
  keyframes: buildDragKeyframes(WAVE),
  drawTask,
});
