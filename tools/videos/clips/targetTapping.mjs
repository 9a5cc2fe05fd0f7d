import {computeSmoothstep} from 'exercise-core/paced/figure/kinematics.js';
import {drawCircle} from 'exercise-core/paced/figure/svg.js';

import {buildTapKeyframes} from '../pointingHand.mjs';
import {drawBurst, drawPicture, drawRing} from '../shapes.mjs';
import {createTabletClip, drawLandscape} from '../tablet.mjs';
import {colors, tones} from '../theme.mjs';

const TARGET_RADIUS_PX = 72;
const APPEAR_DURATION_MS = 250;
const TAPS = [
  {x: 480, y: 330, timeMs: 1600},
  {x: 230, y: 240, timeMs: 3400},
  {x: 720, y: 250, timeMs: 5200},
  {x: 260, y: 460, timeMs: 7000},
  {x: 560, y: 230, timeMs: 8800},
  {x: 220, y: 350, timeMs: 10600},
];

const drawTarget = ({x, y}, radius) => [
  drawCircle({x, y, radius: radius + 12}, `${tones.motor.solid}26`),
  drawCircle({x, y, radius}, colors.surface),
  drawRing({x, y, radius}, tones.motor.solid, 5),
  drawPicture('sunflower', {x, y}, 1.2 * radius),
];

const drawTask = timeMs => {
  const hits = TAPS.filter(tap => tap.timeMs <= timeMs);
  const ageMs = timeMs - (hits.at(-1)?.timeMs ?? -Infinity);
  const scale = 0.7 + 0.3 * computeSmoothstep(ageMs, 0, APPEAR_DURATION_MS);
  return [
    ...drawLandscape(tones.motor),
    ...hits.map(hit =>
      drawBurst({...hit, radius: TARGET_RADIUS_PX}, timeMs - hit.timeMs),
    ),
    ...drawTarget(TAPS[hits.length % TAPS.length], TARGET_RADIUS_PX * scale),
  ];
};

export const targetTappingClip = createTabletClip({
  durationMs: 12000,
  keyframes: TAPS.flatMap(buildTapKeyframes),
  drawTask,
});
