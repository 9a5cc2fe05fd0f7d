import {
  computeSmoothstep,
  interpolateNumber,
} from 'exercise-core/paced/figure/kinematics.js';
import {drawCircle, drawStroke} from 'exercise-core/paced/figure/svg.js';

import {drawIcon} from '../icons.mjs';
import {buildTapKeyframes} from '../pointingHand.mjs';
import {drawBurst, drawCheckBadge, drawPicture, drawRing} from '../shapes.mjs';
import {
  buildRestKeyframe,
  createTabletClip,
  drawLandscape,
} from '../tablet.mjs';
import {colors, tones} from '../theme.mjs';
import {TARGET_PICTURE, drawTargetPrompt} from './targetPrompt.mjs';

const ITEM_RADIUS_PX = 50;
const ANCHOR = {startX: 820, endX: 140, y: 232, startMs: 300, endMs: 2000};
const TAPS = [
  {x: 185, y: 320, timeMs: 3200},
  {x: 345, y: 500, timeMs: 5000},
  {x: 590, y: 315, timeMs: 6800},
  {x: 770, y: 440, timeMs: 8600},
];
const DISTRACTORS = [
  {x: 190, y: 480, picture: 'key'},
  {x: 325, y: 350, picture: 'umbrella'},
  {x: 465, y: 400, picture: 'four-leaf-clover'},
  {x: 610, y: 490, picture: 'anchor'},
  {x: 745, y: 310, picture: 'key'},
];

const drawAnchorCue = timeMs => {
  const {startX, endX, y, startMs, endMs} = ANCHOR;
  const x = interpolateNumber(
    startX,
    endX,
    computeSmoothstep(timeMs, startMs, endMs),
  );
  const circle = {x, y, radius: 19};
  return [
    drawStroke(`M${startX} ${y}H${x}`, colors.accent, 5),
    drawCircle(circle, tones.warning.background),
    drawRing(circle, colors.accent, 4),
    drawIcon('arrow-back', {x, y, size: 26}, tones.warning.foreground),
  ];
};

const drawItem = ({x, y, picture}, color = colors.surface) => [
  drawCircle({x, y, radius: ITEM_RADIUS_PX}, color),
  drawPicture(picture, {x, y}, 1.3 * ITEM_RADIUS_PX),
];

const drawTarget = (tap, timeMs) => {
  const item = {...tap, picture: TARGET_PICTURE, radius: ITEM_RADIUS_PX};
  if (timeMs < tap.timeMs) {
    return drawItem(item);
  }
  return [
    drawBurst(item, timeMs - tap.timeMs),
    ...drawItem(item, tones.success.background),
    drawRing(item, tones.success.solid, 4),
    drawCheckBadge({x: item.x + 36, y: item.y - 36}, 16),
  ];
};

export const visualScanningClip = createTabletClip({
  durationMs: 11000,
  keyframes: [buildRestKeyframe(1500), ...TAPS.flatMap(buildTapKeyframes)],
  drawTask: timeMs => [
    ...drawLandscape(tones.cognitive),
    ...drawTargetPrompt('magnifying-glass-tilted-right'),
    ...drawAnchorCue(timeMs),
    ...DISTRACTORS.flatMap(item => drawItem(item)),
    ...TAPS.flatMap(tap => drawTarget(tap, timeMs)),
  ],
});
