import {
  computeSmoothstep,
  interpolateFields,
} from 'exercise-core/paced/figure/kinematics.js';
import {
  drawPath,
  drawStroke,
  drawTransformed,
  drawTranslucent,
} from 'exercise-core/paced/figure/svg.js';

import {figureColors} from './theme.mjs';

const HAND_SCALE = 0.8;
const PRESS_DURATION_MS = 220;
const CONTACT_DURATION_MS = 120;
// The back of a right hand, with the pad of its index finger at (0, 0).
const HAND_OUTLINE = [
  'M-19 8C-19 -20 19 -20 20 8L25 100',
  'C30 78 64 80 67 110C74 92 102 98 103 128C113 114 135 124 135 152',
  'C138 200 128 246 112 288L116 360H8L11 292',
  'C-8 272 -36 246 -48 210C-54 192 -58 176 -65 160C-73 138 -48 128 -36 147',
  'C-30 157 -27 170 -19 178C-17 130 -20 60 -19 8Z',
].join('');
const SLEEVE_OUTLINE = 'M0 350L-30 1100H170L124 350Z';

const HAND_SHAPES = [
  drawPath(HAND_OUTLINE, figureColors.skin),
  drawStroke(HAND_OUTLINE, figureColors.skinOutline, 2.5),
  // Gaps between the fingers, then creases and knuckles, then the two nails.
  drawStroke(
    'M25 100L27 132M67 110L66 138M103 128L100 150M-19 178Q-16 192 -9 202',
    figureColors.skinOutline,
    2.5,
  ),
  drawStroke(
    'M-7 42q8 -3 16 0M-8 84q10 -4 20 0M-7 92q9 3 18 0M-2 156q8 -7 17 -1M38 154q9 -7 18 0M75 162q8 -6 16 1M107 175q7 -5 13 2',
    figureColors.skinShade,
    2.5,
  ),
  drawPath(
    'M-11 4C-11 -11 11 -11 12 4L12 17Q0 25 -11 17ZM-62 156C-66 143 -53 137 -47 147L-42 160Q-47 169 -57 168Z',
    figureColors.nail,
  ),
  drawPath(SLEEVE_OUTLINE, figureColors.sleeve),
  drawStroke('M12 346H112', figureColors.shirtShade, 32),
];

/** Draws the hand over (`x`, `y`). `lift` is 0 on the screen and 1 above it. */
export const drawPointingHand = ({x, y, lift}) => {
  // The forearm swings around an elbow below the bottom right corner.
  const angle = -36 + x / 40;
  const scale = HAND_SCALE * (1 + 0.07 * lift);
  const transform = {angle, scaleX: scale, scaleY: scale};
  const shadow = drawTransformed(
    {...transform, x: x - 3, y: y + 5 + 12 * lift},
    [
      drawPath(HAND_OUTLINE, figureColors.shadow),
      drawPath(SLEEVE_OUTLINE, figureColors.shadow),
    ],
  );
  return [
    drawTranslucent(0.14, [shadow]),
    drawTransformed({...transform, x: x + 14 * lift, y}, HAND_SHAPES),
  ];
};

/** Returns the keyframes of a finger that lands on the first of `points` and lifts from the last. */
export const buildStrokeKeyframes = points => {
  const first = points[0];
  const last = points.at(-1);
  return [
    {...first, timeMs: first.timeMs - PRESS_DURATION_MS, lift: 1},
    ...points.map(point => ({...point, lift: 0})),
    {...last, timeMs: last.timeMs + CONTACT_DURATION_MS, lift: 0},
    {
      ...last,
      timeMs: last.timeMs + CONTACT_DURATION_MS + PRESS_DURATION_MS,
      lift: 1,
    },
  ];
};

/** Returns the keyframes of a `tap` {x, y, timeMs}. */
export const buildTapKeyframes = tap => buildStrokeKeyframes([tap]);

/** Returns {x, y, lift} at `timeMs`, which lies between the first and last of `keyframes`. */
export const sampleKeyframes = (keyframes, timeMs) => {
  const nextIndex = keyframes.findIndex(keyframe => keyframe.timeMs > timeMs);
  const {x, y, lift, timeMs: startMs} = keyframes[nextIndex - 1];
  const next = keyframes[nextIndex];
  // A stroke's points are dense and carry their own easing.
  const share =
    lift === 0 && next.lift === 0
      ? (timeMs - startMs) / (next.timeMs - startMs)
      : computeSmoothstep(timeMs, startMs, next.timeMs);
  return interpolateFields({x, y, lift}, next, share);
};
