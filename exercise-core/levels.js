/**
 * Returns a parameter's value at `level`. Each level multiplies it by the same
 * factor, so every step feels equally large.
 */
export const interpolateLevel = (level, {easiest, hardest, maxLevel = 10}) =>
  easiest * (hardest / easiest) ** ((level - 1) / (maxLevel - 1));
