import {computeSmoothstep} from 'exercise-core/paced/figure/kinematics.js';
import {
  drawCircle,
  drawPath,
  drawStroke,
  drawTranslucent,
} from 'exercise-core/paced/figure/svg.js';

import {drawPointingHand, sampleKeyframes} from './pointingHand.mjs';
import {drawBackground, drawBox} from './shapes.mjs';
import {colors, tones} from './theme.mjs';

const SCREEN = {x: 480, y: 330, width: 800, height: 540};
const BEZEL_WIDTH_PX = 20;
const LOOP_FADE_DURATION_MS = 500;
export const TASK_AREA = {x: 480, y: 354, width: 752, height: 452};

/** Returns the keyframe of the hand beside the task at `timeMs`. */
export const buildRestKeyframe = timeMs => ({x: 820, y: 570, lift: 1, timeMs});

/** Draws a tablet around `screen`, with the player's progress bar and pause button. */
export const drawTablet = screen => {
  const left = screen.x - screen.width / 2;
  const right = screen.x + screen.width / 2;
  const top = screen.y - screen.height / 2;
  const headerY = top + 36;
  const body = {
    ...screen,
    width: screen.width + 2 * BEZEL_WIDTH_PX,
    height: screen.height + 2 * BEZEL_WIDTH_PX,
  };
  const camera = {x: screen.x, y: top - BEZEL_WIDTH_PX / 2, radius: 4};
  const pauseButton = {x: right - 58, y: headerY, width: 68, height: 40};
  return [
    drawBox(body, {fill: colors.text, radius: 42}),
    drawCircle(camera, colors.secondaryText),
    drawBox(screen, {fill: colors.background, radius: 24}),
    drawStroke(`M${left + 30} ${headerY}H${right - 116}`, colors.divider, 10),
    drawStroke(
      `M${left + 30} ${headerY}h${screen.width / 4}`,
      colors.primary,
      10,
    ),
    drawBox(pauseButton, {fill: tones.primary.background, radius: 20}),
    drawStroke(
      `M${pauseButton.x - 5} ${headerY - 7}v14m10 0v-14`,
      tones.primary.foreground,
      4,
    ),
  ];
};

/** Draws the hills in `tone` that fill TASK_AREA. */
export const drawLandscape = tone => [
  drawBox(TASK_AREA, {fill: tone.background, radius: 24}),
  drawPath(
    'M104 480Q270 426 480 476T856 444V556q0 24 -24 24H128q-24 0 -24 -24Z',
    `${tone.solid}1A`,
  ),
  drawPath(
    'M104 535Q315 490 525 530T856 512V556q0 24 -24 24H128q-24 0 -24 -24Z',
    `${tone.solid}24`,
  ),
];

/**
 * Returns a clip of a hand that follows `keyframes` over `drawScene(timeMs, hand)`.
 * It loops: the hand starts and ends at rest, and the scene fades to its first state.
 */
export const createHandClip = ({durationMs, keyframes, drawScene}) => {
  const path = [
    buildRestKeyframe(0),
    ...keyframes,
    buildRestKeyframe(durationMs),
  ];
  const drawFrame = timeMs => {
    const hand = sampleKeyframes(path, timeMs);
    const fadeShare = computeSmoothstep(
      timeMs,
      durationMs - LOOP_FADE_DURATION_MS,
      durationMs,
    );
    return [
      drawBackground(),
      ...drawScene(timeMs, hand),
      fadeShare > 0
        ? drawTranslucent(fadeShare, [
            drawBackground(),
            ...drawScene(0, path[0]),
          ])
        : '',
      ...drawPointingHand(hand),
    ];
  };
  return {durationMs, drawFrame};
};

/** Returns a hand clip of a tablet that shows `drawTask(timeMs, hand)` in TASK_AREA. */
export const createTabletClip = ({drawTask, ...timing}) =>
  createHandClip({
    ...timing,
    drawScene: (timeMs, hand) => [
      ...drawTablet(SCREEN),
      ...drawTask(timeMs, hand),
    ],
  });
