import {range} from 'd3-array';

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
