import {buildTapKeyframes} from '../pointingHand.mjs';
import {
  drawBurst,
  drawCheckBadge,
  drawRing,
  drawTargetDisc,
} from '../shapes.mjs';
import {createTabletClip, drawLandscape} from '../tablet.mjs';
import {tones} from '../theme.mjs';
import {TARGET_PICTURE, drawTargetPrompt} from './targetPrompt.mjs';

const PICTURES = [TARGET_PICTURE, 'umbrella', TARGET_PICTURE, 'key'];
const DISC = {x: 480, y: 390, radius: 140};
const TAP_POINT = {x: 520, y: 450};
const WAITING_POINT = {x: 710, y: 490, lift: 1};
const TRIAL_DURATION_MS = 3200;
const ONSET_MS = 500;
const OFFSET_MS = 2200;

const buildTrialKeyframes = (picture, index) => {
  const startMs = index * TRIAL_DURATION_MS;
  const tap = {...TAP_POINT, timeMs: startMs + OFFSET_MS};
  return [
    {...WAITING_POINT, timeMs: tap.timeMs - 900},
    ...(picture === TARGET_PICTURE ? buildTapKeyframes(tap) : []),
    {...WAITING_POINT, timeMs: tap.timeMs + 900},
  ];
};

const drawStimulus = timeMs => {
  const picture = PICTURES[Math.floor(timeMs / TRIAL_DURATION_MS)];
  const trialMs = timeMs % TRIAL_DURATION_MS;
  const outline = drawRing(DISC, `${tones.cognitive.solid}44`, 3);
  if (trialMs < ONSET_MS) {
    return [outline];
  }
  if (trialMs < OFFSET_MS) {
    return drawTargetDisc(picture, DISC, tones.cognitive);
  }
  return [
    outline,
    picture === TARGET_PICTURE ? drawBurst(DISC, trialMs - OFFSET_MS) : '',
    drawCheckBadge(DISC, 42),
  ];
};

export const goNoGoClip = createTabletClip({
  durationMs: PICTURES.length * TRIAL_DURATION_MS + ONSET_MS,
  keyframes: PICTURES.flatMap(buildTrialKeyframes),
  drawTask: timeMs => [
    ...drawLandscape(tones.cognitive),
    ...drawStimulus(timeMs),
    ...drawTargetPrompt('backhand-index-pointing-up-medium'),
  ],
});
