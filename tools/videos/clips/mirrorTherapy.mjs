import {createFigureScene, mirrorTherapy} from 'exercise-core';
import {
  computeSmoothstep,
  interpolateNumber,
} from 'exercise-core/paced/figure/kinematics.js';
import {drawPath} from 'exercise-core/paced/figure/svg.js';

import {FRAME} from '../shapes.mjs';
import {colors} from '../theme.mjs';
import {SCENE_COLORS, createPacedClip, drawFigureScene} from './paced.mjs';

const SETUP_DURATION_MS = 3200;
const WIPE_DURATION_MS = 1400;
const MIRROR_EDGE_PX = 450;
const INVISIBLE_MIRROR_COLORS = {
  glass: 'none',
  white: 'none',
  wood: 'none',
  woodShade: 'none',
};

const movementClip = createPacedClip(mirrorTherapy, {
  level: 2,
  repetitionCount: 2,
});
const movementEndMs = SETUP_DURATION_MS + movementClip.durationMs;
const durationMs = movementEndMs + WIPE_DURATION_MS;

// Without the mirror, the right half shows the affected hand, which lies half closed.
const AFFECTED_HAND = drawFigureScene(
  createFigureScene('fist', {...SCENE_COLORS, ...INVISIBLE_MIRROR_COLORS}),
  {extent: 0.56},
).join('');

const drawFrame = timeMs => {
  if (timeMs >= SETUP_DURATION_MS && timeMs < movementEndMs) {
    return movementClip.drawFrame(timeMs - SETUP_DURATION_MS);
  }
  const coveredShare =
    computeSmoothstep(
      timeMs,
      SETUP_DURATION_MS - WIPE_DURATION_MS,
      SETUP_DURATION_MS,
    ) - computeSmoothstep(timeMs, movementEndMs, durationMs);
  const wipeX = interpolateNumber(MIRROR_EDGE_PX, FRAME.width, coveredShare);
  const uncovered = drawPath(
    `M${wipeX} 0V${FRAME.height}H${FRAME.width}V0Z`,
    colors.surface,
  );
  return [
    ...movementClip.drawFrame(0),
    `<clipPath id="uncovered">${uncovered}</clipPath><g clip-path="url(#uncovered)">${AFFECTED_HAND}</g>`,
  ];
};

/** The mirror covers the affected hand, and the other hand then moves. */
export const mirrorTherapyClip = {durationMs, drawFrame};
