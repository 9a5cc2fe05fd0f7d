import {computeSmoothstep} from 'exercise-core/paced/figure/kinematics.js';
import {drawPath, drawTranslucent} from 'exercise-core/paced/figure/svg.js';

import {buildTapKeyframes} from '../pointingHand.mjs';
import {
  drawBox,
  drawBurst,
  drawCornerBadge,
  drawPicture,
  drawScaled,
} from '../shapes.mjs';
import {
  buildRestKeyframe,
  createTabletClip,
  drawLandscape,
} from '../tablet.mjs';
import {colors, tones} from '../theme.mjs';
import {drawCueButton, drawPseudoword} from './speechShapes.mjs';

const WORD_CARD = {x: 410, y: 214, width: 380, height: 96};
const LISTEN_BUTTON = {x: 550, y: 214, width: 72, height: 72};
const BUBBLE_TIP = {x: 608, y: 214};
const BUBBLE = {x: 104, y: 0, width: 150, height: 124};
const TILES = [256, 480, 704].map(x => ({x, y: 420, width: 204, height: 204}));
const TRIALS = [
  {
    loopHeights: [42, 22, 22, 22, 42],
    pictures: ['teapot', 'key', 'bicycle'],
    answerIndex: 0,
  },
  {
    loopHeights: [22, 22, 42, 22, 42, 42],
    pictures: ['umbrella', 'red-apple', 'chair'],
    answerIndex: 1,
  },
];
const TRIAL_DURATION_MS = 7000;
const LISTEN_MS = 1600;
const ANSWER_MS = 4900;

/** The spoken word, shown as its picture in a bubble from the loudspeaker. */
const drawSpokenWord = (picture, trialMs) =>
  drawScaled(
    BUBBLE_TIP,
    computeSmoothstep(trialMs, LISTEN_MS, LISTEN_MS + 400),
    [
      drawPath('M0 0L32 -18V18Z', tones.speech.solid),
      drawBox(BUBBLE, {
        fill: colors.surface,
        radius: 36,
        stroke: tones.speech.solid,
        strokeWidth: 5,
      }),
      drawPicture(picture, BUBBLE, 88),
    ],
  );

const drawChoice = (tile, picture, {isAnswered, isMatch}) => {
  const isMarked = isAnswered && isMatch;
  return drawTranslucent(isAnswered && !isMatch ? 0.35 : 1, [
    drawBox(tile, {
      radius: 20,
      strokeWidth: 3,
      fill: isMarked ? tones.success.background : colors.surface,
      stroke: isMarked ? tones.success.solid : colors.divider,
    }),
    drawPicture(picture, tile, 146),
    isMarked ? drawCornerBadge(tile) : '',
  ]);
};

const drawTask = timeMs => {
  const {loopHeights, pictures, answerIndex} =
    TRIALS[Math.floor(timeMs / TRIAL_DURATION_MS)];
  const trialMs = timeMs % TRIAL_DURATION_MS;
  return [
    ...drawLandscape(tones.speech),
    drawBox(WORD_CARD, {fill: colors.surface, radius: 20}),
    drawPseudoword(loopHeights, {x: WORD_CARD.x - 42, y: WORD_CARD.y}, 1.4),
    ...drawCueButton('volume-high-outline', LISTEN_BUTTON),
    drawBurst(
      {...LISTEN_BUTTON, radius: LISTEN_BUTTON.width / 2},
      trialMs - LISTEN_MS,
    ),
    drawSpokenWord(pictures[answerIndex], trialMs),
    ...TILES.map((tile, index) =>
      drawChoice(tile, pictures[index], {
        isAnswered: trialMs >= ANSWER_MS,
        isMatch: index === answerIndex,
      }),
    ),
  ];
};

const buildTrialKeyframes = ({answerIndex}, index) => {
  const startMs = index * TRIAL_DURATION_MS;
  const {x, y} = TILES[answerIndex];
  return [
    ...buildTapKeyframes({
      ...LISTEN_BUTTON,
      y: LISTEN_BUTTON.y + 22,
      timeMs: startMs + LISTEN_MS,
    }),
    buildRestKeyframe(startMs + LISTEN_MS + 1300),
    buildRestKeyframe(startMs + ANSWER_MS - 1300),
    ...buildTapKeyframes({x: x + 20, y: y + 50, timeMs: startMs + ANSWER_MS}),
    buildRestKeyframe(startMs + TRIAL_DURATION_MS - 200),
  ];
};

export const wordPictureMatchingClip = createTabletClip({
  durationMs: TRIALS.length * TRIAL_DURATION_MS,
  keyframes: TRIALS.flatMap(buildTrialKeyframes),
  drawTask,
});
