import {drawCircle} from 'exercise-core/paced/figure/svg.js';

import {drawIcon} from '../icons.mjs';
import {buildTapKeyframes} from '../pointingHand.mjs';
import {drawBox, drawCheckBadge, drawPicture, drawRing} from '../shapes.mjs';
import {buildRestKeyframe, createTabletClip} from '../tablet.mjs';
import {colors, tones} from '../theme.mjs';

const TILES = [
  {x: 382, y: 222},
  {x: 578, y: 222},
  {x: 382, y: 414},
  {x: 578, y: 414},
].map(center => ({...center, width: 178, height: 174}));
const STEPS = [
  {tile: TILES[0], shownAtMs: 900, tappedAtMs: 6000},
  {tile: TILES[3], shownAtMs: 2100, tappedAtMs: 7400},
  {tile: TILES[1], shownAtMs: 3300, tappedAtMs: 8800},
];
const LIT_DURATION_MS = 850;
const RECALL_START_MS = 4600;
const RECALL_END_MS = STEPS.at(-1).tappedAtMs + LIT_DURATION_MS;
const PILL = {x: 480, y: 550, width: 190, height: 56};
const PHASE_ICONS = {
  watch: 'eye',
  recall: 'hand-left',
  correct: 'checkmark-circle',
};

const getPhase = timeMs => {
  if (timeMs < RECALL_START_MS) {
    return 'watch';
  }
  return timeMs < RECALL_END_MS ? 'recall' : 'correct';
};

const drawTile = (tile, {phase, isLit}) => {
  const {background, solid} = tones.cognitive;
  const radius = 34;
  if (isLit) {
    return [
      drawBox(tile, {
        fill: solid,
        radius,
        stroke: colors.accent,
        strokeWidth: 10,
      }),
      drawPicture('light-bulb', tile, 118),
    ];
  }
  if (phase === 'correct' && STEPS.some(step => step.tile === tile)) {
    return [
      drawBox(tile, {
        fill: tones.success.background,
        radius,
        stroke: tones.success.solid,
      }),
      drawCheckBadge(tile, 30),
    ];
  }
  const style =
    phase === 'recall'
      ? {fill: colors.surface, stroke: solid, strokeWidth: 3}
      : {fill: background};
  return [
    drawBox(tile, {...style, radius}),
    drawIcon('bulb-outline', {...tile, size: 70}, `${solid}80`),
  ];
};

const drawStepDots = (phase, filledCount) => {
  const {background, foreground} =
    phase === 'correct' ? tones.success : tones.cognitive;
  const dots = STEPS.flatMap((_, index) => {
    const dot = {x: PILL.x - 8 + 32 * index, y: PILL.y, radius: 10};
    return [
      drawCircle(dot, index < filledCount ? foreground : background),
      drawRing(dot, foreground, 3),
    ];
  });
  return [
    drawBox(PILL, {fill: background, radius: PILL.height / 2}),
    drawIcon(
      PHASE_ICONS[phase],
      {x: PILL.x - 54, y: PILL.y, size: 38},
      foreground,
    ),
    ...dots,
  ];
};

const drawTask = timeMs => {
  const phase = getPhase(timeMs);
  const getAgeMs = step =>
    timeMs - (phase === 'watch' ? step.shownAtMs : step.tappedAtMs);
  const reachedSteps = STEPS.filter(step => getAgeMs(step) >= 0);
  const litStep = reachedSteps.find(step => getAgeMs(step) < LIT_DURATION_MS);
  return [
    ...TILES.flatMap(tile =>
      drawTile(tile, {phase, isLit: tile === litStep?.tile}),
    ),
    ...drawStepDots(phase, reachedSteps.length),
  ];
};

export const sequenceRecallClip = createTabletClip({
  durationMs: 11500,
  keyframes: [
    buildRestKeyframe(RECALL_START_MS),
    ...STEPS.flatMap(({tile, tappedAtMs}) =>
      buildTapKeyframes({x: tile.x + 20, y: tile.y + 40, timeMs: tappedAtMs}),
    ),
    buildRestKeyframe(10000),
  ],
  drawTask,
});
