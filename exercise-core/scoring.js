/** Returns `part` as a percentage of `total`, or undefined if `total` is 0. */
export const computePercent = (part, total) =>
  total > 0 ? (100 * part) / total : undefined;

/** Returns `sum / count`, or undefined if `count` is 0. */
export const computeMean = (sum, count) =>
  count > 0 ? sum / count : undefined;

/**
 * Returns metrics as the server stores them: a whole `score` that defaults to
 * 0, other values with two decimals, and no value that lacks data.
 */
export const buildMetrics = ({score = 0, ...values}) => ({
  score: Math.round(score),
  ...Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => Number.isFinite(value))
      .map(([name, value]) => [name, Math.round(value * 100) / 100]),
  ),
});
