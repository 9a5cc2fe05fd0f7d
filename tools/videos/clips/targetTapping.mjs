import {computeSmoothstep} from 'exercise-core/paced/figure/kinematics.js';

import {buildTapKeyframes} from '../pointingHand.mjs';
import {drawBurst, drawTargetDisc} from '../shapes.mjs';
import {createTabletClip, drawLandscape} from '../tablet.mjs';
import {tones} from '../theme.mjs';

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

const drawTask = timeMs => {
  const hits = TAPS.filter(tap => tap.timeMs <= timeMs);
  const ageMs = timeMs - (hits.at(-1)?.timeMs ?? -Infinity);
  const scale = 0.7 + 0.3 * computeSmoothstep(ageMs, 0, APPEAR_DURATION_MS);
  return [
    ...drawLandscape(tones.motor),
    ...hits.map(hit =>
      drawBurst({...hit, radius: TARGET_RADIUS_PX}, timeMs - hit.timeMs),
    ),
    ...drawTargetDisc(
      'sunflower',
      {...TAPS[hits.length % TAPS.length], radius: TARGET_RADIUS_PX * scale},
      tones.motor,
    ),
  ];
};

export const targetTappingClip = createTabletClip({
  durationMs: 12000,
  keyframes: TAPS.flatMap(buildTapKeyframes),
  drawTask,
});
