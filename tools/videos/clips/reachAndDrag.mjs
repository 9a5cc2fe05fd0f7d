import {interpolateFields} from 'exercise-core/paced/figure/kinematics.js';
import {drawStroke} from 'exercise-core/paced/figure/svg.js';

import {createTabletClip, drawLandscape} from '../tablet.mjs';
import {tones} from '../theme.mjs';
import {
  buildDragKeyframes,
  drawDottedGuide,
  drawDragDiscs,
  formatDragPath,
  getDragShare,
} from './dragging.mjs';

const TRIAL_DURATION_MS = 5500;
const REACHES = [
  {from: {x: 230, y: 460}, to: {x: 730, y: 250}},
  {from: {x: 700, y: 440}, to: {x: 240, y: 250}},
];
const DRAGS = REACHES.map(({from, to}, index) => ({
  startMs: index * TRIAL_DURATION_MS + 1600,
  endMs: index * TRIAL_DURATION_MS + 3900,
  getPoint: share => interpolateFields(from, to, share),
}));

const drawTask = timeMs => {
  const drag = DRAGS[Math.floor(timeMs / TRIAL_DURATION_MS)];
  const trail = formatDragPath(drag, getDragShare(drag, timeMs));
  return [
    ...drawLandscape(tones.motor),
    drawStroke(trail, `${tones.motor.solid}47`, 22),
    drawDottedGuide(drag),
    ...drawDragDiscs(drag, {handle: 'red-apple', target: 'basket'}, timeMs),
  ];
};

export const reachAndDragClip = createTabletClip({
  durationMs: DRAGS.length * TRIAL_DURATION_MS,
  keyframes: DRAGS.flatMap(buildDragKeyframes),
  drawTask,
});
