export const OPPOSITE_SIDES = {left: 'right', right: 'left'};

const getMovingSide = ({id, bodySide}, affectedSide) => {
  // The affected hand rests behind the mirror.
  const isMirrored = id === 'mirror-therapy';
  if (bodySide === 'both' && !isMirrored) {
    return 'both';
  }
  if (affectedSide === 'both') {
    return 'alternating';
  }
  return isMirrored ? OPPOSITE_SIDES[affectedSide] : affectedSide;
};

/**
 * Returns {limb, side, textKey} for a motor `exercise`, and otherwise null.
 * `side` is left, right, both or alternating.
 */
export const describeBodySide = (exercise, affectedSide) => {
  if (exercise.bodySide === 'none') {
    return null;
  }
  const limb = exercise.domain === 'lowerLimb' ? 'leg' : 'hand';
  const side = getMovingSide(exercise, affectedSide);
  return {limb, side, textKey: `player.bodySide.${limb}.${side}`};
};
