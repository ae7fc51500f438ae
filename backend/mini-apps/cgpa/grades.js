/** @typedef {{ credits: number, points: number }} Result A field that is still empty is NaN. */

/** @param {Result[]} results */
export function creditsIn(results) {
  return results.filter(isComplete).reduce((sum, { credits }) => sum + credits, 0);
}

/**
 * The mean of the grade points, weighted by credits, to two decimals.
 *
 * @param {Result[]} results
 */
export function averageOf(results) {
  const credits = creditsIn(results);
  if (credits === 0) return '–';

  const earned = results.filter(isComplete).reduce((sum, one) => sum + one.credits * one.points, 0);

  // `toFixed` alone rounds 8.075 down, because its binary form is a hair under.
  return (Math.round((earned * 100) / credits) / 100).toFixed(2);
}

/** @param {Result} result */
export function isHalfFilled({ credits, points }) {
  return Number.isNaN(credits) !== Number.isNaN(points);
}

/** @param {Result} result */
function isComplete({ credits, points }) {
  return !Number.isNaN(credits) && !Number.isNaN(points);
}
