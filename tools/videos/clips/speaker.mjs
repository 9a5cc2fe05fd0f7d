/** A portrait of the figure, who speaks into a bubble above her. */
import {SEATED_POSE} from 'exercise-core/paced/figure/bodyPoses.js';
import {listBodyLayers} from 'exercise-core/paced/figure/bodyScenes.js';
import {solveBody} from 'exercise-core/paced/figure/bodySkeleton.js';
import {computeSmoothstep} from 'exercise-core/paced/figure/kinematics.js';
import {
  drawCircle,
  drawPath,
  drawStroke,
  drawTransformed,
  drawTranslucent,
} from 'exercise-core/paced/figure/svg.js';

import {drawBox, drawLayers, drawRing, drawScaled} from '../shapes.mjs';
import {colors, figureColors, tones} from '../theme.mjs';

const PORTRAIT = {x: 190, y: 480, radius: 160};
const PIXELS_PER_CM = 7;
const BUBBLE_TIP = {x: 270, y: 318};
const BUBBLE = {x: -80, y: -140, width: 300, height: 180};
const BUBBLE_TRANSITION_MS = 300;
const SYLLABLE_DURATION_MS = 400;
const JOINTS = solveBody(SEATED_POSE);

/** An open mouth and sound waves, in the head's coordinates. */
const drawVoice = ({openShare, volumeShare}) => [
  drawPath(
    `M8 -0.3L10.5 ${0.2 - 0.7 * openShare}Q9.9 0.5 10.2 ${0.3 + 1.5 * openShare}Q8.6 ${0.4 + openShare} 8 -0.3Z`,
    figureColors.lips,
  ),
  drawTranslucent(volumeShare, [
    drawStroke(
      'M14 -1.4q1.2 2 0 4M16.4 -3q2.2 3.6 0 7.2M18.8 -4.6q3.2 5.2 0 10.4',
      tones.speech.solid,
      0.6 + 0.3 * openShare,
    ),
  ]),
];

const drawPortrait = voice => {
  const {head} = JOINTS;
  const figure = drawScaled(PORTRAIT, PIXELS_PER_CM, [
    drawTransformed({x: -head.x - 2, y: -head.y + 1}, [
      ...drawLayers(listBodyLayers(JOINTS, figureColors)),
      drawTransformed(head, drawVoice(voice)),
    ]),
  ]);
  const disc = drawCircle(PORTRAIT, tones.speech.background);
  return [
    disc,
    `<clipPath id="portrait">${disc}</clipPath><g clip-path="url(#portrait)">${figure}</g>`,
    drawRing(PORTRAIT, colors.surface, 10),
  ];
};

/** Draws the speaker at `timeMs`. From `startMs` to `endMs` the bubble shows `shapes`, which are centred on (0, 0). */
export const drawSpeaker = ({startMs, endMs, shapes}, timeMs) => {
  const volumeShare =
    computeSmoothstep(timeMs, startMs, startMs + BUBBLE_TRANSITION_MS) -
    computeSmoothstep(timeMs, endMs, endMs + BUBBLE_TRANSITION_MS);
  const openShare =
    volumeShare *
    Math.abs(Math.sin((Math.PI * (timeMs - startMs)) / SYLLABLE_DURATION_MS));
  return [
    ...drawPortrait({openShare, volumeShare}),
    drawScaled(BUBBLE_TIP, volumeShare, [
      drawPath('M-36 -52L0 0L16 -52Z', colors.surface),
      drawBox(BUBBLE, {fill: colors.surface, radius: 48}),
      drawTransformed(BUBBLE, shapes),
    ]),
  ];
};
