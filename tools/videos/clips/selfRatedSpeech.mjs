import {drawIcon} from '../icons.mjs';
import {buildTapKeyframes} from '../pointingHand.mjs';
import {drawBox, drawCornerBadge, drawPicture, drawScaled} from '../shapes.mjs';
import {
  buildRestKeyframe,
  createHandClip,
  drawLandscape,
  drawTablet,
} from '../tablet.mjs';
import {colors, tones} from '../theme.mjs';
import {drawSpeaker} from './speaker.mjs';
import {drawCueButton, drawPseudoword} from './speechShapes.mjs';

const ORIGIN = {x: 0, y: 0};
const SCREEN = {x: 650, y: 320, width: 490, height: 540};
const CARD = {x: 650, y: 256, width: 442, height: 272};
const CUE_ROW = {x: 650, y: 432, width: 442, height: 56};
const GAP_PX = 10;
const RATINGS = [
  {x: 499, icon: 'refresh', tone: tones.neutral},
  {x: 650, icon: 'contrast', tone: tones.warning},
  {x: 801, icon: 'checkmark-circle', tone: tones.success},
].map(rating => ({...rating, y: 520, width: 140, height: 92}));
const SUCCESS_RATING = RATINGS.at(-1);
const TRIAL_DURATION_MS = 6000;
const UTTERANCE = {startMs: 1000, endMs: 3300};
const RATING_MS = 4500;

const drawCueButtons = icons => {
  const pitch = (CUE_ROW.width + GAP_PX) / icons.length;
  return icons.flatMap((icon, index) =>
    drawCueButton(icon, {
      ...CUE_ROW,
      x: CUE_ROW.x + pitch * (index - (icons.length - 1) / 2),
      width: pitch - GAP_PX,
    }),
  );
};

const drawRating = (rating, isSelected) => [
  drawBox(rating, {
    fill: rating.tone.background,
    radius: 18,
    stroke: isSelected ? rating.tone.solid : 'none',
    strokeWidth: 4,
  }),
  drawIcon(rating.icon, {...rating, size: 48}, rating.tone.foreground),
];

const drawCard = (prompt, isRated) => [
  drawBox(CARD, {
    fill: colors.surface,
    radius: 30,
    stroke: isRated ? tones.success.solid : colors.divider,
    strokeWidth: 3,
  }),
  ...drawLandscape(tones.speech, {
    ...CARD,
    width: CARD.width - 2 * GAP_PX,
    height: CARD.height - 2 * GAP_PX,
  }),
  drawScaled(CARD, 1.5, [prompt]),
  isRated ? drawCornerBadge(CARD) : '',
];

const buildTrialKeyframes = (_, index) => {
  const timeMs = index * TRIAL_DURATION_MS + RATING_MS;
  const {x, y} = SUCCESS_RATING;
  return [
    buildRestKeyframe(timeMs - 900),
    ...buildTapKeyframes({x: x + 14, y: y + 16, timeMs}),
    buildRestKeyframe(timeMs + 1000),
  ];
};

/** Returns a clip in which the figure says each of `prompts`, and a hand then rates it. */
const createSelfRatedClip = ({prompts, cueIcons}) =>
  createHandClip({
    durationMs: prompts.length * TRIAL_DURATION_MS,
    keyframes: prompts.flatMap(buildTrialKeyframes),
    drawScene: timeMs => {
      const prompt = prompts[Math.floor(timeMs / TRIAL_DURATION_MS)];
      const trialMs = timeMs % TRIAL_DURATION_MS;
      const isRated = trialMs >= RATING_MS;
      return [
        ...drawSpeaker({...UTTERANCE, shapes: [prompt]}, trialMs),
        ...drawTablet(SCREEN),
        ...drawCard(prompt, isRated),
        ...drawCueButtons(cueIcons),
        ...RATINGS.flatMap(rating =>
          drawRating(rating, isRated && rating === SUCCESS_RATING),
        ),
      ];
    },
  });

export const readAloudClip = createSelfRatedClip({
  prompts: [
    [42, 22, 22, 22, 42],
    [22, 22, 42, 22, 42, 42],
  ].map(loopHeights => drawPseudoword(loopHeights, ORIGIN, 1.5)),
  cueIcons: ['volume-high-outline'],
});

export const pictureNamingClip = createSelfRatedClip({
  prompts: ['teapot', 'bicycle'].map(name => drawPicture(name, ORIGIN, 136)),
  cueIcons: ['bulb-outline', 'volume-high-outline'],
});
