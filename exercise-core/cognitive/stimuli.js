import {range} from 'd3-array';

const MAX_LEVEL = 10;

/** Returns the share of distractors that resemble the target: 0 at level 1, 1 at the top. */
export const getSimilarDistractorShare = level => (level - 1) / (MAX_LEVEL - 1);

/** Returns `count` kinds of stimulus, in the order target, similar, different. */
export const listStimulusKinds = ({
  count,
  targetShare,
  similarDistractorShare,
}) => {
  const targetCount = Math.round(count * targetShare);
  const similarCount = Math.round(
    (count - targetCount) * similarDistractorShare,
  );
  return range(count).map(index => {
    if (index < targetCount) {
      return 'target';
    }
    return index < targetCount + similarCount ? 'similar' : 'different';
  });
};
