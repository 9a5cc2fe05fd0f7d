/** What the two dragging clips share. A drag is {startMs, endMs, getPoint(share)}. */
import {range} from 'd3-array';
import {
  computeSmoothstep,
  interpolateNumber,
} from 'exercise-core/paced/figure/kinematics.js';
import {drawCircle} from 'exercise-core/paced/figure/svg.js';

import {buildStrokeKeyframes} from '../pointingHand.mjs';
import {
  drawBurst,
  drawPicture,
  drawScaled,
  drawTargetDisc,
} from '../shapes.mjs';
import {colors, tones} from '../theme.mjs';

const SAMPLE_SHARES = range(121).map(index => index / 120);
const HANDLE_RADIUS_PX = 54;
const TARGET_RADIUS_PX = 66;
// The finger holds the lower edge of the handle, so that its picture stays visible.
const GRIP_OFFSET_PX = 30;
const DROP_DURATION_MS = 300;

export const getDragShare = ({startMs, endMs}, timeMs) =>
  computeSmoothstep(timeMs, startMs, endMs);

export const buildDragKeyframes = drag =>
  buildStrokeKeyframes(
    SAMPLE_SHARES.map(share => {
      const timeMs = interpolateNumber(drag.startMs, drag.endMs, share);
      const {x, y} = drag.getPoint(getDragShare(drag, timeMs));
      return {x, y: y + GRIP_OFFSET_PX, timeMs};
    }),
  );

/** Returns SVG path data from the start of `drag` to `endShare` of it. */
export const formatDragPath = ({getPoint}, endShare = 1) => {
  const points = SAMPLE_SHARES.map(share => getPoint(share * endShare));
  return `M${points.map(({x, y}) => `${x} ${y}`).join('L')}`;
};

export const drawDottedGuide = drag =>
  `<path d="${formatDragPath(drag)}" fill="none" stroke="${tones.motor.solid}99" stroke-width="7" stroke-linecap="round" stroke-dasharray="1 21"/>`;

/** Draws the `target` picture at the end of `drag`, and the `handle` picture on its way there. */
export const drawDragDiscs = (drag, {handle, target}, timeMs) => {
  const circle = {...drag.getPoint(1), radius: TARGET_RADIUS_PX};
  const dropShare = computeSmoothstep(
    timeMs,
    drag.endMs,
    drag.endMs + DROP_DURATION_MS,
  );
  return [
    drawBurst(circle, timeMs - drag.endMs),
    ...drawTargetDisc(target, circle, tones.motor),
    // A check mark would be reversed in the mirrored video.
    drawPicture(
      'glowing-star',
      {x: circle.x + 48, y: circle.y - 48},
      56 * dropShare,
    ),
    drawScaled(drag.getPoint(getDragShare(drag, timeMs)), 1 - dropShare, [
      drawCircle(
        {y: 4, radius: HANDLE_RADIUS_PX + 3},
        `${tones.motor.foreground}33`,
      ),
      drawCircle({radius: HANDLE_RADIUS_PX}, colors.surface),
      drawPicture(handle, {x: 0, y: 0}, 1.36 * HANDLE_RADIUS_PX),
    ]),
  ];
};
