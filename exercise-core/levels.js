const MAX_LEVEL = 10;

/** Maps `level` linearly to the range from 0 at level 1 to 1 at MAX_LEVEL. */
export const normalizeLevel = level => (level - 1) / (MAX_LEVEL - 1);

/**
 * Returns a parameter's value at `level`. Each level multiplies it by the same
 * factor, so every step is the same relative change.
 */
export const interpolateLevel = (level, {easiest, hardest}) =>
  easiest * (hardest / easiest) ** normalizeLevel(level);
