import {interpolateLevel, normalizeLevel} from '../levels.js';
import {pickNumber, shuffleItems} from '../random.js';
import {buildMetrics, computeMean, computePercent} from '../scoring.js';
import {listStimulusKinds} from './stimuli.js';

const BLOCK_TRIAL_COUNT = 10;
// Most trials ask for a tap, so that withholding one takes inhibition.
const TARGET_SHARE = 0.7;
const DELAY_JITTER_SHARE = 0.3;

export const getLevelParameters = level => ({
  visibleMs: interpolateLevel(level, {easiest: 4000, hardest: 550}),
  meanDelayMs: interpolateLevel(level, {easiest: 1500, hardest: 700}),
  similarDistractorShare: normalizeLevel(level),
});

/** Returns trials {kind, delayMs}. `kind` is target, similar or different. */
export const createBlock = ({level, random}) => {
  const {meanDelayMs, similarDistractorShare} = getLevelParameters(level);
  const kinds = listStimulusKinds({
    count: BLOCK_TRIAL_COUNT,
    targetShare: TARGET_SHARE,
    similarDistractorShare,
  });
  return shuffleItems(random, kinds).map(kind => ({
    kind,
    delayMs: meanDelayMs * (1 + DELAY_JITTER_SHARE * pickNumber(random, -1, 1)),
  }));
};

export const createTally = () => ({
  hitCount: 0,
  omissionCount: 0,
  falseAlarmCount: 0,
  rejectionCount: 0,
  reactionTimeSumMs: 0,
});

export const isCorrect = ({kind, reactionTimeMs}) =>
  kind === 'target' ? reactionTimeMs !== null : reactionTimeMs === null;

/** Records a trial's {kind, reactionTimeMs}. `reactionTimeMs` is null without a tap. */
export const recordResult = (tally, result) => {
  if (result.kind !== 'target') {
    return isCorrect(result)
      ? {...tally, rejectionCount: tally.rejectionCount + 1}
      : {...tally, falseAlarmCount: tally.falseAlarmCount + 1};
  }
  return isCorrect(result)
    ? {
        ...tally,
        hitCount: tally.hitCount + 1,
        reactionTimeSumMs: tally.reactionTimeSumMs + result.reactionTimeMs,
      }
    : {...tally, omissionCount: tally.omissionCount + 1};
};

export const computeMetrics = tally => {
  const {hitCount, omissionCount, falseAlarmCount, rejectionCount} = tally;
  const targetCount = hitCount + omissionCount;
  const distractorCount = falseAlarmCount + rejectionCount;
  const hitPercent = computePercent(hitCount, targetCount) ?? 0;
  const falseAlarmPercent =
    computePercent(falseAlarmCount, distractorCount) ?? 0;
  return buildMetrics({
    score: Math.max(0, hitPercent - falseAlarmPercent),
    repetitionCount: hitCount,
    reactionTimeMs: computeMean(tally.reactionTimeSumMs, hitCount),
    ...(targetCount > 0 && {omissionCount}),
    ...(distractorCount > 0 && {falseAlarmCount}),
  });
};
