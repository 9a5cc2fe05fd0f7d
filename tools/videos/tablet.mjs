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
const TASK_AREA = {x: 480, y: 354, width: 752, height: 452};

/** Returns the keyframe of the hand below the frame at `timeMs`. */
export const buildRestKeyframe = timeMs => ({x: 820, y: 750, lift: 1, timeMs});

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

/** Draws soft hills in `tone` that fill `box`. */
export const drawLandscape = (tone, box = TASK_AREA) => {
  const {width, height} = box;
  const left = box.x - width / 2;
  const bottom = box.y + height / 2;
  const radius = 24;
  const drawHill = (heightShare, color) =>
    drawPath(
      [
        `M${left} ${bottom - radius - height * heightShare}`,
        `q${width / 4} ${-height / 10} ${width / 2} 0t${width / 2} ${-height / 16}`,
        `V${bottom - radius}a${radius} ${radius} 0 0 1 ${-radius} ${radius}`,
        `H${left + radius}a${radius} ${radius} 0 0 1 ${-radius} ${-radius}Z`,
      ].join(''),
      color,
    );
  return [
    drawBox(box, {fill: tone.background, radius}),
    drawHill(0.17, `${tone.solid}1A`),
    drawHill(0.04, `${tone.solid}24`),
  ];
};

/**
 * Returns a clip of a hand that follows `keyframes` over `drawScene(timeMs)`.
 * It loops: the hand starts and ends at rest, and the scene fades to its first state.
 */
export const createHandClip = ({durationMs, keyframes, drawScene}) => {
  const path = [
    buildRestKeyframe(0),
    ...keyframes,
    buildRestKeyframe(durationMs),
  ];
  const drawFrame = timeMs => {
    const fadeShare = computeSmoothstep(
      timeMs,
      durationMs - LOOP_FADE_DURATION_MS,
      durationMs,
    );
    return [
      drawBackground(),
      ...drawScene(timeMs),
      fadeShare > 0
        ? drawTranslucent(fadeShare, [drawBackground(), ...drawScene(0)])
        : '',
      ...drawPointingHand(sampleKeyframes(path, timeMs)),
    ];
  };
  return {durationMs, drawFrame};
};

/** Returns a hand clip of a tablet that shows `drawTask(timeMs)` in TASK_AREA. */
export const createTabletClip = ({drawTask, ...timing}) =>
  createHandClip({
    ...timing,
    drawScene: timeMs => [...drawTablet(SCREEN), ...drawTask(timeMs)],
  });
