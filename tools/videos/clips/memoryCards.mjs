import {computeSmoothstep} from 'exercise-core/paced/figure/kinematics.js';
import {drawTransformed} from 'exercise-core/paced/figure/svg.js';

import {drawIcon} from '../icons.mjs';
import {buildTapKeyframes} from '../pointingHand.mjs';
import {drawBox, drawCornerBadge, drawPicture} from '../shapes.mjs';
import {buildRestKeyframe, createTabletClip} from '../tablet.mjs';
import {colors, tones} from '../theme.mjs';

const CARD = {x: 0, y: 0, width: 180, height: 212};
const FLIP_DURATION_MS = 350;
const PREVIEW_END_MS = 2600;
// Each card is tapped at its timeMs.
const CARDS = [
  {x: 284, y: 240, picture: 'red-apple', timeMs: 4400},
  {x: 480, y: 468, picture: 'red-apple', timeMs: 5900},
  {x: 480, y: 240, picture: 'teapot', timeMs: 7700},
  {x: 676, y: 468, picture: 'teapot', timeMs: 9200},
  {x: 284, y: 468, picture: 'sunflower', timeMs: 11000},
  {x: 676, y: 240, picture: 'sunflower', timeMs: 12500},
];

const drawBack = () => {
  const ornamentColor = `${colors.surface}73`;
  const ornament = {...CARD, width: CARD.width - 16, height: CARD.height - 16};
  return [
    drawBox(CARD, {fill: tones.cognitive.solid, radius: 20}),
    drawBox(ornament, {fill: 'none', radius: 14, stroke: ornamentColor}),
    drawIcon('leaf', {size: 66}, ornamentColor),
  ];
};

const drawFace = (picture, isMatched) => [
  drawBox(CARD, {
    radius: 20,
    strokeWidth: 4,
    fill: isMatched ? tones.success.background : colors.surface,
    stroke: isMatched ? 'none' : tones.cognitive.solid,
  }),
  drawPicture(picture, CARD, 124),
  isMatched ? drawCornerBadge(CARD) : '',
];

const drawCard = (card, timeMs) => {
  const getFlipShare = startMs =>
    computeSmoothstep(timeMs, startMs, startMs + FLIP_DURATION_MS);
  // From -1, face down, to 1, face up.
  const openness =
    1 - 2 * (getFlipShare(PREVIEW_END_MS) - getFlipShare(card.timeMs));
  const isMatched = CARDS.filter(({picture}) => picture === card.picture).every(
    pairCard => timeMs >= pairCard.timeMs + FLIP_DURATION_MS,
  );
  return drawTransformed(
    {x: card.x, y: card.y, scaleX: Math.abs(openness)},
    openness > 0 ? drawFace(card.picture, isMatched) : drawBack(),
  );
};

export const memoryCardsClip = createTabletClip({
  durationMs: 15000,
  keyframes: [
    buildRestKeyframe(3000),
    ...CARDS.flatMap(card => buildTapKeyframes({...card, y: card.y + 50})),
    buildRestKeyframe(13800),
  ],
  drawTask: timeMs => CARDS.map(card => drawCard(card, timeMs)),
});
